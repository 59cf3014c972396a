import { screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';

import { createTestServices } from '../create-test-services';
import { getLatestVideoPlayer } from '../expo-video.fake';
import { emitVideoStatus, layOutCoach, openExerciseDetail } from '../drivers/library';
import { buyPremium } from '../drivers/paywall';
import { advanceTime, press, renderApp, setAppState } from '../render-app';

const OFFLINE_MESSAGE = 'Video unavailable offline';

describe('a free exercise', () => {
  beforeEach(async () => {
    await renderApp();
    await openExerciseDetail('push-up');
  });

  test('shows every step and tip', () => {
    const { steps, tips } = getExercise('push-up');

    expect([...steps, ...tips].filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  test('names the primary muscle group', () => {
    expect(screen.getByText('Main: Chest')).toBeOnTheScreen();
  });

  test('wraps from the highest speed to the lowest', async () => {
    await press('Speed, 1×');
    await press('Speed, 1.25×');

    expect(screen.getByRole('button', { name: 'Speed, 0.5×' })).toBeOnTheScreen();
  });

  test('releases the GL view while the app is inactive', async () => {
    await layOutCoach();

    await setAppState('inactive');

    expect(screen.queryByTestId('coach-surface')).toBeNull();
  });

  test('recreates the GL view when the app returns', async () => {
    await layOutCoach();
    await setAppState('background');

    await setAppState('active');

    expect(screen.getByTestId('coach-surface')).toBeOnTheScreen();
  });

  test('keeps the size of the GL view through a small layout change', async () => {
    await layOutCoach(340, 340);

    await layOutCoach(340, 320);

    expect(screen.getByTestId('coach-surface')).toHaveStyle({ height: 340 });
  });

  describe('with Video selected', () => {
    beforeEach(() => press('Video', 'radio'));

    test('streams from the configured base URL', () => {
      expect(getLatestVideoPlayer().source).toBe('https://videos.test/push-up.mp4');
    });

    test("leaves the user's music playing", () => {
      expect(getLatestVideoPlayer()).toMatchObject({
        muted: true,
        audioMixingMode: 'mixWithOthers',
      });
    });

    test('keeps the animation visible while the video loads', () => {
      expect(screen.getByRole('img', { name: 'Coach animation' })).toBeOnTheScreen();
      expect(screen.queryByRole('img', { name: 'Exercise video' })).toBeNull();
    });

    test('plays the video in place of the animation once it is ready', async () => {
      await emitVideoStatus('readyToPlay');

      expect(getLatestVideoPlayer().playing).toBe(true);
      expect(screen.queryByRole('img', { name: 'Coach animation' })).toBeNull();
    });

    test('pauses the video', async () => {
      await emitVideoStatus('readyToPlay');

      await press('Pause');

      expect(getLatestVideoPlayer().playing).toBe(false);
    });

    test('applies the speed to the video', async () => {
      await emitVideoStatus('readyToPlay');

      await press('Speed, 1×');

      expect(getLatestVideoPlayer().playbackRate).toBe(1.25);
    });

    test('still waits after 7.9 s of loading', async () => {
      await advanceTime(7900);

      expect(screen.getByText('Loading video…')).toBeOnTheScreen();
    });

    test('shows the offline message after 8 s of loading', async () => {
      await advanceTime(8000);

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });

    test('shows the offline message after playback stalls for 8 s', async () => {
      await emitVideoStatus('readyToPlay');
      await emitVideoStatus('loading');

      await advanceTime(8000);

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });

    test('plays the video after a retry', async () => {
      await emitVideoStatus('error');

      await press('Retry video');
      await emitVideoStatus('readyToPlay');

      expect(screen.getByRole('img', { name: 'Exercise video' })).toBeOnTheScreen();
    });

    test('removes the offline message when Animation is selected', async () => {
      await emitVideoStatus('error');

      await press('Animation', 'radio');

      expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    });
  });
});

test('hides the Video switch in a build without a video base URL', async () => {
  const services = createTestServices();
  services.config.videoBaseUrl = undefined;
  await renderApp({}, services);

  await openExerciseDetail('push-up');

  expect(screen.queryByRole('radio', { name: 'Video' })).toBeNull();
});

describe('a premium exercise', () => {
  const [firstStep] = getExercise('archer-push-up').steps;

  beforeEach(async () => {
    await renderApp();
    await openExerciseDetail('archer-push-up');
  });

  test('withholds the animation and the steps from a free user', () => {
    expect(screen.queryByRole('img', { name: 'Coach animation' })).toBeNull();
    expect(screen.queryByText(firstStep)).toBeNull();
  });

  test('unlocks after a purchase', async () => {
    await press('Unlock with Premium');

    await buyPremium();

    expect(screen.getByText(firstStep)).toBeOnTheScreen();
  });
});
