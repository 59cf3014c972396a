import { createCoachScene } from './coach-scene';
import { loadSubject } from './load-subject';

// The package's CommonJS entry, which Jest would choose, is deprecated; Metro bundles this file.
jest.mock('three', () => jest.requireActual('@/node_modules/three/build/three.module.js'));

const { FinalizationRegistry } = globalThis;

/** Accepts every call, and answers only the queries without which three cannot start. */
function createFakeGl(drawElements: () => void): WebGL2RenderingContext {
  const members: Record<string, unknown> = {
    drawingBufferWidth: 300,
    drawingBufferHeight: 300,
    drawElements,
    getContextAttributes: () => ({ alpha: true }),
    getParameter: (name: string) => (name === 'VERSION' ? 'OpenGL ES 3.0' : 16),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
  };
  return new Proxy({} as WebGL2RenderingContext, {
    get: (_target, name: string) => members[name] ?? (/^[A-Z]/.test(name) ? name : () => null),
  });
}

afterEach(() => {
  globalThis.FinalizationRegistry = FinalizationRegistry;
});

it('draws without a DOM or FinalizationRegistry, as on Hermes', () => {
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
  const drawElements = jest.fn();
  const subject = loadSubject({
    animationKey: 'goblet-squat',
    character: 'male',
    isMirrored: false,
    elapsedSeconds: 0,
    rotationDegrees: 0,
  });

  const scene = createCoachScene(createFakeGl(drawElements), {
    hasGlow: true,
    hasFloor: true,
    isMatFramed: true,
    backgroundColor: null,
  });
  // Creating the scene draws one discarded frame, which uploads the props.
  drawElements.mockClear();
  scene.drawFrame({ subject, cycleCount: 0, rotationDegrees: 0, width: 300, height: 300 });

  // The glow, the mat, the shadows and the body; the props have no index buffer.
  expect(drawElements).toHaveBeenCalledTimes(4);
});
