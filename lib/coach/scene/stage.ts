import { Group, MathUtils, Mesh, type BufferGeometry } from 'three';

import type { CharacterMesh } from '../character';
import type { CompiledMotion } from '../compiled-motion';
import { createPose, MAX_DUMBBELL_COUNT, TRANSFORM_STRIDE, type Pose } from '../pose/pose';
import { createBodyGeometry, createBodyMaterial } from './body-mesh';
import { calculateMuscleLevels, MUSCLE_LEVEL_COUNT } from './muscle-levels';
import { createChairGeometry, createDumbbellGeometry, createPropMaterial } from './prop-meshes';
import type { StageLayout } from './stage-layout';
import { createContactShadows, createGlow, createMat, createWall } from './stage-meshes';

export interface StageLayers {
  hasGlow: boolean;
  /** The mat and the contact shadows. */
  hasFloor: boolean;
}

/** Every object of the scene. All are created once, so changing the motion allocates no GL object. */
export interface Stage {
  root: Group;
  setCharacter(mesh: CharacterMesh): void;
  setMotion(motion: CompiledMotion, layout: StageLayout): void;
  setPose(pose: Pose): void;
}

export function createStage({ hasGlow, hasFloor }: StageLayers): Stage {
  const { boneTransforms, shadowCapsules } = createPose();
  const muscleLevels = new Float32Array(MUSCLE_LEVEL_COUNT);
  const matSize = new Float32Array(3);
  const bodyGeometries = new Map<CharacterMesh, BufferGeometry>();

  const propMaterial = createPropMaterial();
  const dumbbellGeometry = createDumbbellGeometry();
  const glow = createGlow();
  const mat = createMat(matSize);
  const shadows = createContactShadows(shadowCapsules);
  const wall = createWall();
  const chair = new Mesh(createChairGeometry(), propMaterial);
  const body = new Mesh(undefined, createBodyMaterial(boneTransforms, muscleLevels));
  const dumbbells = Array.from(
    { length: MAX_DUMBBELL_COUNT },
    () => new Mesh(dumbbellGeometry, propMaterial),
  );
  glow.visible = hasGlow;
  mat.visible = hasFloor;
  shadows.visible = hasFloor;

  // The renderer does not sort, so this is the draw order.
  const root = new Group().add(glow, mat, shadows, wall, chair, body, ...dumbbells);
  // Vertex shaders position most meshes, so three's bounding spheres would be wrong.
  root.traverse((object) => (object.frustumCulled = false));

  return {
    root,

    setCharacter(mesh) {
      body.geometry = bodyGeometries.get(mesh) ?? createBodyGeometry(mesh);
      bodyGeometries.set(mesh, body.geometry);
    },

    setMotion(motion, layout) {
      const { supportObject } = motion;
      muscleLevels.set(calculateMuscleLevels(motion));
      matSize.set([layout.mat.halfWidth, layout.mat.halfLength, layout.mat.cornerRadius]);
      mat.position.set(layout.mat.centerX, 0, layout.mat.centerZ);

      chair.visible = supportObject?.type === 'chair';
      wall.visible = supportObject?.type === 'wall';
      if (!supportObject) return;

      const { type, x, z, yawDegrees, scale } = supportObject;
      const support = type === 'chair' ? chair : wall;
      support.position.set(x, 0, z);
      support.rotation.y = MathUtils.degToRad(yawDegrees);
      chair.scale.setScalar(scale);
      wall.scale.set(layout.wallSize.width, layout.wallSize.height, scale);
    },

    setPose(pose) {
      boneTransforms.set(pose.boneTransforms);
      shadowCapsules.set(pose.shadowCapsules);
      dumbbells.forEach((dumbbell, index) => {
        dumbbell.visible = index < pose.dumbbellCount;
        dumbbell.quaternion.fromArray(pose.dumbbellTransforms, index * TRANSFORM_STRIDE);
        dumbbell.position.fromArray(pose.dumbbellTransforms, index * TRANSFORM_STRIDE + 4);
      });
    },
  };
}
