import { getExercise } from '@/lib/catalog/exercises';
import { createDefaultItem } from '@/lib/domain/item-editing';
import { createCopyName, type Routine, routineSchema } from '@/lib/domain/routine';

import type { StoreContext } from '../store-context';

type RoutineContent = Pick<Routine, 'name' | 'items'>;

/** Updates the routine with `input.id`, or creates one when there is none. */
export function saveRoutine(
  context: StoreContext,
  input: RoutineContent & { id?: string },
): Routine {
  const { routines } = context.getState();
  const storedRoutine = routines.find(({ id }) => id === input.id);
  const now = context.services.clock.getNow().toISOString();
  // A record that fails its schema would be dropped at the next launch, so it is never stored.
  const routine = routineSchema.parse({
    id: storedRoutine?.id ?? context.services.createId(),
    name: input.name,
    items: input.items,
    createdAt: storedRoutine?.createdAt ?? now,
    updatedAt: now,
  });
  context.update({
    routines: storedRoutine
      ? routines.map((candidate) => (candidate === storedRoutine ? routine : candidate))
      : [...routines, routine],
  });
  return routine;
}

export function duplicateRoutine(context: StoreContext, { name, items }: RoutineContent): Routine {
  const existingNames = context.getState().routines.map((routine) => routine.name);
  return saveRoutine(context, { name: createCopyName(name.trim(), existingNames), items });
}

export function addExerciseToRoutine(
  context: StoreContext,
  routine: Routine,
  exerciseId: string,
): void {
  const { defaultRounds } = context.getState().settings;
  const item = createDefaultItem(getExercise(exerciseId), defaultRounds);
  saveRoutine(context, { ...routine, items: [...routine.items, item] });
}

export function deleteRoutine(context: StoreContext, routineId: string): void {
  const { routines } = context.getState();
  context.update({ routines: routines.filter(({ id }) => id !== routineId) });
}
