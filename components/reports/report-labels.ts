import { formatLocalDate, type LocalDate } from '@/lib/domain/local-date';
import type { Units } from '@/lib/domain/profile';
import type { Session } from '@/lib/domain/session';
import { convertWeightFromKg, getWeightUnit, roundToTenth } from '@/lib/domain/units';
import { formatInteger } from '@/constants/labels';

/** Appends the year to `pattern` unless `date` is in the year of `today`. */
export function formatDateInContext(date: LocalDate, today: LocalDate, pattern: string): string {
  const isCurrentYear = date.startsWith(today.slice(0, 'YYYY'.length));
  return formatLocalDate(date, isCurrentYear ? pattern : `${pattern} YYYY`);
}

/** For example, `Today`, `Mon 4 Jan` or `Tue 30 Dec 2025`. */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  return date === today ? 'Today' : formatDateInContext(date, today, 'ddd D MMM');
}

/** For example, `24 min · 130 kcal`. */
export function formatEffort({ durationSec, kcal }: Pick<Session, 'durationSec' | 'kcal'>): string {
  const duration = durationSec < 60 ? `${durationSec} s` : `${Math.round(durationSec / 60)} min`;
  return `${duration} · ${formatInteger(kcal)} kcal`;
}

/** Subtracts the weights as they are displayed, so that the figures on screen add up. */
export function formatWeightChange(fromKg: number, toKg: number, units: Units): string {
  const toDisplayed = (kg: number): number => roundToTenth(convertWeightFromKg(kg, units));
  const change = roundToTenth(toDisplayed(toKg) - toDisplayed(fromKg));
  if (change === 0) return 'No change';
  return `${change > 0 ? '+' : '−'}${Math.abs(change)} ${getWeightUnit(units)}`;
}
