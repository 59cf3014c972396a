import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import { PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';
import { createSubsets } from '@/test/plan-rules';

import { STRAIN_TAGS } from '../exercise';
import type { PlanItem } from '../plan';
import { estimateWorkout } from '../workout/estimate';
import { selectCoolDown, selectWarmUp } from './warm-up';

type SelectionInput = Parameters<typeof selectWarmUp>[0];

function buildInput(
  exerciseIds: string[],
  overrides: Partial<SelectionInput> = {},
): SelectionInput {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId, reps: 10, rounds: 3 }));
  return { items, exercises: EXERCISES, limitations: [], excludedExerciseIds: [], ...overrides };
}

function getIds(items: PlanItem[]): string[] {
  return items.map((item) => item.exerciseId);
}

const LEG_IDS = ['goblet-squat', 'sumo-squat', 'calf-raise'];
const UPPER_BODY_IDS = ['floor-press', 'lateral-raise', 'dumbbell-biceps-curl'];

/** The first six workouts of every template, under every combination of limitations. */
const TEMPLATE_INPUTS = PLAN_TEMPLATES.flatMap((template) => template.days.slice(0, 8))
  .filter((day) => !day.rest)
  .flatMap(({ items }) =>
    createSubsets(STRAIN_TAGS).map((limitations) => buildInput([], { items, limitations })),
  );

describe('selectWarmUp', () => {
  it('raises the pulse and then mobilises the legs before a leg workout', () => {
    expect(getIds(selectWarmUp(buildInput(LEG_IDS)))).toEqual([
      'march-in-place',
      'hip-circle',
      'leg-swing',
      'knee-hug',
    ]);
  });

  it('mobilises the shoulders and chest before an upper-body workout', () => {
    expect(getIds(selectWarmUp(buildInput(UPPER_BODY_IDS)))).toEqual([
      'step-jack',
      'arm-circle',
      'arm-swing',
      'shoulder-roll',
    ]);
  });

  it('lasts two to three minutes', () => {
    const pacing = { speed: 1, restSec: 20, handsFreeEnabled: false } as const;

    const durationsSec = TEMPLATE_INPUTS.map(
      (input) =>
        estimateWorkout([], { getExercise, pacing, weightKg: 70, warmUpItems: selectWarmUp(input) })
          .durationSec,
    );

    expect(durationsSec.filter((durationSec) => durationSec < 120 || durationSec > 180)).toEqual(
      [],
    );
  });
});

describe('selectCoolDown', () => {
  it('stretches the legs after a leg workout', () => {
    expect(getIds(selectCoolDown(buildInput(LEG_IDS)))).toEqual([
      'standing-quad-stretch',
      'standing-hamstring-stretch',
      'hip-flexor-stretch',
    ]);
  });

  it('has three stretches under every combination of limitations', () => {
    expect(TEMPLATE_INPUTS.filter((input) => selectCoolDown(input).length !== 3)).toEqual([]);
  });
});

describe.each([
  ['selectWarmUp', selectWarmUp],
  ['selectCoolDown', selectCoolDown],
])('%s', (_name, selectItems) => {
  it('returns timed items of one round', () => {
    const items = TEMPLATE_INPUTS.flatMap(selectItems);

    expect(items.filter((item) => item.seconds === undefined || item.rounds !== 1)).toEqual([]);
  });

  it('honours every combination of limitations', () => {
    const excludedTags = TEMPLATE_INPUTS.flatMap((input) =>
      selectItems(input)
        .flatMap((item) => getExercise(item.exerciseId).tags)
        .filter((tag) => input.limitations.includes(tag)),
    );

    expect(excludedTags).toEqual([]);
  });

  it('omits an excluded exercise', () => {
    const [excludedId] = getIds(selectItems(buildInput(LEG_IDS)));

    const items = selectItems(buildInput(LEG_IDS, { excludedExerciseIds: [excludedId] }));

    expect(getIds(items)).not.toContain(excludedId);
  });
});
