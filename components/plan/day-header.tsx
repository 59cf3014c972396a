import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { colors, muscleColors } from '@/constants/theme';
import { useWorkoutEstimate } from '@/hooks/use-workout-estimate';
import { getExercise } from '@/lib/catalog/exercises';
import { rankMuscleGroups } from '@/lib/domain/day-muscles';
import type { DayTemplate } from '@/lib/domain/plan';

import { getDayCover, getWholeMinutes } from './day-presentation';
import { LitCover } from './lit-cover';

const MAX_MUSCLE_TAG_COUNT = 3;

export function DayHeader({ day }: { day: DayTemplate }): ReactElement {
  const { durationSec, kcal } = useWorkoutEstimate(day.items, { isPlanDay: true });
  const exerciseCount = day.items.length;

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-3">
          <Text role="heading" variant="screenTitle">
            {day.title}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {rankMuscleGroups(day.items, getExercise)
              .slice(0, MAX_MUSCLE_TAG_COUNT)
              .map((group) => (
                <Tag key={group} label={MUSCLE_GROUP_LABELS[group]} color={muscleColors[group]} />
              ))}
            {day.originalItems && <Tag label="Edited" icon="pencil" color={colors.subdued} />}
          </View>
        </View>
        <LitCover cover={getDayCover(day)} className="h-40 w-[42%]" />
      </View>
      <View className="flex-row gap-2">
        <StatTile
          icon="dumbbell"
          value={String(exerciseCount)}
          label={exerciseCount === 1 ? 'Exercise' : 'Exercises'}
        />
        <StatTile
          icon="clock-outline"
          color={colors.info}
          value={String(getWholeMinutes(durationSec))}
          label="Minutes"
        />
        <StatTile
          icon="fire"
          color={colors.warning}
          value={String(Math.round(kcal))}
          label="Calories"
        />
      </View>
    </>
  );
}
