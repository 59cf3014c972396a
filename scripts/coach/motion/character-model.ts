import { readFileSync } from 'node:fs';

import {
  BONE_NAMES,
  type BoneName,
  type CharacterBone,
  type CharacterFile,
  type CharacterId,
} from '@/lib/coach/character';
import { createRig, getBoneIndex, type Rig } from '@/lib/coach/pose/rig';
import { getDistance } from '@/lib/coach/pose/vector';

import type { TorsoRegion } from './schema';
import { createClusters, type Cluster } from './skinned-mesh';

/** Authored lengths fit a body with these limb lengths, which are the male character's. */
const REFERENCE_LEG_LENGTH = 0.875;
const REFERENCE_ARM_LENGTH = 0.525;
const MIDDLE_JOINT_RADIUS = 0.12;

export interface LimbClusters {
  /** The hand or foot. */
  end: Cluster[];
  /** Around the elbow or knee. */
  middle: Cluster[];
  /** All that turning the limb can raise: everything but the top of the upper segment. */
  distal: Cluster[];
  /** The rest of the body. */
  others: Cluster[];
}

/** What the compiler needs to know about one character. */
export interface CharacterModel {
  bones: CharacterBone[];
  rig: Rig;
  /** Multiplies authored lengths. */
  scale: number;
  /** Multiplies authored lengths in the frames of the chest and the arms. */
  armScale: number;
  torsoClusters: Record<TorsoRegion, Cluster[]>;
  /** In LIMB_NAMES order. */
  limbClusters: LimbClusters[];
  /** The body without the hands and the wrist half of the forearms, which touch what they hold. */
  dumbbellObstacles: Cluster[];
}

const modelCache = new Map<CharacterId, CharacterModel>();

export function readCharacterFile(characterId: CharacterId): CharacterFile {
  return JSON.parse(readFileSync(`assets/generated/characters/${characterId}.json`, 'utf8'));
}

export function loadCharacterModel(characterId: CharacterId): CharacterModel {
  const model = modelCache.get(characterId) ?? createModel(readCharacterFile(characterId));
  modelCache.set(characterId, model);
  return model;
}

function createModel(file: CharacterFile): CharacterModel {
  const rig = createRig(file.bones);
  const clusters = createClusters(file);
  const selectClusters = (bonePattern: string): Cluster[] => {
    const pattern = new RegExp(`^(${bonePattern})`);
    return clusters.filter(({ boneIndex }) => pattern.test(BONE_NAMES[boneIndex]));
  };
  const selectLimb = (
    side: string,
    end: string,
    segments: string,
    joint: BoneName,
  ): LimbClusters => {
    const distal = selectClusters(`(${end}|${segments}).*${side}$`);
    const jointPosition = rig.bindPositions[getBoneIndex(joint)];
    return {
      end: selectClusters(`(${end}).*${side}$`),
      middle: distal.filter(
        ({ center }) => getDistance(center, jointPosition) < MIDDLE_JOINT_RADIUS,
      ),
      distal,
      others: clusters.filter((cluster) => !distal.includes(cluster)),
    };
  };
  const sides = ['L', 'R'] as const;

  return {
    bones: file.bones,
    rig,
    scale: (rig.leg.upperLength + rig.leg.lowerLength) / REFERENCE_LEG_LENGTH,
    armScale: (rig.arm.upperLength + rig.arm.lowerLength) / REFERENCE_ARM_LENGTH,
    torsoClusters: {
      body: clusters,
      torso: selectClusters('root|spine|clavicle|shoulder|upperleg01'),
      hips: selectClusters('root|spine05|upperleg01'),
      upperTorso: selectClusters('spine0[12]|clavicle|shoulder'),
      head: selectClusters('head'),
    },
    limbClusters: [
      ...sides.map((side) =>
        selectLimb(side, 'wrist|finger', 'upperarm02|lowerarm', `lowerarm01.${side}`),
      ),
      ...sides.map((side) =>
        selectLimb(side, 'foot|toe', 'upperleg02|lowerleg', `lowerleg01.${side}`),
      ),
    ],
    dumbbellObstacles: selectClusters('(?!wrist|finger|lowerarm02)'),
  };
}
