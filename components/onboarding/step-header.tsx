import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';

interface StepHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
  onSkip?: () => void;
}

export function StepHeader({
  stepNumber,
  stepCount,
  onBack,
  onSkip,
}: StepHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4 px-5 py-3">
      <IconButton icon="chevron-left" aria-label="Back" onPress={onBack} />
      <ProgressBar
        aria-label={`Step ${stepNumber} of ${stepCount}`}
        progress={stepNumber / stepCount}
        className="flex-1"
      />
      {onSkip && (
        <Button label="Skip" variant="text" size="small" className="-mx-3" onPress={onSkip} />
      )}
    </View>
  );
}
