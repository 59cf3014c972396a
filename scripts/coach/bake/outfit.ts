import { MathUtils } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import {
  createBorderDistanceField,
  createWeightField,
  interpolateTable,
  smoothstep,
  type Field,
} from './fields';
import type { Landmarks } from './figure';
import { addGarment } from './garment';
import type { Material } from './materials';
import { getUsedVertices, type Mesh } from './mesh';
import { blurDepth } from './smoothing';
import { ACCENT_COLOR, DARK_ACCENT_COLOR, type Style } from './styles';
import { paintRegion, selectFaces, type Surface } from './surface';

const TOP_RIM_COLOR = '#14707A';
const BOTTOMS_RIM_COLOR = '#222B47';
const BOTTOMS_TRIM_COLOR = '#55679C';
const SOCK_COLOR = '#E4E9F1';

const getArmWeight = createWeightField(/^(upperarm02|lowerarm|wrist|finger)/);
const excludeArms: Field = (vertex) => 0.5 - getArmWeight(vertex);

function createCloth(color: string): Material {
  return { color, gloss: SURFACE_GLOSS.cloth, hasMuscleMasks: true };
}

function createTrim(color: string): Material {
  return { color, gloss: SURFACE_GLOSS.cloth };
}

/** Height above the waistline, which sits lower at the front than at the back. */
export function createWaistField({ hip }: Landmarks, style: Style): Field {
  return ({ position }) => position.y - (hip.y + style.bottoms.waistHeight - 0.1 * position.z);
}

/** Positive outside a quarter ellipse that is open outward and upward. */
function createArmholeField(
  { shoulder }: Landmarks,
  { armholeWidth, armholeDepth }: Style['top'],
): Field {
  return ({ position }) => {
    const inward = Math.max(0, shoulder.x - Math.abs(position.x)) / armholeWidth;
    const downward = Math.max(0, shoulder.y + 0.01 - position.y) / armholeDepth;
    return (Math.hypot(inward, downward) - 1) * armholeWidth;
  };
}

/** Positive outside a half ellipse that is deeper at the front than at the back. */
function createNecklineField({ neck }: Landmarks, top: Style['top']): Field {
  return ({ position }) => {
    const depth = MathUtils.lerp(
      top.neckBackDepth,
      top.neckFrontDepth,
      smoothstep(-0.05, 0.05, position.z - neck.z),
    );
    const downward = Math.max(0, neck.y - position.y) / depth;
    return (Math.hypot(position.x / top.neckRadius, downward) - 1) * top.neckRadius;
  };
}

/** Blurs the front of the top, then restores the volume that the blur takes away. */
function roundChest(cloth: Mesh, getFrontAmount: Field, { top }: Style): void {
  blurDepth(cloth, 0.022, getFrontAmount);
  for (const vertex of getUsedVertices(cloth)) {
    vertex.position.z += top.chestPadding * getFrontAmount(vertex);
  }
}

function addTop(surface: Surface, landmarks: Landmarks, style: Style): void {
  const isTank = style.top.cut === 'tank';
  const getHemHeight: Field = isTank
    ? createWaistField(landmarks, style)
    : ({ position }) => position.y - (landmarks.shoulder.y - 0.2);
  const material = createCloth(ACCENT_COLOR);
  addGarment(surface, {
    material,
    rimColor: TOP_RIM_COLOR,
    outline: [
      getHemHeight,
      ({ position }) => landmarks.neck.y + 0.06 - position.y,
      createArmholeField(landmarks, style.top),
      createNecklineField(landmarks, style.top),
      excludeArms,
    ],
    drapeIterationCount: 200,
    thickness: (vertex) =>
      isTank ? 0.004 + 0.006 * smoothstep(0.28, 0.08, getHemHeight(vertex)) : 0.003,
  });

  const cloth = selectFaces(surface, material);
  const getBorderDistance = createBorderDistanceField(cloth);
  roundChest(
    cloth,
    (vertex) =>
      smoothstep(0.03, 0.08, vertex.position.z - landmarks.shoulder.z) *
      smoothstep(0.005, 0.05, getBorderDistance(vertex)),
    style,
  );

  const trim = createTrim(DARK_ACCENT_COLOR);
  paintRegion(surface, material, trim, [
    (vertex) => (isTank ? 0.016 : 0.028) - getHemHeight(vertex),
  ]);
  paintRegion(surface, material, trim, [(vertex) => 0.009 - getBorderDistance(vertex)]);
}

/** The fields of a stripe down the outer side of each leg. */
function createSideStripeFields({ hip, knee, ankle }: Landmarks, halfWidth: number): Field[] {
  const joints = [ankle, knee, hip];
  const axisX = joints.map(({ x, y }): [number, number] => [y, x]);
  const stripeZ: [number, number][] = [
    [ankle.y, ankle.z - 0.005],
    [knee.y, knee.z - 0.005],
    [hip.y, hip.z + 0.015],
  ];
  const getOffset: Field = ({ position }) => position.z - interpolateTable(stripeZ, position.y);
  return [
    (vertex) => halfWidth - getOffset(vertex),
    (vertex) => halfWidth + getOffset(vertex),
    ({ position }) => Math.abs(position.x) - interpolateTable(axisX, position.y),
  ];
}

function addBottoms(surface: Surface, landmarks: Landmarks, style: Style): void {
  const { hip, knee, ankle } = landmarks;
  const isShorts = style.bottoms.cut === 'shorts';
  const hemY = isShorts ? knee.y + 0.105 : ankle.y + 0.11;
  const getWaistHeight = createWaistField(landmarks, style);
  const getShortsThickness: Field = ({ position, normal }) => {
    // Less room on the inner thigh keeps the two legs apart when the feet are together.
    const innerAmount = smoothstep(0, -1, normal.x * Math.sign(position.x));
    return (
      0.004 + 0.02 * smoothstep(hip.y - 0.06, hemY - 0.06, position.y) * (1 - 0.55 * innerAmount)
    );
  };
  const material = createCloth(style.bottoms.color);
  addGarment(surface, {
    material,
    rimColor: BOTTOMS_RIM_COLOR,
    outline: [
      (vertex) => -getWaistHeight(vertex),
      ({ position }) => position.y - hemY,
      excludeArms,
    ],
    drapeIterationCount: isShorts ? 240 : 100,
    thickness: isShorts ? getShortsThickness : () => 0.002,
  });

  const trim = createTrim(BOTTOMS_TRIM_COLOR);
  paintRegion(surface, material, trim, [({ position }) => hemY + 0.014 - position.y]);
  if (!isShorts) paintRegion(surface, material, trim, [(vertex) => getWaistHeight(vertex) + 0.04]);
  paintRegion(
    surface,
    material,
    createTrim(ACCENT_COLOR),
    createSideStripeFields(landmarks, isShorts ? 0.006 : 0.004),
  );
}

function addSocks(surface: Surface, { ankle }: Landmarks): void {
  addGarment(surface, {
    material: createTrim(SOCK_COLOR),
    rimColor: SOCK_COLOR,
    outline: [({ position }) => ankle.y + 0.05 - position.y],
    drapeIterationCount: 0,
    // Inside the shoe the sock shrinks, so that the heel cannot poke through.
    thickness: ({ position }) => 0.002 - 0.0095 * smoothstep(ankle.y + 0.035, ankle.y, position.y),
  });
}

export function addOutfit(surface: Surface, landmarks: Landmarks, style: Style): void {
  addSocks(surface, landmarks);
  addBottoms(surface, landmarks, style);
  addTop(surface, landmarks, style);
}
