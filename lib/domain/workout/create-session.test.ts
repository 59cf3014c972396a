import { PlayerSimulation } from '@/test/player-simulation';

import type { PlanItem } from '../plan';

/** MET 2.8. */
const PLANK: PlanItem = { exerciseId: 'plank', seconds: 30, rounds: 1 };
/** MET 3.5 and 3 s per rep. */
const CURL: PlanItem = { exerciseId: 'dumbbell-biceps-curl', reps: 10, rounds: 1 };

describe('time and calories', () => {
  it('excludes an 8 h pause from 10 min of work at MET 3.5', () => {
    const player = new PlayerSimulation([{ exerciseId: 'biceps-hold', seconds: 600, rounds: 1 }]);
    player.advance(0.4).send({ type: 'skipCountdown' });

    player
      .advance(300)
      .send({ type: 'pause' })
      .advance(8 * 3600);
    const session = player.send({ type: 'resume' }).advance(300).createSession();

    expect(session.durationSec).toBe(600);
    expect(session.kcal).toBeCloseTo(40.8, 1);
  });

  it('adds ready and rest to the duration but not to the calories', () => {
    const session = new PlayerSimulation([{ ...PLANK, rounds: 2 }]).advance(90).createSession(60);

    expect(session.durationSec).toBe(90);
    expect(session.kcal).toBeCloseTo(2.8);
  });

  it('sums the calories per exercise', () => {
    const player = new PlayerSimulation([PLANK, CURL]).advance(90).send({ type: 'finishReps' });

    // (2.8 + 3.5) × 80 kg × 30 s / 3600
    expect(player.createSession(80).kcal).toBeCloseTo(4.2);
  });

  it('caps a forgotten reps set at three times its estimate', () => {
    const player = new PlayerSimulation([CURL]).advance(3600).send({ type: 'finishReps' });

    expect(player.createSession().durationSec).toBe(100);
  });

  it('credits the unfinished part of a set on quit', () => {
    const player = new PlayerSimulation([PLANK]).advance(22).send({ type: 'quit' });

    expect(player.createSession()).toMatchObject({ durationSec: 22, sets: [] });
  });
});

describe('status', () => {
  it('is complete with exactly half of the sets finished', () => {
    const player = new PlayerSimulation([PLANK, CURL]).advance(45).send({ type: 'skipSet' });

    expect(player.createSession()).toMatchObject({ status: 'complete', completedItems: 1 });
  });

  it('is incomplete at the end with fewer than half of the sets finished', () => {
    const player = new PlayerSimulation([PLANK, CURL, CURL]).advance(45);

    player.send({ type: 'skipSet' }).advance(1).send({ type: 'skipSet' });

    expect(player.createSession()).toMatchObject({
      status: 'incomplete',
      incompleteReason: 'tooFewSets',
    });
  });

  it('is incomplete after a quit, however many sets are finished', () => {
    const player = new PlayerSimulation([PLANK, PLANK, CURL]).advance(95).send({ type: 'quit' });

    expect(player.createSession()).toMatchObject({
      status: 'incomplete',
      incompleteReason: 'quit',
    });
  });

  it('does not count warm-up sets toward the half', () => {
    const player = new PlayerSimulation([CURL], { warmUpItems: [PLANK, PLANK] }).advance(80);

    expect(player.send({ type: 'skipSet' }).createSession().incompleteReason).toBe('tooFewSets');
  });

  it('is complete for a checkpoint taken during the cool-down', () => {
    const player = new PlayerSimulation([PLANK], { coolDownItems: [PLANK] }).advance(45);

    expect(player.createSession().status).toBe('complete');
  });
});

it('logs a set that was repeated through Previous once', () => {
  const player = new PlayerSimulation([PLANK, CURL]).advance(45);

  player.send({ type: 'previous' }).advance(31);

  expect(player.createSession().sets).toEqual([{ exerciseId: 'plank', seconds: 30 }]);
});
