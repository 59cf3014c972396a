import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { addDays, formatLocalDate, getWeekStart, type LocalDate } from '@/lib/domain/local-date';
import { getSessionDateRange } from '@/lib/domain/reports/session-dates';
import type { SessionTotals } from '@/lib/domain/reports/session-totals';
import { summarizeWeek, WEEK_DAY_COUNT } from '@/lib/domain/reports/weekly-activity';

import { PeriodPager } from './period-pager';
import { formatDateInContext } from './report-labels';
import { WeeklyBarChart } from './weekly-bar-chart';

const METRIC_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'kcal', label: 'Calories' },
  { value: 'sessionCount', label: 'Workouts' },
] as const;

const METRIC_STYLES = {
  minutes: { color: colors.info, formatValue: (value: number) => `${formatInteger(value)} min` },
  kcal: { color: colors.warning, formatValue: (value: number) => `${formatInteger(value)} kcal` },
  sessionCount: {
    color: colors.accent,
    formatValue: (value: number) => formatCount(value, 'workout'),
  },
} as const;

function formatWeekLabel(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) return 'This week';
  const weekEnd = addDays(weekStart, WEEK_DAY_COUNT - 1);
  return `${formatLocalDate(weekStart, 'D MMM')} – ${formatDateInContext(weekEnd, today, 'D MMM')}`;
}

export function WeeklyCard(): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const today = useStore((state) => state.today);
  const [metric, setMetric] = useState<keyof SessionTotals>('minutes');
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(getWeekStart(today), weekOffset * WEEK_DAY_COUNT);

  const dateRange = useMemo(() => getSessionDateRange(sessions, today), [sessions, today]);
  const week = useMemo(() => summarizeWeek(sessions, weekStart), [sessions, weekStart]);
  const { color, formatValue } = METRIC_STYLES[metric];
  const total = formatValue(week.totals[metric]);

  return (
    <Card title="Weekly activity">
      <SegmentedControl
        aria-label="Chart measure"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <PeriodPager
        periodName="week"
        label={formatWeekLabel(weekStart, today)}
        hasPrevious={dateRange.firstDate < weekStart}
        hasNext={addDays(weekStart, WEEK_DAY_COUNT) <= dateRange.lastDate}
        onStep={(weekCount) => setWeekOffset(weekOffset + weekCount)}
      />
      <View accessible aria-label={`Week total: ${total}`}>
        <Text variant="stat">{total}</Text>
        <Text variant="caption">
          {sessions.length === 0 ? 'Your first workout adds the first bar' : 'Week total'}
        </Text>
      </View>
      <WeeklyBarChart
        days={week.days.map(({ date, totals }) => ({ date, value: totals[metric] }))}
        today={today}
        color={color}
        formatValue={formatValue}
      />
    </Card>
  );
}
