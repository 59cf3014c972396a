import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Playback, PlaybackState } from '../playback';
import { createCoachScene, type CoachSubject } from './coach-scene';
import { loadSubject } from './load-subject';

interface FrameLoopOptions {
  gl: ExpoWebGLRenderingContext;
  playback: Playback;
  /** Stops the loop. */
  signal: AbortSignal;
  onFirstFrame: () => void;
  /** Called at most once, after which the loop has stopped. */
  onError: (error: unknown) => void;
}

/** Draws on every display frame in which `playback` differs from the frame on screen. */
export function startFrameLoop({
  gl,
  playback,
  signal,
  onFirstFrame,
  onError,
}: FrameLoopOptions): void {
  const scene = createCoachScene(gl, {
    hasGlow: true,
    hasFloor: true,
    isMatFramed: true,
    backgroundColor: null,
  });
  let drawn: { state: PlaybackState; subject: CoachSubject } | undefined;
  let previousTimeMs: number | undefined;

  function drawIfChanged(state: PlaybackState): void {
    const keptSubject = drawn && hasSameSubject(drawn.state, state) ? drawn.subject : undefined;
    if (drawn && keptSubject && hasSameView(drawn.state, state)) return;

    const subject = keptSubject ?? loadSubject(state);
    scene.drawFrame({
      subject,
      cycleCount: state.elapsedSeconds / subject.motion.durationSeconds,
      rotationDegrees: state.rotationDegrees,
      width: gl.drawingBufferWidth,
      height: gl.drawingBufferHeight,
    });
    gl.endFrameEXP();
    if (!drawn) onFirstFrame();
    drawn = { state, subject };
  }

  function handleFrame(timeMs: number): void {
    if (signal.aborted) return;
    const deltaSeconds = (timeMs - (previousTimeMs ?? timeMs)) / 1000;
    previousTimeMs = timeMs;
    try {
      drawIfChanged(playback.advanceClock(deltaSeconds));
      requestAnimationFrame(handleFrame);
    } catch (error) {
      onError(error);
    }
  }

  requestAnimationFrame(handleFrame);
}

function hasSameSubject(a: PlaybackState, b: PlaybackState): boolean {
  return (
    a.animationKey === b.animationKey &&
    a.character === b.character &&
    a.isMirrored === b.isMirrored
  );
}

function hasSameView(a: PlaybackState, b: PlaybackState): boolean {
  return a.elapsedSeconds === b.elapsedSeconds && a.rotationDegrees === b.rotationDegrees;
}
