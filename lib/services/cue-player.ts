export type Tone = 'countdown' | 'start' | 'switchSide' | 'repetition' | 'setEnd' | 'finish';
export type Haptic = 'selection' | 'impact' | 'success';

/** Cues are best-effort: neither method throws. */
export interface CuePlayer {
  playTone(tone: Tone): void;
  playHaptic(haptic: Haptic): void;
}
