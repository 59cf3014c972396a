import type { MovementPattern, MuscleGroup } from '../exercise';
import type { Slot } from './day-outline';

/** Direct items for one focus area in one day before the overload rule applies. */
export const FULL_ROUNDS_ITEM_LIMIT = 2;

/** The patterns that a group's first, second, third… direct item of a day accepts. */
type PatternSequence = readonly (readonly MovementPattern[])[];

const PATTERN_SEQUENCES: Record<MuscleGroup, PatternSequence> = {
  legs: [['squat'], ['hinge'], ['lunge'], ['hipExtension'], ['hipAbduction', 'calfRaise']],
  back: [
    ['horizontalPull'],
    ['verticalPull', 'spinalExtension'],
    ['horizontalPull'],
    ['scapularControl'],
  ],
  chest: [['horizontalPush'], ['chestFly'], ['horizontalPush']],
  shoulders: [['verticalPush'], ['shoulderRaise'], ['shoulderRaise', 'scapularControl']],
  arms: [['elbowFlexion'], ['elbowExtension']],
  abs: [['trunkFlexion'], ['trunkStability'], ['trunkRotation']],
};

/** Upper-body work without presses and pulls, which would involve the neighbouring groups. */
const ISOLATION_PATTERNS: Partial<Record<MuscleGroup, readonly MovementPattern[]>> = {
  back: ['spinalExtension', 'scapularControl'],
  chest: ['chestFly'],
  shoulders: ['shoulderRaise'],
};

/** How many of a group's leading direct items recur in every cycle. */
const KEY_LIFT_COUNTS: Record<MuscleGroup, number> = {
  legs: 2,
  back: 1,
  chest: 1,
  shoulders: 1,
  arms: 1,
  abs: 0,
};

export interface DayPosition {
  /** 0, 1 or 2 within the cycle. */
  cycleDayIndex: number;
  /** Counts the earlier days of the same kind (focus day or second day). */
  variantIndex: number;
}

/** Returns a group's slot at `slotIndex`; lower indexes are more important. */
type SlotFactory = (group: MuscleGroup, slotIndex: number, position: DayPosition) => Slot;

export const createDirectSlot: SlotFactory = (group, slotIndex, position) => {
  const sequence = PATTERN_SEQUENCES[group];
  // Arms and abs have no main pattern, so their sequences start at a different one each time.
  const offset = group === 'arms' || group === 'abs' ? position.variantIndex : 0;
  const patterns = sequence[(slotIndex + offset) % sequence.length];
  // Arm exercises are accessories on the second day, where arms are not the focus.
  const isAccessory = group === 'arms' && position.cycleDayIndex === 1;
  const isKeyLift = !isAccessory && slotIndex < KEY_LIFT_COUNTS[group];
  return {
    muscleGroups: [group],
    involvement: 'primary',
    patterns,
    keyLiftKey: isKeyLift ? `${position.cycleDayIndex}:${group}:${patterns[0]}` : undefined,
  };
};

export const createIsolationSlot: SlotFactory = (group, slotIndex, position) => {
  const patterns = ISOLATION_PATTERNS[group];
  if (!patterns) return createDirectSlot(group, slotIndex, position);
  return { muscleGroups: [group], involvement: 'primary', patterns };
};

/** Past FULL_ROUNDS_ITEM_LIMIT, secondary and direct work alternate. */
export const createFocusSlot: SlotFactory = (group, slotIndex, position) => {
  const extraIndex = slotIndex - FULL_ROUNDS_ITEM_LIMIT;
  if (extraIndex < 0) return createDirectSlot(group, slotIndex, position);
  if (extraIndex % 2 === 0)
    return { muscleGroups: [group], involvement: 'secondary', patterns: [] };
  return createDirectSlot(group, FULL_ROUNDS_ITEM_LIMIT + (extraIndex - 1) / 2, position);
};

/** Reverses all but legs and back on odd variants, so that a full day omits no group twice. */
function orderGroups(groups: readonly MuscleGroup[], variantIndex: number): MuscleGroup[] {
  const leadingGroups: MuscleGroup[] = groups.filter(
    (group) => group === 'legs' || group === 'back',
  );
  const otherGroups = groups.filter((group) => !leadingGroups.includes(group));
  return [...leadingGroups, ...(variantIndex % 2 === 0 ? otherGroups : otherGroups.reverse())];
}

/** Gives each group one slot a turn, direct work first. Legs start with a squat and a hinge. */
export function distributeSlots(
  groups: readonly MuscleGroup[],
  slotCount: number,
  position: DayPosition,
  createSlot: SlotFactory,
): Slot[] {
  const orderedGroups = orderGroups(groups, position.variantIndex);
  const slots = groups.includes('legs') ? [createSlot('legs', 0, position)] : [];
  for (let turnIndex = 0; turnIndex < slotCount; turnIndex += 1) {
    const turnSlots = orderedGroups.map((group) =>
      createSlot(group, group === 'legs' ? turnIndex + 1 : turnIndex, position),
    );
    slots.push(
      ...turnSlots.filter((slot) => slot.involvement === 'primary'),
      ...turnSlots.filter((slot) => slot.involvement !== 'primary'),
    );
  }
  return slots.slice(0, slotCount);
}
