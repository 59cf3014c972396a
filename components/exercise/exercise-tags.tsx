import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '@/components/library/library-labels';
import { Tag } from '@/components/ui/tag';
import { formatCount, LEVEL_LABELS } from '@/constants/labels';
import { colors, levelColors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { isNewExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/domain/exercise';
import { formatAmount, getDefaultAmount } from '@/lib/domain/item-editing';

const EQUIPMENT_TAGS = {
  chair: { label: 'Chair', icon: 'seat-outline' },
  wall: { label: 'Wall', icon: 'wall' },
} as const;

export function ExerciseTags({ exercise }: { exercise: Exercise }): ReactElement {
  const today = useStore((state) => state.today);
  const { level, category, mode, dumbbellCount, requiredEquipment } = exercise;

  return (
    <View className="flex-row flex-wrap gap-2">
      {isNewExercise(exercise, today) && <Tag label="New" />}
      <Tag label={LEVEL_LABELS[level]} color={levelColors[level]} />
      {category !== 'strength' && <Tag label={CATEGORY_LABELS[category]} color={colors.info} />}
      <Tag
        label={formatAmount(getDefaultAmount(exercise), exercise.isUnilateral)}
        icon={mode === 'reps' ? 'repeat' : 'timer-outline'}
        color={colors.subdued}
      />
      {dumbbellCount > 0 && (
        <Tag
          label={formatCount(dumbbellCount, 'dumbbell')}
          icon="dumbbell"
          color={colors.subdued}
        />
      )}
      {requiredEquipment.map((equipment) => (
        <Tag key={equipment} {...EQUIPMENT_TAGS[equipment]} color={colors.subdued} />
      ))}
    </View>
  );
}
