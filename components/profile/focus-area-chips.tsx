import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { mergeClasses } from '@/components/ui/class-names';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { muscleColors } from '@/constants/theme';
import { MUSCLE_GROUPS, type MuscleGroup } from '@/lib/domain/exercise';
import { toggleMember } from '@/lib/domain/toggle-member';

interface FocusAreaChipsProps {
  focusAreas: MuscleGroup[];
  onChange: (focusAreas: MuscleGroup[]) => void;
  className?: string;
}

export function FocusAreaChips({
  focusAreas,
  onChange,
  className,
}: FocusAreaChipsProps): ReactElement {
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-x-2', className)}>
      <Chip label="Full body" isSelected={focusAreas.length === 0} onPress={() => onChange([])} />
      {MUSCLE_GROUPS.map((group) => (
        <Chip
          key={group}
          label={MUSCLE_GROUP_LABELS[group]}
          color={muscleColors[group]}
          isSelected={focusAreas.includes(group)}
          onPress={() => onChange(toggleMember(MUSCLE_GROUPS, focusAreas, group))}
        />
      ))}
    </View>
  );
}
