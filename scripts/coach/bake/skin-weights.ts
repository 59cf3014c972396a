import { BONE_NAMES, type BoneName } from '@/lib/coach/character';

import {
  findBoneIndices,
  getLeftPosition,
  getSegmentDistance,
  smoothstep,
  type Field,
} from './fields';
import type { Landmarks } from './figure';
import type { Mesh } from './mesh';
import { smoothWeights } from './smoothing';

function transferWeights(
  mesh: Mesh,
  fromPattern: RegExp,
  toName: BoneName,
  fractionField: Field,
): void {
  const fromIndices = findBoneIndices(fromPattern);
  const toIndex = BONE_NAMES.indexOf(toName);
  for (const vertex of mesh.vertices) {
    const fraction = fractionField(vertex);
    for (const fromIndex of fromIndices) {
      vertex.weights[toIndex] += vertex.weights[fromIndex] * fraction;
      vertex.weights[fromIndex] *= 1 - fraction;
    }
  }
}

/** Adapts the source weights to the extreme shoulder and hip angles of strength exercises. */
export function refineSkinWeights(body: Mesh, { shoulder, elbow, hip }: Landmarks): void {
  // The flank must not follow a raised arm, or the latissimus flares.
  transferWeights(body, /^(clavicle|shoulder|upperarm)/, 'spine01', (vertex) => {
    const position = getLeftPosition(vertex);
    const isBelowArmpit = smoothstep(shoulder.y - 0.01, shoulder.y - 0.09, position.y);
    const isBesideTorso = smoothstep(shoulder.x + 0.05, shoulder.x + 0.01, position.x);
    return (
      0.95 *
      isBelowArmpit *
      isBesideTorso *
      smoothstep(0.05, 0.1, getSegmentDistance(position, shoulder, elbow))
    );
  });
  // The straps must not follow a raised arm either, or they fold against the neck.
  transferWeights(body, /^(shoulder|upperarm)/, 'spine01', ({ position }) =>
    smoothstep(shoulder.x * 0.95, shoulder.x * 0.5, Math.abs(position.x)),
  );
  // The waist must not follow the thighs, or the waistband crumples in a squat.
  transferWeights(body, /^upperleg/, 'root', ({ position }) =>
    smoothstep(hip.y - 0.03, hip.y + 0.08, position.y),
  );

  smoothWeights(
    body,
    5,
    (vertex) => 0.6 * smoothstep(0.24, 0.18, getLeftPosition(vertex).distanceTo(hip)),
  );
  smoothWeights(
    body,
    4,
    (vertex) => 0.6 * smoothstep(0.2, 0.14, getLeftPosition(vertex).distanceTo(shoulder)),
  );
}

/** Binds everything below the shoe collar to the foot, so that sock and shoe cannot cross. */
export function bindHeelsToFeet(mesh: Mesh, { ankle }: Landmarks): void {
  const getFraction: Field = ({ position }) => smoothstep(ankle.y + 0.06, ankle.y, position.y);
  transferWeights(mesh, /^lowerleg01\.L/, 'foot.L', getFraction);
  transferWeights(mesh, /^lowerleg01\.R/, 'foot.R', getFraction);
}
