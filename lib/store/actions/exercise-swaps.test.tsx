import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import { buildPlan, buildPremiumEntitlement, buildProfile, buildSettings } from '@/test/builders';
import { createSeededStorage, launchStore } from '@/test/launch-store';

import { swapPlanExercise } from './exercise-swaps';

it('adds no premium exercise to a day that already holds the chosen free replacement', async () => {
  const items = [
    { exerciseId: 'push-up', reps: 8, rounds: 1 },
    { exerciseId: 'floor-press', reps: 8, rounds: 1 },
  ];
  // With the free presses hidden, the closest remaining alternative is a premium one.
  const hiddenExerciseIds = EXERCISES.filter(
    ({ premium, movementPattern }) => !premium && movementPattern === 'horizontalPush',
  ).map(({ id }) => id);
  const storage = await createSeededStorage({
    profile: buildProfile(),
    plans: [buildPlan({ items, level: 'advanced' })],
    settings: buildSettings({ hiddenExerciseIds }),
    entitlement: buildPremiumEntitlement(),
  });
  const store = await launchStore(storage);

  swapPlanExercise(store, {
    exerciseId: 'push-up',
    replacementId: 'floor-press',
    appliesToRemainingDays: true,
  });

  const [firstDay] = store.getState().plans[0].days;
  expect(firstDay.items.map((item) => getExercise(item.exerciseId).premium)).toEqual([
    false,
    false,
  ]);
});
