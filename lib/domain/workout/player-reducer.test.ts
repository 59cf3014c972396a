import { getExercise } from '@/lib/catalog/exercises';
import { PlayerSimulation } from '@/test/player-simulation';

import type { PlanItem } from '../plan';
import { getPlayerReadout } from './player-readout';
import { createSetExercise } from './workout-sets';

const PLANK: PlanItem = { exerciseId: 'plank', seconds: 30, rounds: 1 };
const SIDE_PLANK: PlanItem = { exerciseId: 'side-plank', seconds: 30, rounds: 1 };
/** 3 s per rep. */
const CURL: PlanItem = { exerciseId: 'dumbbell-biceps-curl', reps: 10, rounds: 1 };
const SINGLE_ARM_ROW: PlanItem = { exerciseId: 'single-arm-row', reps: 10, rounds: 1 };

function getRemainingSec(player: PlayerSimulation): number | null {
  return getPlayerReadout(player.state, player.nowMs).remainingSec;
}

describe('sequence', () => {
  it('runs rounds as a circuit that drops items with fewer rounds', () => {
    const { state } = new PlayerSimulation([
      { ...CURL, rounds: 3 },
      { ...PLANK, rounds: 2 },
    ]);

    expect(state.sets.map((set) => set.itemIndex)).toEqual([0, 1, 0, 1, 0]);
  });

  it('starts the first set after 10 s', () => {
    const player = new PlayerSimulation([PLANK]);

    expect(player.advance(9.9).state.phase).toBe('ready');
    expect(player.advance(0.1).state.phase).toBe('exercise');
  });

  it('has no rest after the last set', () => {
    expect(new PlayerSimulation([PLANK]).advance(40).state.phase).toBe('done');
  });

  it('carries the lateness of a tick into the next phase', () => {
    const player = new PlayerSimulation([PLANK, CURL]).advance(47);

    expect(player.state.phase).toBe('rest');
    expect(getRemainingSec(player)).toBe(13);
  });

  it('returns the same state for a tick inside a phase', () => {
    const player = new PlayerSimulation([PLANK]);
    const { state } = player;

    expect(player.advance(3).state).toBe(state);
  });

  it('separates warm-up moves by 5 s', () => {
    const player = new PlayerSimulation([CURL], { warmUpItems: [PLANK, PLANK] }).advance(40);

    expect(getRemainingSec(player)).toBe(5);
  });
});

describe('speed', () => {
  it.each([
    [0.75, 40],
    [1.25, 24],
  ] as const)('at %d gives a 30 s set %i s', (speed, expectedSec) => {
    expect(getRemainingSec(new PlayerSimulation([PLANK], { speed }).advance(10))).toBe(expectedSec);
  });

  it('does not scale the rest', () => {
    const player = new PlayerSimulation([PLANK, CURL], { speed: 1.25 }).advance(34);

    expect(getRemainingSec(player)).toBe(20);
  });
});

describe('unilateral sets', () => {
  it('runs 30 s, a 5 s switch and 30 s as one set', () => {
    const player = new PlayerSimulation([SIDE_PLANK]);

    expect(player.advance(40).state.phase).toBe('sideSwitch');
    expect(player.advance(5).state).toMatchObject({ phase: 'exercise', isSecondSide: true });
    expect(player.advance(30).createSession().sets).toEqual([
      { exerciseId: 'side-plank', seconds: 30 },
    ]);
  });

  it('ends both sides of a self-paced set with one Done', () => {
    const player = new PlayerSimulation([SINGLE_ARM_ROW]).advance(70);

    expect(player.send({ type: 'finishReps' }).state.phase).toBe('done');
  });

  it('switches sides between the counted halves of a hands-free set', () => {
    const player = new PlayerSimulation([SINGLE_ARM_ROW], { handsFreeEnabled: true }).advance(11);

    expect(player.send({ type: 'finishReps' }).state.phase).toBe('sideSwitch');
  });
});

describe('taps', () => {
  it.each(['finishReps', 'skipCountdown', 'skipSet', 'previous', 'pause', 'extendRest'] as const)(
    'ignores %s 150 ms after Done',
    (type) => {
      const player = new PlayerSimulation([CURL, CURL, CURL]).advance(20);
      const { state } = player.send({ type: 'finishReps' });

      expect(player.advance(0.15).send({ type }).state).toBe(state);
    },
  );

  it('does not finish the set on a double tap of Resume', () => {
    const player = new PlayerSimulation([CURL]).advance(20).send({ type: 'pause' }).advance(5);

    player.send({ type: 'resume' }).advance(0.15).send({ type: 'finishReps' });

    expect(player.state.phase).toBe('exercise');
  });

  it('accepts an interrupt at the instant of a transition', () => {
    const player = new PlayerSimulation([PLANK]).advance(10).send({ type: 'interrupt' });

    expect(getRemainingSec(player.advance(300))).toBe(30);
  });

  it('does not let Done end a timed set', () => {
    const player = new PlayerSimulation([PLANK]).advance(15).send({ type: 'finishReps' });

    expect(player.state.phase).toBe('exercise');
  });

  it('stays paused when moving to another set', () => {
    const player = new PlayerSimulation([PLANK, CURL]).advance(15).send({ type: 'pause' });

    player.send({ type: 'skipSet' }).advance(60);

    expect(player.state).toMatchObject({ phase: 'rest', runningSinceMs: null });
  });

  it('drops an extension when the next rest begins', () => {
    const player = new PlayerSimulation([{ ...PLANK, rounds: 3 }]).advance(41);

    player.send({ type: 'extendRest' }).advance(34 + 30);

    expect(getRemainingSec(player)).toBe(20);
  });
});

describe('edits', () => {
  it('applies a load to later sets of the exercise but not to finished ones', () => {
    const player = new PlayerSimulation([{ ...CURL, rounds: 3 }]).advance(20);

    player.send({ type: 'finishReps' }).send({ type: 'changeLoad', setIndex: 1, loadKg: 8 });

    expect(player.state.sets.map((set) => set.loadKg)).toEqual([undefined, 8, 8]);
  });

  it('keeps finished sets under the original exercise after a swap', () => {
    const player = new PlayerSimulation([{ ...PLANK, rounds: 3 }]).advance(45);

    player.send({ type: 'swapExercise', replacement: createSetExercise(SIDE_PLANK, getExercise) });

    expect(player.state.sets.map((set) => set.exerciseId)).toEqual([
      'plank',
      'side-plank',
      'side-plank',
    ]);
  });

  it('leaves the rest running after a swap', () => {
    const player = new PlayerSimulation([{ ...PLANK, rounds: 2 }]).advance(45);

    player.send({ type: 'swapExercise', replacement: createSetExercise(SIDE_PLANK, getExercise) });

    expect(getRemainingSec(player)).toBe(15);
  });
});
