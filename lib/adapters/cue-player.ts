import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import type { CuePlayer, Haptic, Tone } from '@/lib/services/cue-player';

const TONE_SOURCES: Record<Tone, number> = {
  countdown: require('@/assets/sounds/countdown.wav'),
  start: require('@/assets/sounds/start.wav'),
  switchSide: require('@/assets/sounds/switch-side.wav'),
  repetition: require('@/assets/sounds/repetition.wav'),
  setEnd: require('@/assets/sounds/set-end.wav'),
  finish: require('@/assets/sounds/finish.wav'),
};

const HAPTIC_EFFECTS: Record<Haptic, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Touches no audio resource until the first tone. The players then live as long as the app. */
export function createCuePlayer(): CuePlayer {
  const players = new Map<Tone, AudioPlayer>();
  let isAudioModeSet = false;

  async function playTone(tone: Tone): Promise<void> {
    if (!isAudioModeSet) {
      // The default iOS category stops the user's music. Every field is passed because the native
      // defaults differ from the documented ones.
      await setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        allowsRecording: false,
      });
      isAudioModeSet = true;
    }
    // Without keepAudioSessionActive, the end of a tone deactivates the iOS session under a video.
    const player =
      players.get(tone) ?? createAudioPlayer(TONE_SOURCES[tone], { keepAudioSessionActive: true });
    players.set(tone, player);
    await player.seekTo(0);
    player.play();
  }

  // A cue that fails, for example during a phone call, must not interrupt the workout.
  return {
    playTone: (tone) => void playTone(tone).catch(() => undefined),
    playHaptic: (haptic) => void HAPTIC_EFFECTS[haptic]().catch(() => undefined),
  };
}
