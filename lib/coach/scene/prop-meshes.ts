import {
  BoxGeometry,
  CylinderGeometry,
  Float32BufferAttribute,
  GLSL3,
  LatheGeometry,
  RawShaderMaterial,
  Vector2,
  type BufferGeometry,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { CHAIR, DUMBBELL } from '../pose/prop-dimensions';
import { SURFACE_FRAGMENT_SHADER, SURFACE_VERTEX_OUTPUTS } from './surface-shader';

/** sRGB components, then gloss, all in 0..1. */
type Finish = readonly [number, number, number, number];

const DUMBBELL_HEAD_FINISH: Finish = [0.5, 0.56, 0.69, 0.5];
const DUMBBELL_HANDLE_FINISH: Finish = [0.82, 0.86, 0.92, 0.9];
const DUMBBELL_ACCENT_FINISH: Finish = [0.18, 0.75, 0.75, 0.5];
const CHAIR_PANEL_FINISH: Finish = [0.62, 0.69, 0.81, 0.22];
const CHAIR_FRAME_FINISH: Finish = [0.42, 0.5, 0.66, 0.4];

const DUMBBELL_BEVEL = 0.008;
const CHAIR_LEG_WIDTH = 0.032;
const CHAIR_BACK_PANEL_HEIGHT = 0.2;

const PROP_VERTEX_SHADER = /* glsl */ `
  uniform mat4 modelMatrix;
  uniform mat4 modelViewMatrix;
  uniform mat4 projectionMatrix;

  in vec3 position;
  in vec3 normal;
  in vec4 colorAndGloss;
  ${SURFACE_VERTEX_OUTPUTS}

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vViewPosition = viewPosition.xyz;
    vViewNormal = mat3(modelViewMatrix) * normal;
    vColorAndGloss = colorAndGloss;
    vTint = 0.0;
    vHeight = (modelMatrix * vec4(position, 1.0)).y;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

export function createPropMaterial(): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: PROP_VERTEX_SHADER,
    fragmentShader: SURFACE_FRAGMENT_SHADER,
  });
}

export function createDumbbellGeometry(): BufferGeometry {
  const { handleRadius, headLength, headOffset } = DUMBBELL;
  const handle = new CylinderGeometry(handleRadius, handleRadius, headOffset * 2, 12);
  const ends = [-headOffset, headOffset].flatMap((offset) => {
    // One cylinder through the head shows as a collar on the inside and a badge on the outside.
    const accent = new CylinderGeometry(0.022, 0.022, headLength + 0.008, 16);
    return [
      applyFinish(createDumbbellHead(), DUMBBELL_HEAD_FINISH).translate(0, offset, 0),
      applyFinish(accent, DUMBBELL_ACCENT_FINISH).translate(0, offset, 0),
    ];
  });
  return mergeGeometries([applyFinish(handle, DUMBBELL_HANDLE_FINISH), ...ends]).rotateZ(
    Math.PI / 2,
  );
}

function createDumbbellHead(): BufferGeometry {
  const radius = DUMBBELL.headRadius;
  const halfLength = DUMBBELL.headLength / 2;
  const profile = [
    new Vector2(0, -halfLength),
    new Vector2(radius - DUMBBELL_BEVEL, -halfLength),
    new Vector2(radius, DUMBBELL_BEVEL - halfLength),
    new Vector2(radius, halfLength - DUMBBELL_BEVEL),
    new Vector2(radius - DUMBBELL_BEVEL, halfLength),
    new Vector2(0, halfLength),
  ];
  const head = new LatheGeometry(profile, 6).toNonIndexed();
  head.computeVertexNormals();
  return head;
}

export function createChairGeometry(): BufferGeometry {
  const { seatHeight, seatThickness, seatWidth, seatDepth, backrestHeight, backrestThickness } =
    CHAIR;
  const backrestZ = -seatDepth - backrestThickness / 2;

  const seat = createChairPanel(seatThickness, seatDepth + backrestThickness).translate(
    0,
    seatHeight - seatThickness / 2,
    -(seatDepth + backrestThickness) / 2,
  );
  const backPanel = createChairPanel(CHAIR_BACK_PANEL_HEIGHT, backrestThickness).translate(
    0,
    backrestHeight - CHAIR_BACK_PANEL_HEIGHT / 2,
    backrestZ,
  );
  const legX = seatWidth / 2 - CHAIR_LEG_WIDTH;
  const legs = [-legX, legX].flatMap((x) => [
    createChairLeg(seatHeight - seatThickness).translate(x, 0, -CHAIR_LEG_WIDTH),
    createChairLeg(backrestHeight - CHAIR_BACK_PANEL_HEIGHT).translate(x, 0, backrestZ),
  ]);
  return mergeGeometries([seat, backPanel, ...legs]);
}

function createChairPanel(height: number, depth: number): BufferGeometry {
  const panel = new RoundedBoxGeometry(CHAIR.seatWidth, height, depth, 1, 0.012);
  return applyFinish(panel, CHAIR_PANEL_FINISH);
}

function createChairLeg(height: number): BufferGeometry {
  const leg = new BoxGeometry(CHAIR_LEG_WIDTH, height, CHAIR_LEG_WIDTH * 0.8);
  return applyFinish(leg, CHAIR_FRAME_FINISH).translate(0, height / 2, 0);
}

/** Returns a non-indexed geometry, because `mergeGeometries` rejects a mix of both kinds. */
function applyFinish(source: BufferGeometry, finish: Finish): BufferGeometry {
  const geometry = source.index ? source.toNonIndexed() : source;
  const vertexCount = geometry.getAttribute('position').count;
  const values = Array.from({ length: vertexCount }, () => finish).flat();
  return geometry.setAttribute('colorAndGloss', new Float32BufferAttribute(values, 4));
}
