import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface PeriodPagerProps {
  /** Names the buttons: "Previous <periodName>" and "Next <periodName>". */
  periodName: 'week' | 'month';
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (periodCount: -1 | 1) => void;
}

export function PeriodPager({
  periodName,
  label,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodPagerProps): ReactElement {
  return (
    <View className="-mx-2 -my-1.5 flex-row items-center">
      <IconButton
        icon="chevron-left"
        variant="plain"
        haptic="selection"
        aria-label={`Previous ${periodName}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" aria-live="polite" className="flex-1 text-center text-[15px]">
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        haptic="selection"
        aria-label={`Next ${periodName}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
