import { getExercise } from '@/lib/catalog/exercises';
import type { Plan } from '@/lib/domain/plan';
import { editDay } from '@/lib/domain/plan-editing';
import { buildPlan, buildProfile } from '@/test/builders';
import { createSeededStorage, launchStore } from '@/test/launch-store';

import type { AppStore } from '../create-app-store';
import { resetPlanDay } from './plans';
import { saveProfile } from './profile';

const PLANK = { exerciseId: 'plank', seconds: 30, rounds: 1 };
const JUMPING_JACK = { exerciseId: 'jumping-jack', seconds: 30, rounds: 1 };

async function addJumpingLimitation(plan: Plan): Promise<AppStore> {
  const storage = await createSeededStorage({ profile: buildProfile(), plans: [plan] });
  const store = await launchStore(storage);
  const answers = buildProfile({ limitations: ['jumping'] });
  saveProfile(store, { answers, weightKg: null }, { regeneratesPlan: false });
  return store;
}

function getFirstDayExercises(store: AppStore) {
  return store.getState().plans[0].days[0].items.map((item) => getExercise(item.exerciseId));
}

describe('a limitation added to a kept plan', () => {
  it('still holds after an edited day is reset to its original', async () => {
    const plan = editDay(buildPlan({ items: [JUMPING_JACK, PLANK] }), 1, [PLANK]);
    const store = await addJumpingLimitation(plan);

    resetPlanDay(store, 1);

    expect(getFirstDayExercises(store).flatMap(({ tags }) => tags)).not.toContain('jumping');
  });

  it('keeps the order that the user gave an edited day', async () => {
    const store = await addJumpingLimitation(editDay(buildPlan(), 1, [PLANK, JUMPING_JACK]));

    expect(getFirstDayExercises(store)[0].id).toBe('plank');
  });
});
