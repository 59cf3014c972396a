import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { Component, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Playback } from '@/lib/coach/playback';
import type { startFrameLoop } from '@/lib/coach/scene/frame-loop';

export interface Size {
  width: number;
  height: number;
}

interface CoachSurfaceProps {
  playback: Playback;
  /** Fixed for the life of the surface, because expo-gl sizes its drawing buffer once. */
  size: Size;
  scale: number;
  /** Shown until the first frame, and again if GL fails. */
  fallback: ReactNode;
}

/** Owns one GL context and its frame loop. */
export function CoachSurface({ playback, size, scale, fallback }: CoachSurfaceProps): ReactElement {
  // Android replaces the context whenever it recreates the view's surface.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const [status, setStatus] = useState<'loading' | 'drawing' | 'failed'>('loading');

  useEffect(() => {
    if (!gl) return;
    const controller = new AbortController();
    const { signal } = controller;

    function handleError(error: unknown): void {
      console.warn('The coach scene failed; showing the thumbnail instead.', error);
      setStatus('failed');
    }

    try {
      const onFirstFrame = (): void => setStatus('drawing');
      loadFrameLoop().startFrameLoop({ gl, playback, signal, onFirstFrame, onError: handleError });
    } catch (error) {
      handleError(error);
    }
    return () => controller.abort();
  }, [gl, playback]);

  return (
    <>
      {status !== 'failed' && (
        <GlErrorBoundary>
          <GLView
            testID="coach-surface"
            // A flattened wrapper can move its native child, which destroys the context for good on iOS.
            collapsable={false}
            style={[styles.surface, size, { transform: [{ scale }] }]}
            onContextCreate={setGl}
          />
        </GlErrorBoundary>
      )}
      {status !== 'drawing' && fallback}
    </>
  );
}

/**
 * Evaluates three and the characters on first use, which keeps them out of the launch path. Unlike
 * `import()`, `require` fetches no chunk from the development server, so it also works offline.
 */
function loadFrameLoop(): { startFrameLoop: typeof startFrameLoop } {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/lib/coach/scene/frame-loop');
}

/** GLView throws when it cannot create a context; the fallback then stays, and so does the screen. */
class GlErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}

const styles = StyleSheet.create({ surface: { position: 'absolute' } });
