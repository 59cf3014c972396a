import type { MuscleGroup } from '../exercise';

const GROUP_NAMES: Record<MuscleGroup, string> = {
  shoulders: 'Shoulders',
  arms: 'Arms',
  chest: 'Chest',
  back: 'Back',
  abs: 'Abs',
  legs: 'Legs',
};

const SINGLE_GROUP_TITLES: Record<MuscleGroup, readonly [string, string]> = {
  shoulders: ['Shoulder Strength', 'Shoulder Builder'],
  arms: ['Arm Strength', 'Arm Builder'],
  chest: ['Chest Strength', 'Chest Builder'],
  back: ['Back Strength', 'Back & Posture'],
  abs: ['Core Strength', 'Ab Builder'],
  legs: ['Leg Strength', 'Legs & Glutes'],
};

/** `variantIndex` tells apart two days of one cycle that train the same single group. */
export function getDayTitle(groups: readonly MuscleGroup[], variantIndex: number): string {
  if (groups.length === 1) return SINGLE_GROUP_TITLES[groups[0]][variantIndex % 2];
  if (groups.length === 2) return groups.map((group) => GROUP_NAMES[group]).join(' & ');
  if (groups.includes('legs')) return 'Full Body';
  return groups.includes('abs') ? 'Upper Body & Abs' : 'Upper Body';
}
