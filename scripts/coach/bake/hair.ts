import { MathUtils, Quaternion, Vector3 } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import { interpolateTable, smoothstep, type Field } from './fields';
import { applyMaterial, parseColor } from './materials';
import { createGridMesh, createVertex, mergeMeshes, type Mesh, type Vertex } from './mesh';
import { castRay } from './raycast';
import { ACCENT_COLOR, type Style } from './styles';

const COLUMN_COUNT = 90;
/** Fractions of the way from the hairline to the crown; dense where the hair gains thickness. */
const ROW_FRACTIONS = [0, 0.02, 0.06, 0.12, 0.2, 0.29, 0.39, 0.5, 0.62, 0.75, 0.88, 1];
const HAIRLINE_RADIUS = 0.08;
const CROWN_DIRECTION = new Vector3(0, 1, -0.6).normalize();
const UP = new Vector3(0, 1, 0);

function getSkullCenter(eye: Vector3): Vector3 {
  return new Vector3(0, eye.y + 0.012, eye.z - 0.073);
}

/** `azimuth` is in radians from the front, in -PI..PI. */
function getHairlineDirection(azimuth: number, { hairline }: Style['hair']): Vector3 {
  const height = interpolateTable(hairline, Math.abs(MathUtils.radToDeg(azimuth))) / 1000;
  return new Vector3(
    HAIRLINE_RADIUS * Math.sin(azimuth),
    height,
    HAIRLINE_RADIUS * Math.cos(azimuth),
  ).normalize();
}

/** A repeatable value in 0..1 per strand; every third strand is a groove between two locks. */
function getStrandHeight(strandIndex: number): number {
  const noise = MathUtils.euclideanModulo(Math.sin(strandIndex * 12.9898) * 43758.5453, 1);
  return strandIndex % 3 === 0 ? 0.3 * noise : 0.45 + 0.55 * noise;
}

function createHairVertex(position: Vector3, highlight: number, hair: Style['hair']): Vertex {
  const color = parseColor(hair.color).lerp(parseColor(hair.highlightColor), highlight);
  return { ...createVertex(position, 'head'), color, gloss: SURFACE_GLOSS.hair };
}

/** Short, faded sides and a longer top that is swept up and to one side. */
function createQuiffVertex(
  scalpPoint: Vector3,
  direction: Vector3,
  rowFraction: number,
  strandHeight: number,
  style: Style,
): Vertex {
  const topAmount = smoothstep(0.3, 0.8, direction.y);
  const frontAmount =
    topAmount *
    smoothstep(0, 0.65, direction.z) *
    smoothstep(0.75, 0.1, Math.abs(direction.x + 0.12));
  const lockHeight = 0.004 * topAmount * strandHeight * smoothstep(1, 0.7, rowFraction);
  const growth = Math.sqrt(smoothstep(0, 0.16, rowFraction));
  const position = scalpPoint
    .addScaledVector(
      direction,
      0.0006 + growth * (0.003 + 0.008 * topAmount + 0.012 * frontAmount + lockHeight),
    )
    .addScaledVector(new Vector3(-0.006, 0.003, 0.004), growth * frontAmount);
  const vertex = createHairVertex(position, strandHeight * (0.25 + 0.75 * topAmount), style.hair);
  const fade = 0.35 * smoothstep(0.3, 0, rowFraction) * smoothstep(0.5, 0.1, direction.y);
  vertex.color.lerp(parseColor(style.skin.color), rowFraction === 0 ? 0.55 : fade);
  return vertex;
}

/** Hair combed back toward the bun, fullest above the temples. */
function createCombedVertex(
  scalpPoint: Vector3,
  direction: Vector3,
  rowFraction: number,
  strandHeight: number,
  style: Style,
): Vertex {
  const volume =
    0.005 + 0.008 * smoothstep(-0.1, 0.6, direction.y) * smoothstep(1.1, 0.4, rowFraction);
  const growth = Math.sqrt(smoothstep(0, 0.22, rowFraction));
  const position = scalpPoint.addScaledVector(
    direction,
    0.0006 + growth * (volume + 0.0018 * strandHeight),
  );
  const vertex = createHairVertex(position, strandHeight * (0.3 + 0.7 * growth), style.hair);
  vertex.color.lerp(parseColor(style.skin.color), rowFraction === 0 ? 0.55 : 0);
  return vertex;
}

