import { Vector3 } from 'three';

import { EYEBALL_RADIUS } from './eyes';
import { getLeftPosition, smoothstep } from './fields';
import type { Landmarks } from './figure';
import { readTarget, type MakeHumanSource } from './makehuman';
import { parseColor } from './materials';
import type { Mesh } from './mesh';
import type { Style } from './styles';

const LASH_COLOR = parseColor('#2A1A16');
const BLUSH_COLOR = parseColor('#DD7468');
const LIP_TARGETS = ['mouth/mouth-lowerlip-volume-inflate', 'mouth/mouth-upperlip-volume-inflate'];

/** `body` must have the source's vertex order: the lips are where the lip targets displace it. */
export function paintSkin(body: Mesh, source: MakeHumanSource, style: Style): void {
  for (const vertex of body.vertices) vertex.color = parseColor(style.skin.color);
  const lipColor = parseColor(style.skin.lipColor);
  for (const targetName of LIP_TARGETS) {
    const distances = readTarget(source, targetName).map((displacement) => displacement.length());
    const maxDistance = Math.max(...distances);
    body.vertices.forEach(({ color }, index) =>
      color.lerp(lipColor, smoothstep(0.3, 0.6, distances[index] / maxDistance)),
    );
  }
}

/** Adds blush and lash lines, which are finer than the source mesh and need the subdivided one. */
export function paintFace(body: Mesh, { eye }: Landmarks, style: Style): void {
  const { blushOpacity, lashWidth } = style.skin;
  const cheek = eye.clone().add(new Vector3(0.016, -0.034, 0.008));
  for (const vertex of body.vertices) {
    const position = getLeftPosition(vertex);
    vertex.color.lerp(
      BLUSH_COLOR,
      blushOpacity * smoothstep(0.03, 0.005, position.distanceTo(cheek)),
    );

    const eyeballClearance = position.distanceTo(eye) - EYEBALL_RADIUS;
    const lashOpacity = 0.15 + 0.8 * smoothstep(-0.003, 0.001, position.y - eye.y);
    vertex.color.lerp(
      LASH_COLOR,
      lashOpacity * smoothstep(lashWidth + 0.001, lashWidth - 0.001, eyeballClearance),
    );
  }
}
