import { type DayTemplate, type Plan, type PlanItem, ROUNDS_RANGE } from './plan';

function mapDay(plan: Plan, dayIndex: number, transform: (day: DayTemplate) => DayTemplate): Plan {
  return {
    ...plan,
    days: plan.days.map((day) => (day.dayIndex === dayIndex ? transform(day) : day)),
  };
}

/** Transforms the current day and every later one. */
export function mapRemainingDays(plan: Plan, transform: (day: DayTemplate) => DayTemplate): Plan {
  const days = plan.days.map((day) => (day.dayIndex >= plan.currentDay ? transform(day) : day));
  return { ...plan, days };
}

export function editDay(plan: Plan, dayIndex: number, items: PlanItem[]): Plan {
  return mapDay(plan, dayIndex, (day) => ({
    ...day,
    items,
    originalItems: day.originalItems ?? day.items,
  }));
}

export function resetDay(plan: Plan, dayIndex: number): Plan {
  return mapDay(plan, dayIndex, ({ originalItems, ...day }) => ({
    ...day,
    items: originalItems ?? day.items,
  }));
}

/** Items that had fewer rounds than the others keep that difference, down to one round. */
export function setItemRounds(items: readonly PlanItem[], rounds: number): PlanItem[] {
  const difference = rounds - Math.max(...items.map((item) => item.rounds));
  return items.map((item) => ({
    ...item,
    rounds: Math.max(ROUNDS_RANGE.min, item.rounds + difference),
  }));
}

/** An edited day changes only in the items that a reset would restore. */
export function setRemainingRounds(plan: Plan, rounds: number): Plan {
  return mapRemainingDays(plan, (day) =>
    day.originalItems
      ? { ...day, originalItems: setItemRounds(day.originalItems, rounds) }
      : { ...day, items: setItemRounds(day.items, rounds) },
  );
}
