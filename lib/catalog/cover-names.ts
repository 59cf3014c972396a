import { MUSCLE_GROUPS } from '@/lib/domain/exercise';

/** `portrait` is cropped at the thighs; every other cover shows the whole body. */
export const COVER_NAMES = [
  'portrait',
  'standing',
  'fullBody',
  'rest',
  'celebrate',
  ...MUSCLE_GROUPS,
] as const;

export type CoverName = (typeof COVER_NAMES)[number];
