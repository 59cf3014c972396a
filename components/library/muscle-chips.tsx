import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { muscleColors } from '@/constants/theme';
import { MUSCLE_GROUPS, type MuscleGroup } from '@/lib/domain/exercise';

interface MuscleChipsProps {
  value: MuscleGroup | null;
  onChange: (value: MuscleGroup | null) => void;
}

/** The parent lays the chips out, as a scrolling or a wrapping row. */
export function MuscleChips({ value, onChange }: MuscleChipsProps): ReactElement {
  return (
    <>
      <Chip
        role="radio"
        label="All"
        aria-label="All muscles"
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {MUSCLE_GROUPS.map((group) => (
        <Chip
          key={group}
          role="radio"
          label={MUSCLE_GROUP_LABELS[group]}
          color={muscleColors[group]}
          isSelected={value === group}
          onPress={() => onChange(value === group ? null : group)}
        />
      ))}
    </>
  );
}
