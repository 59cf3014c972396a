import { LIMB_NAMES } from '@/lib/coach/pose/channels';
import { getBoneIndex } from '@/lib/coach/pose/rig';
import { getLimb } from '@/lib/coach/pose/solve-body';
import type { Vector } from '@/lib/coach/pose/vector';

import type { Compilation } from './compile-motion';
import { getContactTransform } from './frame-channels';
import { toDegrees } from './geometry';
import { findLowestLimbPoint, findLowestPoint } from './measurements';
import { TORSO_REGIONS } from './schema';

/** Where each keyframe ended up, in the units of the motion format, for an author to copy from. */
export function describeKeyframes({ motion, stage, poses }: Compilation): string[] {
  const formatLength = (meters: number): string => (meters / stage.scale).toFixed(2);
  const formatPoint = ({ x, y, z }: Vector): string =>
    `[${[x, y, z].map(formatLength).join(', ')}]`;

  return motion.keyframes.flatMap(({ time }, index) => {
    const { spec, frame } = poses[index];
    stage.applyFrame(frame);
    const { axial } = stage.body;
    const heights = TORSO_REGIONS.slice(2).map(
      (region) =>
        `${region} ${formatLength(findLowestPoint(stage, stage.torsoClusters[region]).value)}`,
    );
    const limbLines = LIMB_NAMES.map((name, limbIndex) => {
      const { upper, lower, flexion } = getLimb(stage.body, limbIndex);
      const [middleHeight, endHeight] = (['middle', 'end'] as const).map((part) =>
        formatLength(findLowestLimbPoint(stage, limbIndex, part).value),
      );
      const end = getContactTransform(stage, limbIndex).position;
      return `  ${name}: flexion ${Math.round(toDegrees(flexion))}, root ${formatPoint(upper.position)}, middle ${formatPoint(lower.position)} clears ${middleHeight}, end ${formatPoint(end)} clears ${endHeight}`;
    });
    return [
      `time ${time}: ${spec.anchor} position [${spec.position.map((value) => value.toFixed(2)).join(', ')}], pelvis [${spec.pelvis.map(Math.round).join(', ')}] at ${formatPoint(axial[0].position)}, neck at ${formatPoint(axial[getBoneIndex('neck01')].position)}, clearance: ${heights.join(', ')}`,
      ...limbLines,
    ];
  });
}