/** Revolves a [radius, height] profile about the crown direction. */
function revolveProfile(
  crown: Vector3,
  profile: [number, number][],
  segmentCount: number,
  createRingVertex: (position: Vector3, segment: number) => Vertex,
  twistPerRow = 0,
): Mesh {
  const rotation = new Quaternion().setFromUnitVectors(UP, CROWN_DIRECTION);
  const rows = profile.map(([radius, height], row) =>
    Array.from({ length: segmentCount }, (_, segment) => {
      const angle = (2 * Math.PI * segment) / segmentCount + row * twistPerRow;
      const position = new Vector3().setFromCylindricalCoords(radius, angle, height);
      return createRingVertex(position.applyQuaternion(rotation).add(crown), segment);
    }),
  );
  return createGridMesh(rows, 'tube');
}

/** A high bun needs no physics and clears the floor in supine poses. */
function createBun(crown: Vector3, hair: Style['hair']): Mesh {
  const bunProfile: [number, number][] = [
    [0.02, 0.014],
    [0.034, 0.02],
    [0.041, 0.031],
    [0.041, 0.043],
    [0.034, 0.055],
    [0.022, 0.062],
    [0.009, 0.063],
    [0, 0.059],
  ];
  const bunCenter = crown.clone().addScaledVector(CROWN_DIRECTION, 0.038);
  const bun = revolveProfile(
    crown,
    bunProfile,
    27,
    (position, segment) => {
      const strandHeight = getStrandHeight(segment);
      return createHairVertex(
        position.lerp(bunCenter, 0.09 * (1 - strandHeight)),
        strandHeight,
        hair,
      );
    },
    0.2,
  );

  const tieProfile: [number, number][] = [
    [0.026, 0],
    [0.031, 0.007],
    [0.031, 0.013],
    [0.024, 0.019],
  ];
  const tie = revolveProfile(crown, tieProfile, 16, (position) => createVertex(position, 'head'));
  applyMaterial(tie, { color: ACCENT_COLOR, gloss: SURFACE_GLOSS.cloth });
  return mergeMeshes([bun, tie]);
}

/** A shell over the skull whose columns run from the hairline to the crown and read as strands. */
export function createHair(head: Mesh, eye: Vector3, style: Style): Mesh {
  const center = getSkullCenter(eye);
  const createShellVertex = style.hair.cut === 'quiff' ? createQuiffVertex : createCombedVertex;
  const rows = ROW_FRACTIONS.map((rowFraction) =>
    Array.from({ length: COLUMN_COUNT }, (_, column) => {
      const azimuth = Math.PI * ((2 * column + 1) / COLUMN_COUNT - 1);
      const direction = getHairlineDirection(azimuth, style.hair)
        .lerp(CROWN_DIRECTION, rowFraction)
        .normalize();
      return createShellVertex(
        castRay(head, center, direction),
        direction,
        rowFraction,
        getStrandHeight(column),
        style,
      );
    }),
  );
  const shell = createGridMesh(rows, 'tube');
  // The last row collapses to a point, where the faces have no area to derive a normal from.
  for (const { normal } of rows[rows.length - 1]) normal.copy(CROWN_DIRECTION);
  if (style.hair.cut === 'quiff') return shell;
  return mergeMeshes([shell, createBun(castRay(head, center, CROWN_DIRECTION), style.hair)]);
}

/** Positive on the scalp well inside the hairline, which the shell hides from every direction. */
export function createHiddenScalpField(eye: Vector3, style: Style): Field {
  const center = getSkullCenter(eye);
  return ({ position }) => {
    const direction = position.clone().sub(center).normalize();
    const hairlineDirection = getHairlineDirection(
      Math.atan2(direction.x, direction.z),
      style.hair,
    );
    return direction.y - Math.max(hairlineDirection.y + 0.15, direction.z > -0.6 ? 0.35 : -1);
  };
}
