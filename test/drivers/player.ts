import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/domain/workout/player-reducer';

import { advanceTime, press } from '../render-app';

const MAX_STEP_COUNT = 500;

/** Presses a Player control late enough not to count as a double tap. */
export async function pressPlayerControl(name: string | RegExp): Promise<void> {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await press(name);
}

/** From Home to the Player's ready countdown. */
export function openTodaysWorkout(): Promise<void> {
  return press(/^Start day/);
}

/** From Home to the first instant of the first set. */
export async function startFirstSet(): Promise<void> {
  await openTodaysWorkout();
  await advanceTime(10_000);
}

/** The accessible name of the counter, such as `25 seconds left` or `10 reps`. */
export function getCounterLabel(): string {
  const { props } = screen.getByRole('timer');
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isPlayerShown(): boolean {
  return screen.queryByRole('timer') !== null;
}

/** Presses Done, waits out a timer or skips a countdown, whichever the Player offers. */
export async function completeCurrentPhase(): Promise<void> {
  const control = ['Done', 'Skip rest', 'Start now', 'Resume'].find((name) =>
    screen.queryByRole('button', { name }),
  );
  if (control) await pressPlayerControl(control);
  else await advanceTime(Number.parseInt(getCounterLabel(), 10) * 1000);
}

/** From the Player's last transition to Session Complete. */
export function waitForSessionComplete(): Promise<void> {
  return advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** From anywhere in the Player to Session Complete, finishing every remaining set. */
export async function finishWorkout(): Promise<void> {
  for (let stepCount = 0; isPlayerShown(); stepCount += 1) {
    if (stepCount === MAX_STEP_COUNT) throw new Error(`Player exceeded ${MAX_STEP_COUNT} steps`);
    await completeCurrentPhase();
  }
  await waitForSessionComplete();
}

/** From anywhere before the cool-down to Session Complete. */
export async function quitWorkout(): Promise<void> {
  await press('Quit workout');
  await press('Quit and save');
  await waitForSessionComplete();
}

export function leaveSessionComplete(): Promise<void> {
  return press(/^(Back to Home|See your results)$/);
}
