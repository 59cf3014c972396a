// Written by `npm run coach:compile`.
import type { CompiledMotionFile } from '@/lib/coach/compiled-motion';

export const MOTION_LOADERS: Record<string, () => CompiledMotionFile> = {
};
