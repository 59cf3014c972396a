import type { CharacterId } from './character';

export interface PlaybackSettings {
  animationKey: string;
  character: CharacterId;
  isMirrored: boolean;
  isPlaying: boolean;
  speed: number;
  /** Replaces the internal clock, and with it `isPlaying` and `speed`. */
  getElapsedSeconds?: () => number;
}

/** Everything that determines the pixels of a frame. */
export interface PlaybackState {
  animationKey: string;
  character: CharacterId;
  isMirrored: boolean;
  elapsedSeconds: number;
  rotationDegrees: number;
}

/** The mutable state between React and the frame loop. It outlives any one GL context. */
export interface Playback {
  updateSettings(settings: PlaybackSettings): void;
  rotateBy(degrees: number): void;
  advanceClock(deltaSeconds: number): PlaybackState;
}

export function createPlayback(initialSettings: PlaybackSettings): Playback {
  let settings = initialSettings;
  let elapsedSeconds = 0;
  let rotationDegrees = 0;

  return {
    updateSettings(nextSettings) {
      if (nextSettings.animationKey !== settings.animationKey) {
        elapsedSeconds = 0;
        rotationDegrees = 0;
      }
      settings = nextSettings;
    },

    rotateBy(degrees) {
      rotationDegrees += degrees;
    },

    advanceClock(deltaSeconds) {
      const { animationKey, character, isMirrored, isPlaying, speed, getElapsedSeconds } = settings;
      if (getElapsedSeconds) elapsedSeconds = getElapsedSeconds();
      else if (isPlaying) elapsedSeconds += deltaSeconds * speed;
      return { animationKey, character, isMirrored, elapsedSeconds, rotationDegrees };
    },
  };
}
