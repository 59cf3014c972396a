import {
  BoxGeometry,
  BufferGeometry,
  CustomBlending,
  DoubleSide,
  Float32BufferAttribute,
  FrontSide,
  GLSL3,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  PlaneGeometry,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { SHADOW_CAPSULE_COUNT } from '../pose/pose';
import { WALL_THICKNESS } from './stage-layout';

/**
 * Stage layers output premultiplied alpha and skip the depth buffer: they are drawn in order
 * before the body, so coplanar layers cannot z-fight in Android's 16-bit depth buffer.
 */
function createLayer(geometry: BufferGeometry, parameters: ShaderMaterialParameters): Mesh {
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneMinusSrcAlphaFactor,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
    ...parameters,
  });
  return new Mesh(geometry, material);
}

/** A radial glow that reaches zero alpha at the edges, so the view blends into any surface. */
export function createGlow(): Mesh {
  return createLayer(new PlaneGeometry(2, 2), {
    vertexShader: /* glsl */ `
      in vec3 position;
      out vec2 vPosition;

      void main() {
        vPosition = position.xy;
        gl_Position = vec4(position.xy, 0.0, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      precision highp float;
      in vec2 vPosition;
      out vec4 fragmentColor;

      const vec3 GLOW_COLOR = vec3(0.19, 0.31, 0.55);

      void main() {
        float falloff = max(1.0 - dot(vPosition, vPosition), 0.0);
        // Interleaved gradient noise hides the 8-bit steps of the gradient.
        float noise = fract(52.98 * fract(dot(gl_FragCoord.xy, vec2(0.0671, 0.0058))));
        float alpha = 0.5 * falloff * falloff + (noise - 0.5) * min(falloff * 0.1, 0.014);
        fragmentColor = vec4(GLOW_COLOR, 1.0) * max(alpha, 0.0);
      }
    `,
  });
}

/** `size` holds the half width, half length and corner radius, and is read on every draw. */
export function createMat(size: Float32Array): Mesh {
  return createLayer(new PlaneGeometry(2, 2), {
    uniforms: { size: { value: size } },
    vertexShader: /* glsl */ `
      uniform mat4 modelViewMatrix;
      uniform mat4 projectionMatrix;
      uniform vec3 size;
      in vec3 position;
      out vec2 vPosition;

      void main() {
        // The margin leaves room for the antialiased edge at a grazing angle.
        vPosition = position.xy * (size.xy + 0.05);
        gl_Position = projectionMatrix * modelViewMatrix * vec4(vPosition.x, 0.0, vPosition.y, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      precision highp float;
      uniform vec3 size;
      in vec2 vPosition;
      out vec4 fragmentColor;

      const vec3 MAT_COLOR = vec3(0.15, 0.23, 0.42);
      const vec3 EDGE_COLOR = vec3(0.18, 0.66, 0.69);
      const float EDGE_WIDTH = 0.01;

      void main() {
        vec2 corner = abs(vPosition) - size.xy + size.z;
        float edgeDistance = length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - size.z;
        float pixelSize = fwidth(edgeDistance);
        float edge = clamp((edgeDistance + EDGE_WIDTH) / pixelSize + 0.8, 0.0, 1.0);
        float coverage = clamp(0.5 - edgeDistance / pixelSize, 0.0, 1.0);
        fragmentColor = vec4(mix(MAT_COLOR, EDGE_COLOR, edge), 1.0) * coverage;
      }
    `,
  });
}

/** A translucent slab of width and height 1 behind the plane z = 0, which never hides the coach. */
export function createWall(): Mesh {
  const geometry = new BoxGeometry(1, 1, WALL_THICKNESS);
  return createLayer(geometry.translate(0, 0.5, -WALL_THICKNESS / 2), {
    side: FrontSide,
    vertexShader: /* glsl */ `
      uniform mat4 modelViewMatrix;
      uniform mat4 projectionMatrix;
      in vec3 position;
      in vec3 normal;
      out vec4 vColor;

      const vec3 FACE_COLOR = vec3(0.24, 0.33, 0.54);
      const vec3 SIDE_COLOR = vec3(0.42, 0.5, 0.68);

      void main() {
        float alpha = normal.z < 0.0 ? 0.35 : 0.85;
        vColor = vec4(mix(SIDE_COLOR, FACE_COLOR, abs(normal.z)), 1.0) * alpha;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      precision highp float;
      in vec4 vColor;
      out vec4 fragmentColor;

      void main() {
        fragmentColor = vColor;
      }
    `,
  });
}

/** One soft floor quad per capsule. `capsules` has the layout of `Pose.shadowCapsules`. */
export function createContactShadows(capsules: Float32Array): Mesh {
  const capsuleIndices = Array.from({ length: SHADOW_CAPSULE_COUNT }, (_, index) => index);
  // A vertex is (capsule end: 0 or 1, side: -1 or 1, capsule index).
  const vertices = capsuleIndices.flatMap((i) => [0, -1, i, 1, -1, i, 1, 1, i, 0, 1, i]);
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(vertices, 3))
    .setIndex(capsuleIndices.flatMap((i) => [0, 1, 2, 0, 2, 3].map((corner) => i * 4 + corner)));

  const spreadFunction = /* glsl */ `
    float calculateSpread(float radius, float height) {
      return 1.6 * radius + 0.45 * height;
    }
  `;
  return createLayer(geometry, {
    uniforms: { capsules: { value: capsules } },
    vertexShader: /* glsl */ `
      uniform mat4 modelViewMatrix;
      uniform mat4 projectionMatrix;
      uniform vec4 capsules[${SHADOW_CAPSULE_COUNT * 2}];
      in vec3 position;
      out vec2 vOffset;
      out vec4 vCapsule;
      ${spreadFunction}

      void main() {
        vec4 start = capsules[int(position.z) * 2];
        vec3 end = capsules[int(position.z) * 2 + 1].xyz;
        float radius = start.w;
        vec2 heights = max(vec2(start.y, end.y) - radius, 0.0);
        // The offset gives a vertical capsule a direction.
        vec2 span = end.xz - start.xz + 0.0001;
        vec2 along = normalize(span);
        float spread = calculateSpread(radius, max(heights.x, heights.y)) * sign(radius);

        vOffset = vec2(mix(-spread, length(span) + spread, position.x), position.y * spread);
        vCapsule = vec4(heights, length(span), radius);
        vec2 point = start.xz + along * vOffset.x + vec2(-along.y, along.x) * vOffset.y;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(point.x, 0.0, point.y, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      precision highp float;
      in vec2 vOffset;
      in vec4 vCapsule;
      out vec4 fragmentColor;
      ${spreadFunction}

      const vec3 SHADOW_COLOR = vec3(0.01, 0.02, 0.06);

      void main() {
        float spanLength = vCapsule.z;
        float radius = vCapsule.w;
        float nearest = clamp(vOffset.x, 0.0, spanLength);
        // Easing over a minimum length keeps a near-vertical capsule from casting a hard edge.
        float blend = smoothstep(-0.15, spanLength + 0.15, vOffset.x);
        float height = mix(vCapsule.x, vCapsule.y, blend);
        float axisDistance = length(vec2(vOffset.x - nearest, vOffset.y));
        float falloff = 1.0 - smoothstep(0.0, calculateSpread(radius, height), axisDistance);
        float alpha = min(0.7, 1.1 * radius / (radius + 1.6 * height)) * falloff;
        fragmentColor = vec4(SHADOW_COLOR, 1.0) * alpha;
      }
    `,
  });
}
