import { Camera, Scene, WebGLRenderer } from 'three';

import type { CharacterBone, CharacterMesh } from '../character';
import type { CompiledMotion } from '../compiled-motion';
import { createPoseEvaluator, type PoseEvaluator } from '../pose/pose-evaluator';
import { polyfillFinalizationRegistry } from './finalization-registry';
import { calculateFraming, type CameraAngle, type Framing } from './framing';
import { createStage, type StageLayers } from './stage';
import { calculateStageLayout, type Point } from './stage-layout';

export interface CoachSubject {
  mesh: CharacterMesh;
  bones: readonly CharacterBone[];
  motion: CompiledMotion;
  isMirrored: boolean;
}

export interface CoachFrame {
  /** Compared by identity: pass the same object while it is unchanged. */
  subject: CoachSubject;
  /** Repetitions elapsed, fractions included. */
  cycleCount: number;
  /** Added to the azimuth of the motion's camera. */
  rotationDegrees: number;
  /** Viewport size in pixels. */
  width: number;
  height: number;
}

export interface CoachSceneOptions extends StageLayers {
  /** False frames the body alone and lets the mat run off the edges. */
  isMatFramed: boolean;
  /** An sRGB hex color, or null for a transparent background. */
  backgroundColor: string | null;
}

/** Its GL objects live as long as the context, and are freed with it. */
export interface CoachScene {
  drawFrame(frame: CoachFrame): void;
}

interface PreparedSubject {
  subject: CoachSubject;
  evaluator: PoseEvaluator;
  points: Point[];
  angle: CameraAngle;
}

export function createCoachScene(
  gl: WebGL2RenderingContext,
  options: CoachSceneOptions,
): CoachScene {
  const renderer = createRenderer(gl, options.backgroundColor);
  const stage = createStage(options);
  const scene = new Scene().add(stage.root);
  const camera = new Camera();
  let prepared: PreparedSubject | undefined;
  let framingKey: string | undefined;

  // three compiles and uploads a mesh at its first draw. Every prop is still visible here, so this
  // discarded frame keeps that work out of a later change of motion.
  renderer.render(scene, camera);
  renderer.clear();

  function prepareSubject(subject: CoachSubject): PreparedSubject {
    const { mesh, bones, motion, isMirrored } = subject;
    const layout = calculateStageLayout(motion);
    stage.setCharacter(mesh);
    stage.setMotion(motion, layout);

    // Reflecting the camera with the stage keeps the working side toward the viewer.
    const sign = isMirrored ? -1 : 1;
    stage.root.scale.x = sign;
    const points = [...layout.subjectPoints, ...(options.isMatFramed ? layout.matPoints : [])];
    return {
      subject,
      evaluator: createPoseEvaluator(bones, motion),
      points: points.map(([x, y, z]) => [sign * x, y, z]),
      angle: { ...motion.camera, azimuthDegrees: sign * motion.camera.azimuthDegrees },
    };
  }

  return {
    drawFrame({ subject, cycleCount, rotationDegrees, width, height }) {
      if (prepared?.subject !== subject) {
        prepared = prepareSubject(subject);
        framingKey = undefined;
      }
      const { evaluator, points, angle } = prepared;

      const nextFramingKey = `${rotationDegrees} ${width} ${height}`;
      if (framingKey !== nextFramingKey) {
        framingKey = nextFramingKey;
        const aspectRatio = width / height;
        applyFraming(camera, calculateFraming({ points, angle, rotationDegrees, aspectRatio }));
        renderer.setViewport(0, 0, width, height);
      }

      stage.setPose(evaluator.evaluatePose(cycleCount));
      renderer.render(scene, camera);
    },
  };
}

function createRenderer(gl: WebGL2RenderingContext, backgroundColor: string | null): WebGLRenderer {
  polyfillFinalizationRegistry();
  // expo-gl has no canvas. Given a context, three only needs a size and context-loss listeners.
  const canvas: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  const renderer = new WebGLRenderer({ context: gl, canvas: canvas as HTMLCanvasElement });
  renderer.sortObjects = false;
  renderer.setClearColor(backgroundColor ?? 'black', backgroundColor === null ? 0 : 1);
  // three only logs a shader error; throwing lets the caller fall back to the thumbnail.
  renderer.debug.onShaderError = (_, program, vertexShader, fragmentShader) => {
    const logs = [vertexShader, fragmentShader].map((shader) => gl.getShaderInfoLog(shader));
    throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)} ${logs}`);
  };
  return renderer;
}

function applyFraming(camera: Camera, framing: Framing): void {
  const { eye, target, left, right, top, bottom, near, far } = framing;
  camera.position.set(...eye);
  camera.lookAt(...target);
  camera.projectionMatrix.makePerspective(
    left * near,
    right * near,
    top * near,
    bottom * near,
    near,
    far,
  );
}
