import type { Vector3 } from 'three';

import { BONE_NAMES, type CharacterBone, type CharacterId } from '@/lib/coach/character';

import {
  fitShoePositions,
  getJointPosition,
  getQuads,
  morphPositions,
  type MakeHumanSource,
  type SkinnedModel,
} from './makehuman';
import { createVertex, updateNormals, type Mesh } from './mesh';
import { MORPH_TARGETS } from './morph-targets';

const BODY_VERTEX_COUNT = 13380;
const INFLUENCES_PER_VERTEX = 4;
const SHOE_OFFSET_SCALE: Record<CharacterId, number> = { male: 1, female: 0.88 };

/** Left-side joints. Every shape in the bake is symmetric and is evaluated at |x|. */
export type Landmarks = Record<
  'eye' | 'neck' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'toe',
  Vector3
>;

/** The morphed source in meters, standing on y = 0. `body` keeps the source's vertex order. */
export interface Figure {
  body: Mesh;
  shoes: Mesh;
  bones: CharacterBone[];
  landmarks: Landmarks;
}

/** Maps a source bone to itself or to its nearest ancestor in BONE_NAMES. */
function findKeptBoneIndex(model: SkinnedModel, sourceIndex: number): number {
  if (sourceIndex < 0) return -1;
  const { name, parent } = model.bones[sourceIndex];
  const keptName = name.replace('____head', '').replace(/^toe\d-\d/, 'toe3-1');
  const keptIndex = BONE_NAMES.findIndex((boneName) => boneName === keptName);
  return keptIndex >= 0 ? keptIndex : findKeptBoneIndex(model, parent);
}

function createSkinnedMesh(model: SkinnedModel, positions: Vector3[]): Mesh {
  const keptIndices = model.bones.map((_, index) => findKeptBoneIndex(model, index));
  const vertices = positions.map((position, vertexIndex) => {
    const vertex = createVertex(position.clone());
    const start = vertexIndex * INFLUENCES_PER_VERTEX;
    const weights = model.skinWeights.slice(start, start + INFLUENCES_PER_VERTEX);
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    weights.forEach((weight, slot) => {
      vertex.weights[keptIndices[model.skinIndices[start + slot]]] += weight / total;
    });
    return vertex;
  });
  const mesh = { vertices, faces: getQuads(model) };
  updateNormals(mesh);
  return mesh;
}

function createBones(
  model: SkinnedModel,
  getJoint: (boneName: string) => Vector3,
): CharacterBone[] {
  return BONE_NAMES.map((name) => {
    const sourceIndex = model.bones.findIndex((bone) => bone.name === `${name}____head`);
    // The source root lies behind the pelvis; poses rotate about the midpoint of the hips.
    const position = name === 'root' ? getJoint('upperleg01.L').setX(0) : getJoint(name);
    return {
      name,
      parentIndex: findKeptBoneIndex(model, model.bones[sourceIndex].parent),
      position: position.toArray().map((value) => Number(value.toFixed(5))),
    };
  });
}

export function createFigure(source: MakeHumanSource, characterId: CharacterId): Figure {
  const positions = morphPositions(source, MORPH_TARGETS[characterId]);
  const shoePositions = fitShoePositions(source, positions, SHOE_OFFSET_SCALE[characterId]);
  const floorY = Math.min(...shoePositions.map(({ y }) => y));
  for (const position of [...positions, ...shoePositions]) position.y -= floorY;

  const getJoint = (boneName: string): Vector3 => getJointPosition(source, positions, boneName);
  return {
    body: createSkinnedMesh(source.human, positions.slice(0, BODY_VERTEX_COUNT)),
    shoes: createSkinnedMesh(source.shoes, shoePositions),
    bones: createBones(source.human, getJoint),
    landmarks: {
      eye: getJoint('eye.L'),
      neck: getJoint('neck01'),
      shoulder: getJoint('upperarm01.L'),
      elbow: getJoint('lowerarm01.L'),
      wrist: getJoint('wrist.L'),
      hip: getJoint('upperleg01.L'),
      knee: getJoint('lowerleg01.L'),
      ankle: getJoint('foot.L'),
      toe: getJoint('toe3-1.L'),
    },
  };
}
