import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';

import { createCuePlayer } from './cue-player';

const mockAudioPlayer = { seekTo: jest.fn(async () => undefined), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockAudioPlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => jest.clearAllMocks());

it('touches no audio resource before the first tone', () => {
  createCuePlayer();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it('mixes with the music of other apps', async () => {
  createCuePlayer().playTone('countdown');
  await flushPromises();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
});

it('stays silent rather than stop the music when the audio mode is refused', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Audio session is busy'));

  createCuePlayer().playTone('countdown');
  await flushPromises();

  expect(mockAudioPlayer.play).not.toHaveBeenCalled();
});

it('rewinds one player for a repeated tone', async () => {
  const cuePlayer = createCuePlayer();

  for (let playCount = 0; playCount < 2; playCount += 1) {
    cuePlayer.playTone('countdown');
    await flushPromises();
  }

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockAudioPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

it('plays an impact as a medium haptic', () => {
  createCuePlayer().playHaptic('impact');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});
