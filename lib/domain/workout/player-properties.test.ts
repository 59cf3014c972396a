import fc from 'fast-check';

import { EXERCISES, getExercise } from '@/lib/catalog/exercises';
import { PlayerSimulation } from '@/test/player-simulation';

import type { PlanItem } from '../plan';
import { sessionSchema } from '../session';
import { SPEEDS } from '../settings';
import { estimateWorkout } from './estimate';
import type { PlayerCommand } from './player-reducer';
import { captureProgress, createPausedState, isPaused, playerProgressSchema } from './player-state';
import { createSetExercise } from './workout-sets';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };

const itemArbitrary: fc.Arbitrary<PlanItem> = fc
  .record({
    exercise: fc.constantFrom(...EXERCISES),
    amount: fc.integer({ min: 5, max: 40 }),
    rounds: fc.integer({ min: 1, max: 3 }),
  })
  .map(({ exercise, amount, rounds }) => ({
    exerciseId: exercise.id,
    rounds,
    ...(exercise.mode === 'reps' ? { reps: amount } : { seconds: amount }),
  }));

const sectionArbitrary = fc.array(
  itemArbitrary.map((item) => ({ ...item, rounds: 1 })),
  { maxLength: 2 },
);

const workoutArbitrary = fc.record({
  items: fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
  warmUpItems: sectionArbitrary,
  coolDownItems: sectionArbitrary,
  speed: fc.constantFrom(...SPEEDS),
  restSec: fc.integer({ min: 5, max: 60 }),
  handsFreeEnabled: fc.boolean(),
});

const commandArbitrary: fc.Arbitrary<PlayerCommand> = fc.oneof(
  {
    weight: 10,
    arbitrary: fc
      .constantFrom(
        'pause',
        'interrupt',
        'resume',
        'finishReps',
        'skipCountdown',
        'skipSet',
        'skipSection',
        'previous',
        'extendRest',
      )
      .map((type) => ({ type })),
  },
  itemArbitrary.map((item) => ({
    type: 'swapExercise' as const,
    replacement: createSetExercise(item, getExercise),
  })),
);

const stepsArbitrary = fc.array(
  fc.record({ delaySec: fc.constantFrom(0.1, 1, 7, 45, 600), command: commandArbitrary }),
  { maxLength: 50, size: 'max' },
);

type ArbitraryValue<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type Steps = ArbitraryValue<typeof stepsArbitrary>;

function createPlayer({
  items,
  ...options
}: ArbitraryValue<typeof workoutArbitrary>): PlayerSimulation {
  return new PlayerSimulation(items, options);
}

function runSteps(player: PlayerSimulation, steps: Steps): PlayerSimulation {
  for (const { delaySec, command } of steps) player.advance(delaySec).send(command);
  return player;
}

it('yields a valid Session with no set logged twice after any events', () => {
  const property = fc.property(workoutArbitrary, stepsArbitrary, (workout, steps) => {
    const session = sessionSchema.parse(runSteps(createPlayer(workout), steps).createSession());
    const plannedSetCount = workout.items.reduce((total, item) => total + item.rounds, 0);

    expect(session.sets.length).toBeLessThanOrEqual(plannedSetCount);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('never credits more time than was spent unpaused', () => {
  const property = fc.property(workoutArbitrary, stepsArbitrary, (workout, steps) => {
    const player = createPlayer(workout);
    let runningSec = 0;
    for (const { delaySec, command } of steps) {
      if (!isPaused(player.state)) runningSec += delaySec;
      player.advance(delaySec).send(command);
    }

    expect(player.createSession().durationSec).toBeLessThanOrEqual(Math.ceil(runningSec));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('reaches the same state however often it ticks', () => {
  const property = fc.property(workoutArbitrary, stepsArbitrary, (workout, steps) => {
    const tickingPlayer = createPlayer(workout);
    for (const { delaySec, command } of steps) {
      for (let tickCount = 0; tickCount < 10; tickCount += 1) tickingPlayer.advance(delaySec / 10);
      tickingPlayer.send(command);
    }

    expect(tickingPlayer.state).toEqual(runSteps(createPlayer(workout), steps).state);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('continues from a stored checkpoint as it would from a pause', () => {
  const property = fc.property(
    workoutArbitrary,
    stepsArbitrary,
    stepsArbitrary,
    (workout, stepsBefore, stepsAfter) => {
      const paused = runSteps(createPlayer(workout), stepsBefore).send({ type: 'interrupt' });
      const storedText = JSON.stringify(captureProgress(paused.state, paused.nowMs));
      const restored = createPlayer(workout);
      restored.state = createPausedState(playerProgressSchema.parse(JSON.parse(storedText)), 0);

      const [expectedSession, session] = [paused, restored].map((player) =>
        runSteps(player.advance(1), stepsAfter).createSession(),
      );

      expect(session).toEqual(expectedSession);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

it('matches the estimate when a hands-free workout runs untouched', () => {
  const property = fc.property(workoutArbitrary, (generatedWorkout) => {
    const workout = { ...generatedWorkout, handsFreeEnabled: true };
    const options = { ...workout, pacing: workout, getExercise, weightKg: 70 };
    const { durationSec, kcal } = estimateWorkout(workout.items, options);

    expect(createPlayer(workout).advance(86_400).createSession()).toMatchObject({
      status: 'complete',
      durationSec,
      kcal: expect.closeTo(kcal),
    });
  });
  fc.assert(property, RUN_OPTIONS);
});
