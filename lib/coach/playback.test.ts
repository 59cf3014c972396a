import { createPlayback, type PlaybackSettings } from './playback';

const SETTINGS: PlaybackSettings = {
  animationKey: 'push-up',
  character: 'male',
  isMirrored: false,
  isPlaying: true,
  speed: 1,
};

test('scales the elapsed time by the speed', () => {
  expect(createPlayback({ ...SETTINGS, speed: 1.25 }).advanceClock(2).elapsedSeconds).toBe(2.5);
});

test('holds the elapsed time while paused', () => {
  const playback = createPlayback(SETTINGS);
  playback.advanceClock(2);

  playback.updateSettings({ ...SETTINGS, isPlaying: false });

  expect(playback.advanceClock(5).elapsedSeconds).toBe(2);
});

test('does not jump when the speed changes', () => {
  const playback = createPlayback(SETTINGS);
  playback.advanceClock(2);

  playback.updateSettings({ ...SETTINGS, speed: 0.5 });

  expect(playback.advanceClock(0).elapsedSeconds).toBe(2);
});

test('follows an external clock without scaling it', () => {
  const playback = createPlayback({ ...SETTINGS, speed: 1.25, getElapsedSeconds: () => 7 });

  expect(playback.advanceClock(2).elapsedSeconds).toBe(7);
});

test('starts a new motion at its first frame and its own camera', () => {
  const playback = createPlayback(SETTINGS);
  playback.advanceClock(2);
  playback.rotateBy(40);

  playback.updateSettings({ ...SETTINGS, animationKey: 'plank' });

  expect(playback.advanceClock(0)).toMatchObject({ elapsedSeconds: 0, rotationDegrees: 0 });
});
