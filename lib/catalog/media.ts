import { COVER_LOADERS } from '@/assets/generated/covers';
import { THUMBNAIL_LOADERS } from '@/assets/generated/thumbnails';
import type { Gender } from '@/lib/domain/profile';

import type { CoverName } from './cover-names';

/** Returns the bundled asset id, or undefined when `animationKey` has no rendered thumbnail. */
export function findThumbnail(animationKey: string, character: Gender): number | undefined {
  return THUMBNAIL_LOADERS[`${animationKey}.${character}`]?.();
}

/** Returns the bundled asset id, or undefined when `cover` has not been rendered. */
export function findCover(cover: CoverName, character: Gender): number | undefined {
  return COVER_LOADERS[`${cover}.${character}`]?.();
}
