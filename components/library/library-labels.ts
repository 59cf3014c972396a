import type { Exercise } from '@/lib/domain/exercise';

export const CATEGORY_LABELS: Record<Exercise['category'], string> = {
  strength: 'Strength',
  warmUp: 'Warm-up',
  stretch: 'Stretch',
};
