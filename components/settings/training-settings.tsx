import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { UNITS_OPTIONS } from '@/components/profile/profile-options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useAction, useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { findExercise } from '@/lib/catalog/exercises';
import type { OwnedDumbbells } from '@/lib/domain/settings';
import { setUnits } from '@/lib/store/actions/settings';

import { HiddenExercisesSheet } from './hidden-exercises-sheet';

function formatDumbbells(dumbbells: OwnedDumbbells | undefined): string {
  if (!dumbbells) return 'Not set';
  return dumbbells.kind === 'fixed'
    ? `${dumbbells.load} ${dumbbells.unit} each`
    : `${dumbbells.minLoad}–${dumbbells.maxLoad} ${dumbbells.unit}`;
}

export function TrainingSettings(): ReactElement {
  const navigation = useNavigation();
  const ownedDumbbells = useStore((state) => state.settings.ownedDumbbells);
  const hiddenExerciseIds = useStore((state) => state.settings.hiddenExerciseIds);
  const units = useUnits();
  const changeUnits = useAction(setUnits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hiddenExercises = hiddenExerciseIds.flatMap((id) => findExercise(id) ?? []);

  return (
    <>
      <SettingsGroup title="Training">
        <SettingsRow
          icon="dumbbell"
          title="My dumbbells"
          value={formatDumbbells(ownedDumbbells)}
          onPress={() => navigation.navigate('Dumbbells')}
        />
        <SettingsRow
          icon="eye-off"
          title="Hidden exercises"
          value={String(hiddenExercises.length || 'None')}
          onPress={() => setIsSheetOpen(true)}
        />
        <SettingsRow
          icon="ruler"
          title="Units"
          trailing={
            <SegmentedControl
              aria-label="Units"
              className="w-36"
              options={UNITS_OPTIONS}
              value={units}
              onChange={changeUnits}
            />
          }
        />
      </SettingsGroup>
      <HiddenExercisesSheet
        isOpen={isSheetOpen}
        exercises={hiddenExercises}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
