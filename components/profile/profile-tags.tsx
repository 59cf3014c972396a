import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { LEVEL_LABELS, MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { levelColors, muscleColors } from '@/constants/theme';
import type { ProfileAnswers } from '@/lib/domain/profile';

export function ProfileTags({
  level,
  focusAreas,
}: Pick<ProfileAnswers, 'level' | 'focusAreas'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag label={LEVEL_LABELS[level]} color={levelColors[level]} />
      {focusAreas.length === 0 && <Tag label="Full body" />}
      {focusAreas.map((group) => (
        <Tag key={group} label={MUSCLE_GROUP_LABELS[group]} color={muscleColors[group]} />
      ))}
    </View>
  );
}
