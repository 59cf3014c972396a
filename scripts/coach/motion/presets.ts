import presetsJson from '@/data/pose-presets.json';

import { presetsSchema, type Motion, type PoseChange, type Presets } from './schema';

export const PRESETS = presetsSchema.parse(presetsJson);

type Stance = Presets['stances'][string];

export function getPreset<Preset>(presets: Record<string, Preset>, name: string): Preset {
  if (!Object.hasOwn(presets, name)) {
    throw new Error(`unknown name "${name}"; expected one of ${Object.keys(presets).join(', ')}`);
  }
  return presets[name];
}

/** The stances that `name` extends, outermost first, ending with its own. */
export function getStanceChain(name: string): Stance[] {
  const stance = getPreset(PRESETS.stances, name);
  return stance.stance ? [...getStanceChain(stance.stance), stance] : [stance];
}

/** Every stance and preset that `motion` depends on, in order of use. */
export function collectUsedPresets(motion: Motion): unknown[] {
  const stanceNames = [motion.stance, ...motion.keyframes.flatMap(({ stance }) => stance ?? [])];
  const stances = stanceNames.flatMap(getStanceChain);
  const changes: PoseChange[] = [...stances, ...motion.keyframes];
  const partPresets = changes.flatMap((change) => [
    ...[change.arms, change.leftArm, change.rightArm].map(
      (arm) => arm?.preset && PRESETS.armPresets[arm.preset],
    ),
    ...[change.legs, change.leftLeg, change.rightLeg].map(
      (leg) => leg?.preset && PRESETS.legPresets[leg.preset],
    ),
    change.dumbbell?.preset && PRESETS.dumbbellPresets[change.dumbbell.preset],
  ]);
  return [...stances, ...partPresets, PRESETS.dumbbellPresets[motion.dumbbellMode]].filter(Boolean);
}
