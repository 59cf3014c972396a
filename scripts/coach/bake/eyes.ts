import { MathUtils, Vector3 } from 'three';

import { SURFACE_GLOSS } from '@/lib/coach/character';

import { interpolateTable } from './fields';
import { parseColor } from './materials';
import { createGridMesh, createVertex, mergeMeshes, mirrorMesh, type Mesh } from './mesh';
import { castRay } from './raycast';
import type { Style } from './styles';

export const EYEBALL_RADIUS = 0.0156;

const EYEBALL_SEGMENT_COUNT = 14;
const PUPIL_COLOR = '#0C0908';
const LIMBUS_COLOR = '#2A1C14';
const SCLERA_COLOR = '#F2ECE6';
const BROW_COLUMN_COUNT = 12;
const BACKWARD = new Vector3(0, 0, -1);

/** Only the front half of the sphere is built; the lids hide the rest. */
function createEyeball(center: Vector3, { irisColor }: Style['eyes']): Mesh {
  const colorsByPolarAngle: [number, string][] = [
    [85, SCLERA_COLOR],
    [52, SCLERA_COLOR],
    [28.5, SCLERA_COLOR],
    [26, LIMBUS_COLOR],
    [21, irisColor],
    [12.5, irisColor],
    [11, PUPIL_COLOR],
    [0, PUPIL_COLOR],
  ];
  const rows = colorsByPolarAngle.map(([polarDegrees, color]) =>
    Array.from({ length: EYEBALL_SEGMENT_COUNT }, (_, segment) => {
      const polar = MathUtils.degToRad(polarDegrees);
      const azimuth = (2 * Math.PI * segment) / EYEBALL_SEGMENT_COUNT;
      const direction = new Vector3(
        Math.sin(polar) * Math.cos(azimuth),
        Math.sin(polar) * Math.sin(azimuth),
        Math.cos(polar),
      );
      const position = center.clone().addScaledVector(direction, EYEBALL_RADIUS);
      return {
        ...createVertex(position, 'head'),
        color: parseColor(color),
        gloss: SURFACE_GLOSS.eye,
      };
    }),
  );
  const eyeball = createGridMesh(rows, 'tube');
  for (const { normal, position } of eyeball.vertices)
    normal.subVectors(position, center).normalize();
  return eyeball;
}

/** A ribbon projected on the forehead, whose outer rows blend into the skin. */
function createEyebrow(head: Mesh, eye: Vector3, style: Style): Mesh {
  const { browColor, browHalfHeight, browArch } = style.eyes;
  const rows = [-1.2, -0.65, 0.65, 1.2].map((across) =>
    Array.from({ length: BROW_COLUMN_COUNT }, (_, column) => {
      const along = column / (BROW_COLUMN_COUNT - 1);
      const taper = interpolateTable(
        [
          [0, 0.7],
          [0.12, 1],
          [0.6, 0.9],
          [1, 0.2],
        ],
        along,
      );
      const centerY =
        eye.y + 0.0188 - 0.001 * along + browArch * Math.sin(Math.PI * 1.08 * along ** 1.25);
      const origin = new Vector3(
        0.0105 + 0.043 * along,
        centerY + across * taper * browHalfHeight,
        eye.z + 0.1,
      );
      const position = castRay(head, origin, BACKWARD).addScaledVector(BACKWARD, -0.0012);
      const isOutline = Math.abs(across) > 1 || column === 0;
      const color = parseColor(browColor).lerp(parseColor(style.skin.color), isOutline ? 0.6 : 0);
      return { ...createVertex(position, 'head'), color, gloss: SURFACE_GLOSS.skin };
    }),
  );
  return createGridMesh(rows, 'open');
}

export function createEyes(head: Mesh, eye: Vector3, style: Style): Mesh {
  const left = mergeMeshes([createEyeball(eye, style.eyes), createEyebrow(head, eye, style)]);
  return mergeMeshes([left, mirrorMesh(left)]);
}
