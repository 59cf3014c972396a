import { MUSCLE_GROUPS, type MuscleGroup } from '../exercise';
import type { Goal } from '../profile';
import { createConditioningSlot, type DayOutline, type Slot } from './day-outline';
import { getDayTitle } from './day-title';
import { COMPOUND_PATTERNS } from './exercise-traits';

import {
  createDirectSlot,
  createFocusSlot,
  createIsolationSlot,
  type DayPosition,
  distributeSlots,
} from './group-slots';

const CYCLE_DAY_COUNT = 4;
/** From this size, a cycle can hold one more unfocused item and still meet the 50% rule. */
const MIN_ITEM_COUNT_FOR_CORE = 7;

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

interface FocusOutlineInput {
  dayIndex: number;
  focusAreas: readonly MuscleGroup[];
  goal: Goal;
  itemCount: number;
}

function includesUpperBody(groups: readonly MuscleGroup[]): boolean {
  return groups.some((group) => group !== 'legs' && group !== 'abs');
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

/** The group that balances a focus day: a pull for its presses, or a press for its pulls. */
function getBalancingGroups(groups: readonly MuscleGroup[]): MuscleGroup[] {
  if (groups.includes('back')) return groups.includes('chest') ? [] : ['chest'];
  return includesUpperBody(groups) ? ['back'] : [];
}

/** A day for a single group ends with core work whenever the 50% rule leaves room for it. */
function hasCoreSlot(
  groups: readonly MuscleGroup[],
  itemCount: number,
  position: DayPosition,
): boolean {
  if (groups.length > 1 || groups[0] === 'abs') return false;
  return position.cycleDayIndex === 2 && itemCount >= MIN_ITEM_COUNT_FOR_CORE;
}

/** Lets an accessory slot take a multi-joint lift, such as a close-grip press for the arms. */
function allowCompoundLifts(slot: Slot): Slot {
  if (slot.keyLiftKey || slot.involvement !== 'primary') return slot;
  return { ...slot, patterns: [...slot.patterns, ...COMPOUND_PATTERNS] };
}

function createFocusDay(input: FocusOutlineInput, position: DayPosition): DayOutline {
  const { focusAreas, goal, itemCount } = input;
  const secondDayGroups = getSecondDayGroups(focusAreas);
  const groups = GROUP_PRIORITY.filter(
    (group) => focusAreas.includes(group) && !secondDayGroups.includes(group),
  );
  const supportSlots = getBalancingGroups(groups).map((group) =>
    createDirectSlot(group, 0, position),
  );
  if (hasCoreSlot(groups, itemCount, position))
    supportSlots.push(createDirectSlot('abs', 0, position));
  if (goal === 'loseWeight') supportSlots.push(createConditioningSlot(groups));
  const focusSlotCount = itemCount - supportSlots.length;
  const [firstSlot, ...otherSlots] = distributeSlots(
    groups,
    focusSlotCount,
    position,
    createFocusSlot,
  );
  // The balancing lift comes second, so that presses and pulls alternate.
  const slots = [firstSlot, ...supportSlots, ...otherSlots];
  return {
    title: getDayTitle(groups, position.variantIndex),
    slots: goal === 'gainStrength' ? slots.map(allowCompoundLifts) : slots,
    recoveringGroups: secondDayGroups.filter(
      (group) => group === 'legs' || focusAreas.includes(group),
    ),
  };
}

function createSecondDay(input: FocusOutlineInput, position: DayPosition): DayOutline {
  const { focusAreas, goal, itemCount } = input;
  const groups = getSecondDayGroups(focusAreas);
  const recoveringGroups = focusAreas.filter((group) => !groups.includes(group));
  // Between two days of presses and pulls, the legs take the multi-joint work when they can.
  const sparesUpperBody = groups.includes('legs') && includesUpperBody(recoveringGroups);
  const createSlot = sparesUpperBody ? createIsolationSlot : createDirectSlot;
  const goalSlots = goal === 'loseWeight' ? [createConditioningSlot(MUSCLE_GROUPS)] : [];
  return {
    title: getDayTitle(groups, position.variantIndex),
    slots: [
      ...distributeSlots(groups, itemCount - goalSlots.length, position, createSlot),
      ...goalSlots,
    ],
    recoveringGroups,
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
