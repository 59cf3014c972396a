import type { IconName } from '@/components/ui/icon';
import type { Level, StrainTag } from '@/lib/domain/exercise';
import { GENDERS, type Goal } from '@/lib/domain/profile';
import { GENDER_LABELS } from '@/constants/labels';

interface OptionDetails {
  icon: IconName;
  description: string;
}

export const GOAL_DETAILS: Record<Goal, OptionDetails> = {
  loseWeight: { icon: 'fire', description: 'Faster circuits that burn more' },
  buildMuscle: { icon: 'arm-flex', description: 'Steady sets for size and shape' },
  gainStrength: { icon: 'weight-lifter', description: 'Big lifts, heavier, fewer reps' },
};

export const LEVEL_DETAILS: Record<Level, OptionDetails> = {
  beginner: { icon: 'signal-cellular-1', description: 'New, or back after a break' },
  intermediate: { icon: 'signal-cellular-2', description: 'I train most weeks' },
  advanced: { icon: 'signal-cellular-3', description: 'I have lifted for a year or more' },
};

export const LIMITATION_DETAILS: Record<StrainTag, OptionDetails> = {
  jumping: { icon: 'shoe-sneaker', description: 'Quiet and low impact' },
  kneeLoad: { icon: 'seat-legroom-normal', description: 'No deep knee bends' },
  wristLoad: { icon: 'hand-back-right', description: 'No leaning on hands' },
  overhead: { icon: 'human-handsup', description: 'No lifts above the head' },
};

export const UNITS_OPTIONS = [
  { value: 'metric', label: 'kg, cm' },
  { value: 'imperial', label: 'lb, ft' },
] as const;

export const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));
