import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsVisible } from '@/components/coach/use-is-visible';

const LOADING_TIMEOUT_MS = 8000;

export type VideoStatus = 'loading' | 'ready' | 'unavailable';

interface ExerciseVideoProps {
  url: string;
  isPlaying: boolean;
  speed: number;
  isMirrored: boolean;
  /** Stays transparent until true, so that the animation behind it shows while it loads. */
  isShown: boolean;
  /** Must be referentially stable, or the loading timeout restarts. */
  onStatusChange: (status: VideoStatus) => void;
}

export function ExerciseVideo({
  url,
  isPlaying,
  speed,
  isMirrored,
  isShown,
  onStatusChange,
}: ExerciseVideoProps): ReactElement {
  const player = useVideoPlayer(url, configurePlayer);
  const [playerStatus, setPlayerStatus] = useState(player.status);
  useEventListener(player, 'statusChange', ({ status }) => setPlayerStatus(status));

  useEffect(() => {
    if (playerStatus === 'readyToPlay') return onStatusChange('ready');
    if (playerStatus === 'error') return onStatusChange('unavailable');
    // Also covers a stall after playback has begun.
    const timeout = setTimeout(() => onStatusChange('unavailable'), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [playerStatus, onStatusChange]);

  const shouldPlay = useIsVisible() && isShown && isPlaying;
  useEffect(() => applyPlayback(player, shouldPlay, speed), [player, shouldPlay, speed]);

  return (
    <View
      accessible
      role="img"
      aria-label="Exercise video"
      aria-hidden={!isShown}
      className="absolute inset-x-0 bottom-0 top-1 overflow-hidden rounded-card bg-card"
      style={{
        opacity: isShown ? 1 : 0,
        pointerEvents: 'none',
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
      }}
    >
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores opacity, transforms and rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // The iOS default stops the user's music, even for a muted video.
  player.audioMixingMode = 'mixWithOthers';
}

function applyPlayback(player: VideoPlayer, shouldPlay: boolean, speed: number): void {
  // On iOS, setting the rate starts a paused player, so it precedes `pause`.
  player.playbackRate = speed;
  if (shouldPlay) player.play();
  else player.pause();
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
