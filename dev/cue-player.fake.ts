import type { CuePlayer, Haptic, Tone } from '@/lib/services/cue-player';

export interface FakeCuePlayer extends CuePlayer {
  tones: Tone[];
  haptics: Haptic[];
}

/** Records each cue in order and plays nothing. */
export function createFakeCuePlayer(): FakeCuePlayer {
  const tones: Tone[] = [];
  const haptics: Haptic[] = [];
  return {
    tones,
    haptics,
    playTone: (tone) => void tones.push(tone),
    playHaptic: (haptic) => void haptics.push(haptic),
  };
}
