import type { Exercise } from '../exercise';
import type { DayOutline, Slot } from './day-outline';
import {
  type ExerciseUsage,
  type Preferences,
  scoreHistory,
  scoreKeyLift,
  scorePreference,
  scoreSlotMatch,
  scoreVariety,
} from './exercise-score';
import {
  findHighestScoring,
  getPrimaryGroup,
  isConditioning,
  isPress,
  isPull,
  PULL_PATTERNS,
} from './exercise-traits';

/** Returns one exercise per slot, or fewer when `pool` is exhausted. Call it in day order. */
type ExerciseSelector = (outline: DayOutline, dayIndex: number) => Exercise[];

/** Pulls go first because a press needs one; key lifts next, before an accessory can take them. */
function getSelectionRank(slot: Slot): number {
  if (!slot.keyLiftKey) return 2;
  return PULL_PATTERNS.includes(slot.patterns[0]) ? 0 : 1;
}

function fitsSlot(exercise: Exercise, slot: Slot): boolean {
  return (
    exercise.muscleGroups.some((group) => slot.muscleGroups.includes(group)) &&
    (!isConditioning(exercise) || slot.patterns.includes('conditioning'))
  );
}

/** The selector remembers earlier days, so that key lifts recur and accessories vary. */
export function createExerciseSelector(
  pool: readonly Exercise[],
  preferences: Preferences,
): ExerciseSelector {
  const preferenceScores = new Map(
    pool.map((exercise) => [exercise, scorePreference(exercise, preferences)]),
  );
  const usages = new Map<Exercise, ExerciseUsage>();
  const keyLifts = new Map<string | undefined, Exercise>();
  const candidatesBySlotKind = new Map<string, Exercise[]>();

  function getSlotCandidates(slot: Slot): Exercise[] {
    const slotKind = `${slot.muscleGroups.join()}:${slot.patterns.includes('conditioning')}`;
    const candidates =
      candidatesBySlotKind.get(slotKind) ?? pool.filter((exercise) => fitsSlot(exercise, slot));
    candidatesBySlotKind.set(slotKind, candidates);
    return candidates;
  }

  return ({ slots, recoveringGroups }, dayIndex) => {
    const selected: Exercise[] = [];
    let canPress = false;

    const isAvailable = (exercise: Exercise): boolean =>
      !selected.includes(exercise) &&
      !recoveringGroups.includes(getPrimaryGroup(exercise)) &&
      (canPress || !isPress(exercise));

    const selectExercise = (slot: Slot): Exercise | undefined => {
      const keyLift = keyLifts.get(slot.keyLiftKey);
      if (keyLift && isAvailable(keyLift)) return keyLift;
      const getScore = (exercise: Exercise): number =>
        (preferenceScores.get(exercise) ?? 0) +
        scoreSlotMatch(exercise, slot, selected) +
        (slot.keyLiftKey ? scoreKeyLift(exercise, preferences) : 0) +
        scoreHistory(usages.get(exercise), dayIndex) +
        scoreVariety(exercise, slot, selected);
      return (
        findHighestScoring(getSlotCandidates(slot).filter(isAvailable), getScore) ??
        findHighestScoring(pool.filter(isAvailable), getScore)
      );
    };

    const exercisesBySlot = new Map<Slot, Exercise>();
    const rankedSlots = [...slots].sort(
      (left, right) => getSelectionRank(left) - getSelectionRank(right),
    );
    for (const slot of rankedSlots) {
      const exercise = selectExercise(slot);
      if (!exercise) continue;
      selected.push(exercise);
      exercisesBySlot.set(slot, exercise);
      canPress ||= isPull(exercise);
      if (slot.keyLiftKey && !keyLifts.has(slot.keyLiftKey))
        keyLifts.set(slot.keyLiftKey, exercise);
      const useCount = (usages.get(exercise)?.useCount ?? 0) + 1;
      usages.set(exercise, { useCount, lastDayIndex: dayIndex });
    }
    return slots.flatMap((slot) => exercisesBySlot.get(slot) ?? []);
  };
}
