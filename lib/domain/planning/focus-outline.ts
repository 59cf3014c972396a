import { type MovementPattern, MUSCLE_GROUPS, type MuscleGroup } from '../exercise';
import type { Goal } from '../profile';
import { createConditioningSlot, type DayOutline, type Slot } from './day-outline';
import { getDayTitle } from './day-title';
import { COMPOUND_PATTERNS } from './exercise-traits';

/** Direct items for one group in one day before the overload rule applies. */
export const FULL_ROUNDS_ITEM_LIMIT = 2;

const CYCLE_DAY_COUNT = 4;

/** Largest first, so that a short day never omits a squat, a hinge or a pull. */
const GROUP_PRIORITY: readonly MuscleGroup[] = [
  'legs',
  'back',
  'chest',
  'shoulders',
  'arms',
  'abs',
];

const PARTNER_GROUPS: Record<MuscleGroup, MuscleGroup> = {
  chest: 'back',
  back: 'chest',
  shoulders: 'arms',
  arms: 'shoulders',
  legs: 'abs',
  abs: 'legs',
};

/** The patterns that a group's first, second, third… direct item of a day accepts. */
const PATTERN_SEQUENCES: Record<MuscleGroup, readonly (readonly MovementPattern[])[]> = {
  legs: [['squat'], ['hinge'], ['lunge'], ['hipExtension'], ['hipAbduction', 'calfRaise']],
  back: [
    ['horizontalPull'],
    ['verticalPull', 'horizontalPull'],
    ['spinalExtension', 'scapularControl'],
  ],
  chest: [['horizontalPush'], ['chestFly'], ['horizontalPush']],
  shoulders: [['verticalPush'], ['shoulderRaise'], ['shoulderRaise', 'scapularControl']],
  arms: [['elbowFlexion'], ['elbowExtension']],
  abs: [['trunkFlexion'], ['trunkStability'], ['trunkRotation']],
};

interface FocusOutlineInput {
  dayIndex: number;
  focusAreas: readonly MuscleGroup[];
  goal: Goal;
  itemCount: number;
}

interface DayPosition {
  /** 0, 1 or 2 within the cycle. */
  cycleDayIndex: number;
  /** Alternates between consecutive days of the same kind. */
  variantIndex: number;
}

/**
 * The groups of a cycle's second day. With a back focus the chest moves to the focus days, where
 * its presses have a pull. When fewer than two groups remain, focus areas move in to fill the day.
 */
function getSecondDayGroups(focusAreas: readonly MuscleGroup[]): MuscleGroup[] {
  const groups = GROUP_PRIORITY.filter(
    (group) => !focusAreas.includes(group) && !(group === 'chest' && focusAreas.includes('back')),
  );
  if (groups.length >= 2) return groups;
  const [group = 'legs'] = groups;
  return GROUP_PRIORITY.filter((other) => other === group || other === PARTNER_GROUPS[group]);
}

function createDirectSlot(group: MuscleGroup, directIndex: number, position: DayPosition): Slot {
  const sequence = PATTERN_SEQUENCES[group];
  // Arms and abs have no main lift, so their sequences start at a different pattern each time.
  const offset = group === 'arms' || group === 'abs' ? position.variantIndex : 0;
  const patterns = sequence[(directIndex + offset) % sequence.length];
  const isKeyLift = directIndex < (group === 'legs' || group === 'arms' ? 2 : 1) && group !== 'abs';
  return {
    muscleGroups: [group],
    involvement: 'primary',
    patterns,
    keyLiftKey: isKeyLift ? `${position.cycleDayIndex}:${group}:${patterns[0]}` : undefined,
  };
}

/** A group's slots in order of importance. Past the limit, secondary and direct work alternate. */
function createGroupSlots(group: MuscleGroup, slotCount: number, position: DayPosition): Slot[] {
  return Array.from({ length: slotCount }, (_, slotIndex): Slot => {
    const extraIndex = slotIndex - FULL_ROUNDS_ITEM_LIMIT;
    if (extraIndex < 0) return createDirectSlot(group, slotIndex, position);
    if (extraIndex % 2 === 0)
      return { muscleGroups: [group], involvement: 'secondary', patterns: [] };
    return createDirectSlot(group, FULL_ROUNDS_ITEM_LIMIT + (extraIndex - 1) / 2, position);
  });
}

