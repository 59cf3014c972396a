import { addDays } from '../local-date';
import { createLineSeries } from './line-series';

function buildDailyValues(count: number, getValue: (index: number) => number) {
  return Array.from({ length: count }, (_, index) => ({
    date: addDays('2017-01-01', index),
    value: getValue(index),
  }));
}

describe('createLineSeries', () => {
  it('spaces 1, 2 and 31 January by date', () => {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-31'];

    const points = createLineSeries(dates.map((date) => ({ date, value: 80 })));

    expect(points.map(({ position }) => position)).toEqual([0, 1 / 30, 1]);
  });

  it('centres a single value', () => {
    expect(createLineSeries([{ date: '2027-01-01', value: 80 }])[0].position).toBe(0.5);
  });

  it('reduces ten years of values to 60 points', () => {
    expect(createLineSeries(buildDailyValues(3650, () => 80))).toHaveLength(60);
  });

  it('keeps the first and last values when it downsamples', () => {
    const points = createLineSeries(buildDailyValues(3650, (index) => index));

    expect([points[0].value, points[points.length - 1].value]).toEqual([0, 3649]);
  });

  it('keeps a single peak with the max aggregation', () => {
    const values = buildDailyValues(3650, (index) => (index === 2000 ? 24 : 10));

    expect(Math.max(...createLineSeries(values, 'max').map(({ value }) => value))).toBe(24);
  });

  it('does not average values across a long gap', () => {
    const laterValues = [
      { date: '2026-12-30', value: 70 },
      { date: '2026-12-31', value: 70 },
    ];

    const points = createLineSeries([...buildDailyValues(100, () => 90), ...laterValues]);

    expect(new Set(points.map(({ value }) => value))).toEqual(new Set([90, 70]));
  });
});
