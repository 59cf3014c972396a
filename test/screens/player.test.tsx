import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { CoachView } from '@/components/coach/coach-view';
import { PlayerHeader } from '@/components/player/player-header';
import { getExercise } from '@/lib/catalog/exercises';
import type { PlanItem } from '@/lib/domain/plan';
import type { Settings } from '@/lib/domain/settings';

import { buildPlan, buildSettings } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  finishWorkout,
  getCounterLabel,
  openTodaysWorkout,
  pressPlayerControl,
  startFirstSet,
} from '../drivers/player';
import {
  advanceTime,
  getStoredData,
  press,
  pressAndroidBack,
  renderApp,
  setAppState,
} from '../render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const PLANK: PlanItem = { exerciseId: 'plank', seconds: 30, rounds: 2 };
const SIDE_PLANK: PlanItem = { exerciseId: 'side-plank', seconds: 30, rounds: 1 };

function renderDay(items: PlanItem[], settings: Partial<Settings> = {}): Promise<TestServices> {
  return renderApp({ plans: [buildPlan({ items })], settings: buildSettings(settings) });
}

function getCoachProps() {
  return screen.UNSAFE_getByType(CoachView).props;
}

describe('flow', () => {
  it('opens with a 10 s countdown to the first exercise', async () => {
    await renderApp();

    await openTodaysWorkout();

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    expect(screen.getByText('Up next · 10 reps')).toBeOnTheScreen();
    expect(getCounterLabel()).toBe('10 seconds left');
  });

  it('says that the reps of an alternating exercise count both sides', async () => {
    await renderDay([{ exerciseId: 'reverse-lunge', reps: 10, rounds: 1 }]);

    await startFirstSet();

    expect(getCounterLabel()).toBe('10 reps in total');
  });

  it('shows the next exercise during rest', async () => {
    await renderApp();
    await startFirstSet();

    await pressPlayerControl('Done');

    expect(getCounterLabel()).toBe('20 seconds left');
    expect(getCoachProps()).toMatchObject({ animationKey: 'push-up', isPlaying: true });
  });

  it('extends the rest by 15 s', async () => {
    await renderApp();
    await startFirstSet();
    await pressPlayerControl('Done');

    await pressPlayerControl('Add 15 seconds');

    expect(getCounterLabel()).toBe('35 seconds left');
  });

  it('treats a double tap on Done as one transition', async () => {
    await renderApp();
    await startFirstSet();

    await pressPlayerControl('Done');
    await advanceTime(150);
    await press('Skip rest');

    expect(screen.getByText('Rest')).toBeOnTheScreen();
  });

  it('returns to the finished exercise on Previous', async () => {
    await renderApp();
    await startFirstSet();
    await pressPlayerControl('Done');

    await pressPlayerControl('Previous exercise');

    expect(screen.getByText('Exercise 1 of 3')).toBeOnTheScreen();
    expect(getCounterLabel()).toBe('10 reps');
  });

  it('rotates the tip after 8 s', async () => {
    const { tips } = getExercise('plank');
    await renderDay([PLANK]);
    await startFirstSet();

    await advanceTime(7_900);
    expect(screen.getByText(tips[0])).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.getByText(tips[1])).toBeOnTheScreen();
  });

  it('leaves the rest of the screen unrendered while the timer runs', async () => {
    await renderDay([PLANK]);
    await startFirstSet();
    const headerProps = screen.UNSAFE_getByType(PlayerHeader).props;

    await advanceTime(20_000);

    expect(screen.UNSAFE_getByType(PlayerHeader).props).toBe(headerProps);
  });

  it('runs one round on a short start and still completes the day', async () => {
    const services = await renderDay([{ exerciseId: 'push-up', reps: 8, rounds: 3 }]);
    await press('View exercises');

    await press(/^Short on time/);
    await finishWorkout();

    const { sessions, plans } = await getStoredData(services);
    expect(sessions[0].sets).toHaveLength(1);
    expect(plans[0].currentDay).toBe(2);
  });
});