function createDirectSlots(group: MuscleGroup, slotCount: number, position: DayPosition): Slot[] {
  return Array.from({ length: slotCount }, (_, index) => createDirectSlot(group, index, position));
}

/** Takes slots from the groups in turn. Legs take two a turn, starting with a squat and a hinge. */
function interleaveSlots(slotLists: readonly Slot[][], slotCount: number): Slot[] {
  const turns = slotLists.flatMap((slots) =>
    slots.map((slot, index) => ({
      slot,
      turnIndex: slot.muscleGroups[0] === 'legs' ? Math.max(0, index - 1) : index,
    })),
  );
  turns.sort((left, right) => left.turnIndex - right.turnIndex);
  return turns.slice(0, slotCount).map(({ slot }) => slot);
}

/** The one item of a focus day that balances it: a pull for its presses, or a press for its pulls. */
function createBalanceSlots(groups: readonly MuscleGroup[], position: DayPosition): Slot[] {
  if (groups.includes('back')) {
    return groups.includes('chest') ? [] : createDirectSlots('chest', 1, position);
  }
  const trainsUpperBody = groups.some((group) => group !== 'legs' && group !== 'abs');
  return trainsUpperBody ? createDirectSlots('back', 1, position) : [];
}

function preferCompound(slot: Slot): Slot {
  if (slot.involvement !== 'secondary') return slot;
  return { ...slot, patterns: COMPOUND_PATTERNS };
}

/** Reverses all but legs and back on odd variants, so that a full day omits no group twice. */
function orderGroups(groups: readonly MuscleGroup[], variantIndex: number): MuscleGroup[] {
  const leadingGroups = groups.filter((group) => group === 'legs' || group === 'back');
  const otherGroups = groups.filter((group) => group !== 'legs' && group !== 'back');
  return [...leadingGroups, ...(variantIndex % 2 === 0 ? otherGroups : otherGroups.reverse())];
}

function createFocusDay(input: FocusOutlineInput, position: DayPosition): DayOutline {
  const { focusAreas, goal, itemCount } = input;
  const secondDayGroups = getSecondDayGroups(focusAreas);
  const groups = GROUP_PRIORITY.filter(
    (group) => focusAreas.includes(group) && !secondDayGroups.includes(group),
  );
  const balanceSlots = createBalanceSlots(groups, position);
  const goalSlots = goal === 'loseWeight' ? [createConditioningSlot(groups)] : [];
  const [firstSlot, ...otherSlots] = interleaveSlots(
    orderGroups(groups, position.variantIndex).map((group) =>
      createGroupSlots(group, itemCount, position),
    ),
    itemCount - balanceSlots.length - goalSlots.length,
  );
  const slots = [firstSlot, ...balanceSlots, ...otherSlots, ...goalSlots];
  return {
    title: getDayTitle(groups, position.variantIndex),
    slots: goal === 'gainStrength' ? slots.map(preferCompound) : slots,
    recoveringGroups: secondDayGroups.filter((group) => focusAreas.includes(group)),
  };
}

function createSecondDay(input: FocusOutlineInput, position: DayPosition): DayOutline {
  const { focusAreas, goal, itemCount } = input;
  const groups = getSecondDayGroups(focusAreas);
  const goalSlots = goal === 'loseWeight' ? [createConditioningSlot(MUSCLE_GROUPS)] : [];
  const slots = interleaveSlots(
    orderGroups(groups, position.variantIndex).map((group) =>
      createDirectSlots(group, itemCount, position),
    ),
    itemCount - goalSlots.length,
  );
  return {
    title: getDayTitle(groups, position.variantIndex),
    slots: [...slots, ...goalSlots],
    recoveringGroups: focusAreas.filter((group) => !groups.includes(group)),
  };
}

/** The first and third days of a cycle train the focus areas; the second trains the rest. */
export function createFocusOutline(input: FocusOutlineInput): DayOutline {
  const cycleIndex = Math.floor((input.dayIndex - 1) / CYCLE_DAY_COUNT);
  const cycleDayIndex = (input.dayIndex - 1) % CYCLE_DAY_COUNT;
  if (cycleDayIndex === 1)
    return createSecondDay(input, { cycleDayIndex, variantIndex: cycleIndex });
  return createFocusDay(input, { cycleDayIndex, variantIndex: 2 * cycleIndex + cycleDayIndex / 2 });
}
