import type { VideoPlayerStatus } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

type StatusListener = (event: { status: VideoPlayerStatus }) => void;

/** The members of expo-video's player that the app uses. It loads until a test calls `emitStatus`. */
class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  playbackRate = 1;
  muted = false;
  audioMixingMode = 'doNotMix';
  private readonly listeners = new Set<StatusListener>();

  constructor(readonly source: string) {}

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  addListener(_eventName: 'statusChange', listener: StatusListener): { remove: () => void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status: VideoPlayerStatus): void {
    this.status = status;
    [...this.listeners].forEach((listener) => listener({ status }));
  }
}

let latestPlayer: FakeVideoPlayer | undefined;

export function getLatestVideoPlayer(): FakeVideoPlayer {
  if (!latestPlayer) throw new Error('No video player has been created');
  return latestPlayer;
}

function createPlayer(source: string, setUp: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  latestPlayer = new FakeVideoPlayer(source);
  setUp(latestPlayer);
  return latestPlayer;
}

function useVideoPlayer(source: string, setUp: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const [player] = useState(() => createPlayer(source, setUp));
  return player;
}

/** Replaces expo-video, which throws on import without its native module. */
export const fakeExpoVideo = { useVideoPlayer, VideoView: View };
