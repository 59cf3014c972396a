import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ValueStepper } from '@/components/ui/value-stepper';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useSelectableLoadsKg } from '@/hooks/use-selectable-loads';
import { getExercise } from '@/lib/catalog/exercises';
import { convertLoadFromKg } from '@/lib/domain/loads/load-units';
import { findHeavierLoadKg, findLighterLoadKg } from '@/lib/domain/loads/owned-loads';
import type { LoggedSet } from '@/lib/domain/session';

interface SetCorrectionProps {
  set: LoggedSet;
  onRepsChange: (reps: number) => void;
  onLoadChange: (loadKg: number) => void;
  /** Opens the load sheet; offered while the set has no load to step from. */
  onAddLoad: () => void;
}

/** A timed bodyweight set has nothing to correct. */
export function isCorrectable({ reps, exerciseId }: LoggedSet): boolean {
  return reps !== undefined || getExercise(exerciseId).dumbbellCount > 0;
}

export function SetCorrection({
  set: { exerciseId, reps, loadKg },
  onRepsChange,
  onLoadChange,
  onAddLoad,
}: SetCorrectionProps): ReactElement {
  const { dumbbellCount } = getExercise(exerciseId);
  const unit = useLoadUnit();
  const loadsKg = useSelectableLoadsKg();

  function createLoadHandler(nextLoadKg: number | undefined): (() => void) | undefined {
    return nextLoadKg === undefined ? undefined : () => onLoadChange(nextLoadKg);
  }

  return (
    <View className="flex-row gap-2">
      {reps !== undefined && (
        <ValueStepper
          label="reps"
          value={reps}
          unit={reps === 1 ? 'rep' : 'reps'}
          onDecrease={reps > 0 ? () => onRepsChange(reps - 1) : undefined}
          onIncrease={() => onRepsChange(reps + 1)}
        />
      )}
      {loadKg !== undefined && (
        <ValueStepper
          label="load"
          value={convertLoadFromKg(loadKg, unit)}
          unit={dumbbellCount === 2 ? `${unit} each` : unit}
          onDecrease={createLoadHandler(findLighterLoadKg(loadsKg, loadKg))}
          onIncrease={createLoadHandler(findHeavierLoadKg(loadsKg, loadKg))}
        />
      )}
      {loadKg === undefined && dumbbellCount > 0 && (
        <View className="flex-1">
          <Button
            label="Add load"
            icon="dumbbell"
            variant="tinted"
            size="small"
            onPress={onAddLoad}
          />
        </View>
      )}
    </View>
  );
}
