import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createPlayback, type Playback } from '@/lib/coach/playback';
import type { Gender } from '@/lib/domain/profile';

import { CoachSurface, type Size } from './coach-surface';
import { ExerciseThumbnail } from './exercise-thumbnail';
import { useIsInViewport } from './use-is-in-viewport';
import { useIsVisible } from './use-is-visible';

const DEGREES_PER_DRAGGED_POINT = 0.6;
/** A layout change within this fraction scales the GL view instead of replacing its context. */
const MAX_SURFACE_SIZE_ERROR = 0.25;
const THUMBNAIL_SIZE_FRACTION = 0.6;
/** Keeps the thumbnail from flashing when the scene loads quickly. */
const THUMBNAIL_ENTRANCE = FadeIn.delay(300);

export interface CoachViewProps {
  animationKey: string;
  character: Gender;
  isPlaying?: boolean;
  /** Multiplies the view's own clock. Not applied to `getElapsedSeconds`. */
  speed?: number;
  /** Replaces the view's own clock. Returns motion time, already scaled by the speed. */
  getElapsedSeconds?: () => number;
  isMirrored?: boolean;
  isRotatable?: boolean;
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** The live coach on a transparent background. The caller sizes it, at most once per screen. */
export function CoachView({
  animationKey,
  character,
  isPlaying = true,
  speed = 1,
  getElapsedSeconds,
  isMirrored = false,
  isRotatable = false,
  accessibilityLabel = 'Coach animation',
  className,
  style,
}: CoachViewProps): ReactElement {
  // Only a visible view holds a context: iOS stalls GL calls while the app is inactive, and
  // neither platform reliably restores a context that was hidden.
  const isVisible = useIsVisible();
  const viewRef = useRef<View>(null);
  const isInViewport = useIsInViewport(viewRef, isVisible && isPlaying);

  const settings = {
    animationKey,
    character,
    isMirrored,
    isPlaying: isPlaying && isInViewport,
    speed,
    getElapsedSeconds,
  };
  const [playback] = useState(() => createPlayback(settings));
  useEffect(() => playback.updateSettings(settings));

  const [sizes, setSizes] = useState<{ view: Size; surface: Size }>();
  const gesture = useMemo(
    () => createRotationGesture(playback).enabled(isRotatable),
    [playback, isRotatable],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const view = { width: Math.round(layout.width), height: Math.round(layout.height) };
    if (view.width === 0 || view.height === 0) return;
    setSizes((previous) => ({
      view,
      surface: previous && isSimilarSize(previous.surface, view) ? previous.surface : view,
    }));
  }

  function renderContent(view: Size, surface: Size): ReactElement {
    const thumbnail = (
      <Animated.View entering={THUMBNAIL_ENTRANCE}>
        <ExerciseThumbnail
          animationKey={animationKey}
          character={character}
          size={Math.min(view.width, view.height) * THUMBNAIL_SIZE_FRACTION}
          isAnimated={isPlaying && isVisible}
        />
      </Animated.View>
    );
    if (!isVisible) return thumbnail;
    return (
      <CoachSurface
        key={`${surface.width}x${surface.height}`}
        playback={playback}
        size={surface}
        scale={Math.min(view.width / surface.width, view.height / surface.height)}
        fallback={thumbnail}
      />
    );
  }

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className={className}
      style={style}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="coach-content"
          collapsable={false}
          style={styles.content}
          onLayout={handleLayout}
        >
          {sizes && renderContent(sizes.view, sizes.surface)}
        </View>
      </GestureDetector>
    </View>
  );
}

/** Claims horizontal drags only, so an enclosing scroll view keeps the vertical ones. */
function createRotationGesture(playback: Playback): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onChange(({ changeX }) => playback.rotateBy(-changeX * DEGREES_PER_DRAGGED_POINT));
}

function isSimilarSize(a: Size, b: Size): boolean {
  const sizeError = Math.max(Math.abs(b.width / a.width - 1), Math.abs(b.height / a.height - 1));
  return sizeError <= MAX_SURFACE_SIZE_ERROR;
}

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
