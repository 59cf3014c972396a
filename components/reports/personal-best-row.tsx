import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { PersonalBest } from '@/lib/domain/reports/exercise-progress';

import { LoggedExerciseRow } from './logged-exercise-row';
import { useSetFormatter } from './use-set-formatter';

interface PersonalBestRowProps {
  best: PersonalBest;
  className?: string;
}

export function PersonalBestRow({ best, className }: PersonalBestRowProps): ReactElement {
  const setText = useSetFormatter()(best.set);

  return (
    <LoggedExerciseRow
      exerciseId={best.set.exerciseId}
      description={`best ${setText}`}
      className={className}
    >
      <View className="flex-row items-center gap-1">
        <Icon name="trophy" size={14} color={colors.warning} />
        <Text variant="meta" className="shrink text-subdued">
          {setText}
        </Text>
      </View>
    </LoggedExerciseRow>
  );
}
