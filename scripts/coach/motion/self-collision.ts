import { BONE_NAMES } from '@/lib/coach/character';
import { getLimb } from '@/lib/coach/pose/solve-body';
import {
  createVector,
  dotVectors,
  getLength,
  subtractVectors,
  type Vector,
} from '@/lib/coach/pose/vector';

import { getContactTransform } from './frame-channels';
import { add, reflectForLimb, subtract } from './geometry';
import type { Vertex } from './skinned-mesh';
import { skinNormal, skinPosition, transformPoint } from './skinning';
import type { Stage } from './stage';

/** Half the thickness of the torso: a point farther than this from all skin is outside the body. */
const SEARCH_RADIUS = 0.1;
const PATCH_DEPTH = 0.012;

interface SkinSample {
  vertex: Vertex;
  /** From the tested point to the vertex. */
  offset: Vector;
  distance: number;
}

export interface SelfPenetration {
  depth: number;
  boneIndex: number;
}

/**
 * How deep the axis of a forearm and hand, or of a shin and foot, is inside another body part.
 * Limbs that merely press on each other keep their axes outside, and measure 0.
 */
export function measureSelfPenetration(stage: Stage, limbIndex: number): SelfPenetration {
  const { lower, end } = getLimb(stage.body, limbIndex);
  const segment = subtract(end.position, lower.position);
  const axisPoints = [0, 0.33, 0.67, 1].map((share) => add(lower.position, segment, share));
  const contact = getContactTransform(stage, limbIndex).position;
  // A palm's contact point lies beyond its skin, so the hand is sampled halfway there.
  const endPoint = add(end.position, subtract(contact, end.position), 0.5);
  return [...axisPoints, endPoint]
    .map((point) => measureDepth(stage, limbIndex, reflectForLimb(limbIndex, point)))
    .reduce((deepest, candidate) => (candidate.depth > deepest.depth ? candidate : deepest));
}

function measureDepth(stage: Stage, limbIndex: number, point: Vector): SelfPenetration {
  const nearbySkin = findNearestSkin(stage, limbIndex, point);
  const [nearest] = nearbySkin;
  if (!nearest) return { depth: 0, boneIndex: -1 };

  const { boneIndex } = nearest.vertex.influences[0];
  const ownRoot = `${limbIndex < 2 ? 'upperarm01' : 'upperleg01'}.${limbIndex % 2 === 0 ? 'L' : 'R'}`;
  // Seen from inside, skin faces away. One vertex could mislead: the fold of an ear faces inward.
  const facingAway = nearbySkin.filter(({ vertex, offset }) => {
    const normal = skinNormal(createVector(), stage.pose.boneTransforms, vertex);
    return dotVectors(offset, normal) > 0;
  });
  const isInside =
    facingAway.length > 0.85 * nearbySkin.length && BONE_NAMES[boneIndex] !== ownRoot;
  return { depth: isInside ? nearest.distance : 0, boneIndex };
}

/** The vertex nearest to `point` outside the limb, followed by those almost as near. */
function findNearestSkin(stage: Stage, limbIndex: number, point: Vector): SkinSample[] {
  const { boneTransforms } = stage.pose;
  const position = createVector();
  const samples: SkinSample[] = [];
  let maxDistance = SEARCH_RADIUS;
  for (const { boneIndex, center, radius, vertices } of stage.limbClusters[limbIndex].others) {
    transformPoint(position, boneTransforms, boneIndex, center);
    if (getLength(subtractVectors(position, position, point)) - radius > maxDistance) continue;
    for (const vertex of vertices) {
      const offset = subtractVectors(
        position,
        skinPosition(position, boneTransforms, vertex),
        point,
      );
      const distance = getLength(offset);
      if (distance > maxDistance) continue;
      samples.push({ vertex, offset: { ...offset }, distance });
      maxDistance = Math.min(maxDistance, distance + PATCH_DEPTH);
    }
  }
  return samples
    .filter(({ distance }) => distance <= maxDistance)
    .sort((a, b) => a.distance - b.distance);
}