describe('pausing', () => {
  it('is paused with 25 s left after the phone was locked at 5 s for 5 min', async () => {
    await renderDay([PLANK]);
    await startFirstSet();
    await advanceTime(5_000);

    await setAppState('background');
    await advanceTime(300_000);
    await setAppState('active');
    await advanceTime(2_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(getCounterLabel()).toBe('25 seconds left');
  });

  it('pauses while the instructions are open', async () => {
    await renderDay([PLANK]);
    await startFirstSet();

    await press('Plank, instructions');
    await advanceTime(10_000);
    await press('Back');

    expect(getCounterLabel()).toBe('30 seconds left');
  });

  it('offers no way to a second workout from the instructions', async () => {
    await renderDay([PLANK]);
    await startFirstSet();

    await press('Plank, instructions');

    expect(screen.queryByRole('button', { name: 'Add to routine' })).toBeNull();
  });

  it('releases the screen lock on pause', async () => {
    await renderDay([PLANK]);
    await startFirstSet();
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('player');
    jest.mocked(deactivateKeepAwake).mockClear();

    await pressPlayerControl('Pause');

    expect(deactivateKeepAwake).toHaveBeenCalledWith('player');
  });

  it('asks before quitting on Android Back', async () => {
    await renderApp();
    await startFirstSet();

    await pressAndroidBack();

    expect(screen.getByText('Quit this workout?')).toBeOnTheScreen();
  });

  it('holds the timer while the quit confirmation is open and continues after it', async () => {
    await renderDay([PLANK]);
    await startFirstSet();
    await press('Quit workout');
    await advanceTime(60_000);

    await press('Keep going');
    await advanceTime(2_000);

    expect(getCounterLabel()).toBe('28 seconds left');
  });
});

describe('coach', () => {
  it('follows the clock at the chosen speed', async () => {
    await renderDay([PLANK], { speed: 1.25 });
    await startFirstSet();

    await advanceTime(4_000);

    expect(getCoachProps().getElapsedSeconds()).toBe(5);
  });

  it('stops on pause', async () => {
    await renderDay([PLANK]);
    await startFirstSet();
    await advanceTime(2_000);

    await press('Pause');
    await advanceTime(5_000);

    expect(getCoachProps().isPlaying).toBe(false);
    expect(getCoachProps().getElapsedSeconds()).toBe(2);
  });

  it('is mirrored for the second side', async () => {
    await renderDay([SIDE_PLANK]);
    await startFirstSet();

    await advanceTime(35_000);

    expect(screen.getByText('Second side')).toBeOnTheScreen();
    expect(getCoachProps().isMirrored).toBe(true);
  });
});

describe('cues', () => {
  it('sounds 3-2-1, start, side switch and finish', async () => {
    const { cuePlayer } = await renderDay([SIDE_PLANK]);
    const countdown = ['countdown', 'countdown', 'countdown'];

    await startFirstSet();
    await advanceTime(65_000);

    expect(cuePlayer.tones).toEqual([
      ...[...countdown, 'start'],
      ...[...countdown, 'switchSide'],
      ...[...countdown, 'start'],
      ...[...countdown, 'finish'],
    ]);
  });

  it('keeps the haptics when sound is off', async () => {
    const { cuePlayer } = await renderDay([PLANK], { soundEnabled: false });

    await startFirstSet();

    expect(cuePlayer.tones).toEqual([]);
    expect(cuePlayer.haptics.slice(-4)).toEqual(['selection', 'selection', 'selection', 'impact']);
  });

  it('plays no haptic when haptics are off', async () => {
    const { cuePlayer } = await renderDay([PLANK], { hapticsEnabled: false });

    await startFirstSet();

    expect(cuePlayer.haptics).toEqual([]);
  });
});

describe('hands-free reps', () => {
  it('counts the reps at the tempo of the animation', async () => {
    await renderApp({ settings: buildSettings({ handsFreeEnabled: true }) });
    await startFirstSet();

    await advanceTime(6_000);

    expect(getCounterLabel()).toBe('Rep 3 of 10');
  });

  it('completes a whole workout without a touch', async () => {
    const services = await renderApp({ settings: buildSettings({ handsFreeEnabled: true }) });
    await openTodaysWorkout();

    await advanceTime(134_000);

    const { sessions } = await getStoredData(services);
    expect(sessions).toMatchObject([{ status: 'complete', durationSec: 134 }]);
  });

  it('waits for Done by default', async () => {
    await renderApp();
    await startFirstSet();

    await advanceTime(120_000);

    expect(getCounterLabel()).toBe('10 reps');
  });
});
