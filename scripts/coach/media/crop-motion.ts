import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import { calculateStageLayout } from '@/lib/coach/scene/stage-layout';

/** Frames a standing body from `cropHeight` meters up, so that its legs run off the bottom edge. */
export function cropMotion(motion: CompiledMotion, cropHeight: number): CompiledMotion {
  const { subjectPoints } = calculateStageLayout(motion);
  const upperPoints = subjectPoints.filter(([, y]) => y > cropHeight);
  return { ...motion, framingPoints: [...upperPoints.flat(), 0, cropHeight, 0] };
}
