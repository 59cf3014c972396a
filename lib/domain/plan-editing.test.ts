import { buildPlan } from '@/test/builders';

import { editDay, resetDay, setRemainingRounds } from './plan-editing';

const PLANK = { exerciseId: 'plank', seconds: 30, rounds: 3 };
const PUSH_UP = { exerciseId: 'push-up', reps: 8, rounds: 2 };

it('edits only the given day', () => {
  const { days } = editDay(buildPlan({ items: [PLANK] }), 2, [PUSH_UP]);
  expect(days.slice(0, 3).map((day) => day.items)).toEqual([[PLANK], [PUSH_UP], [PLANK]]);
});

it('resets a day that was edited twice to its first items', () => {
  const editedPlan = editDay(editDay(buildPlan({ items: [PLANK] }), 1, [PUSH_UP]), 1, [
    PUSH_UP,
    PLANK,
  ]);
  expect(resetDay(editedPlan, 1).days[0].items).toEqual([PLANK]);
});

it('changes the rounds of remaining unedited days only', () => {
  const plan = editDay(buildPlan({ items: [PLANK], currentDay: 2 }), 3, [PLANK]);
  const { days } = setRemainingRounds(plan, 5);
  expect(days.slice(0, 3).map((day) => day.items[0].rounds)).toEqual([3, 5, 3]);
});

it('keeps an accessory item one round below the others', () => {
  const { days } = setRemainingRounds(buildPlan({ items: [PLANK, PUSH_UP] }), 4);
  expect(days[0].items.map((item) => item.rounds)).toEqual([4, 3]);
});

it('resets an edited day to the rounds that the other days were given', () => {
  const plan = setRemainingRounds(editDay(buildPlan({ items: [PLANK] }), 1, [PUSH_UP]), 5);
  expect(resetDay(plan, 1).days[0].items).toEqual([{ ...PLANK, rounds: 5 }]);
});
