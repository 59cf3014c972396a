import {
  BufferAttribute,
  BufferGeometry,
  GLSL3,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  RawShaderMaterial,
} from 'three';

import {
  BONE_NAMES,
  METERS_PER_POSITION_UNIT,
  VERTEX_OFFSETS,
  VERTEX_STRIDE_BYTES,
  type CharacterMesh,
} from '../character';
import { MUSCLE_LEVEL_COUNT } from './muscle-levels';
import { SURFACE_FRAGMENT_SHADER, SURFACE_VERTEX_OUTPUTS } from './surface-shader';

// Bones are uniforms because three's SkinnedMesh uploads a float texture on every frame.
const BODY_VERTEX_SHADER = /* glsl */ `
  uniform mat4 modelViewMatrix;
  uniform mat4 projectionMatrix;
  uniform vec4 boneTransforms[${BONE_NAMES.length * 2}];
  uniform vec4 muscleLevels[${MUSCLE_LEVEL_COUNT / 4}];

  in vec3 position;
  in vec4 normalAndCalvesMask;
  in vec4 colorAndGloss;
  in vec4 boneIndices;
  in vec4 boneWeights;
  in vec4 masks0;
  in vec4 masks1;
  in vec4 masks2;
  in vec2 extraMasks;
  ${SURFACE_VERTEX_OUTPUTS}

  // Linear blending collapses bent joints and dual quaternions inflate them; the mix does neither.
  const float DUAL_QUATERNION_WEIGHT = 0.55;
  // Meters on each side of the midline over which a one-sided tint fades.
  const float MIDLINE_BLEND = 0.02;

  vec3 rotateVector(vec4 rotation, vec3 vector) {
    return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
  }

  float sumMasks(vec4 levels0, vec4 levels1, vec4 levels2, vec4 levels3) {
    return dot(masks0, levels0) + dot(masks1, levels1) + dot(masks2, levels2)
      + dot(vec3(normalAndCalvesMask.w, extraMasks), levels3.xyz);
  }

  void main() {
    vec3 bindPosition = position * ${METERS_PER_POSITION_UNIT};
    vec4 firstRotation = boneTransforms[int(boneIndices.x) * 2];
    vec3 linearPosition = vec3(0.0);
    vec4 real = vec4(0.0);
    vec4 dual = vec4(0.0);
    for (int influence = 0; influence < 4; influence++) {
      int offset = int(boneIndices[influence]) * 2;
      vec4 rotation = boneTransforms[offset];
      vec3 translation = boneTransforms[offset + 1].xyz;
      float weight = boneWeights[influence];
      linearPosition += weight * (rotateVector(rotation, bindPosition) + translation);

      float signedWeight = dot(rotation, firstRotation) < 0.0 ? -weight : weight;
      real += signedWeight * rotation;
      dual += 0.5 * signedWeight * vec4(
        rotation.w * translation + cross(translation, rotation.xyz),
        -dot(translation, rotation.xyz));
    }
    dual /= length(real);
    real = normalize(real);
    vec3 dualPosition = rotateVector(real, bindPosition)
      + 2.0 * (real.w * dual.xyz - dual.w * real.xyz + cross(real.xyz, dual.xyz));

    vec3 posed = mix(linearPosition, dualPosition, DUAL_QUATERNION_WEIGHT);
    // Slight floor penetration then reads as soft contact.
    posed.y = max(posed.y, 0.001);

    vec4 viewPosition = modelViewMatrix * vec4(posed, 1.0);
    vViewPosition = viewPosition.xyz;
    vViewNormal = mat3(modelViewMatrix) * rotateVector(real, normalAndCalvesMask.xyz);
    vColorAndGloss = colorAndGloss;
    float leftTint = sumMasks(muscleLevels[0], muscleLevels[1], muscleLevels[2], muscleLevels[3]);
    float rightTint = sumMasks(muscleLevels[4], muscleLevels[5], muscleLevels[6], muscleLevels[7]);
    vTint = mix(rightTint, leftTint, smoothstep(-MIDLINE_BLEND, MIDLINE_BLEND, bindPosition.x));
    vHeight = posed.y;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

/** The material reads both arrays on every draw, so callers update them in place. */
export function createBodyMaterial(
  boneTransforms: Float32Array,
  muscleLevels: Float32Array,
): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: BODY_VERTEX_SHADER,
    fragmentShader: SURFACE_FRAGMENT_SHADER,
    uniforms: { boneTransforms: { value: boneTransforms }, muscleLevels: { value: muscleLevels } },
  });
}

export function createBodyGeometry({ vertexBytes, indices }: CharacterMesh): BufferGeometry {
  // three derives an attribute's GL type from its array, so each component type needs its own view.
  const shorts = new InterleavedBuffer(new Int16Array(vertexBytes.buffer), VERTEX_STRIDE_BYTES / 2);
  const signedBytes = new InterleavedBuffer(new Int8Array(vertexBytes.buffer), VERTEX_STRIDE_BYTES);
  const bytes = new InterleavedBuffer(vertexBytes, VERTEX_STRIDE_BYTES);

  const attributes = {
    position: new InterleavedBufferAttribute(shorts, 3, VERTEX_OFFSETS.position / 2),
    normalAndCalvesMask: new InterleavedBufferAttribute(
      signedBytes,
      4,
      VERTEX_OFFSETS.normal,
      true,
    ),
    colorAndGloss: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.color, true),
    boneIndices: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.boneIndices),
    boneWeights: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.boneWeights, true),
    masks0: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.masks, true),
    masks1: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.masks + 4, true),
    masks2: new InterleavedBufferAttribute(bytes, 4, VERTEX_OFFSETS.masks + 8, true),
    extraMasks: new InterleavedBufferAttribute(bytes, 2, VERTEX_OFFSETS.extraMasks, true),
  };

  const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  for (const [name, attribute] of Object.entries(attributes)) {
    geometry.setAttribute(name, attribute);
  }
  return geometry;
}
