import type { LocalDate } from '../local-date';
import { getDayNumber } from './day-number';

export interface DatedValue {
  date: LocalDate;
  value: number;
}

export interface LinePoint extends DatedValue {
  /** The horizontal position: 0 at the first date and 1 at the last. */
  position: number;
}

/** About one point per 4 px of a phone-sized chart. */
const MAX_LINE_POINT_COUNT = 60;

const AGGREGATORS = {
  mean: (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length,
  max: (values: number[]) => Math.max(...values),
};

type Aggregation = keyof typeof AGGREGATORS;

/** Keeps the first and last values, and replaces each bucket between them with one value. */
function downsampleValues(
  values: readonly DatedValue[],
  aggregation: Aggregation,
): readonly DatedValue[] {
  if (values.length <= MAX_LINE_POINT_COUNT) return values;
  const innerValues = values.slice(1, -1);
  const firstDay = getDayNumber(values[0].date);
  const dayCount = getDayNumber(values[values.length - 1].date) - firstDay + 1;
  // Buckets have equal durations, so that no bucket spans a long gap between two entries.
  const bucketDayCount = Math.ceil(dayCount / (MAX_LINE_POINT_COUNT - 2));
  const buckets = new Map<number, DatedValue[]>();
  for (const datedValue of innerValues) {
    const bucketIndex = Math.floor((getDayNumber(datedValue.date) - firstDay) / bucketDayCount);
    const bucket = buckets.get(bucketIndex);
    if (bucket) bucket.push(datedValue);
    else buckets.set(bucketIndex, [datedValue]);
  }
  const aggregates = [...buckets.values()].map((bucket) => ({
    date: bucket[Math.floor(bucket.length / 2)].date,
    value: AGGREGATORS[aggregation](bucket.map(({ value }) => value)),
  }));
  return [values[0], ...aggregates, values[values.length - 1]];
}

/** Positions `values`, which are in ascending date order, by date. A single date is centred. */
export function createLineSeries(
  values: readonly DatedValue[],
  aggregation: Aggregation = 'mean',
): LinePoint[] {
  if (values.length === 0) return [];
  const firstDay = getDayNumber(values[0].date);
  const spanDayCount = getDayNumber(values[values.length - 1].date) - firstDay;
  return downsampleValues(values, aggregation).map(({ date, value }) => ({
    date,
    value,
    position: spanDayCount === 0 ? 0.5 : (getDayNumber(date) - firstDay) / spanDayCount,
  }));
}
