import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { createLineSeries } from '@/lib/domain/reports/line-series';
import {
  filterWeightEntries,
  selectDefaultWeightRange,
  type WeightRange,
} from '@/lib/domain/reports/weight-range';
import { convertWeightFromKg, formatWeight } from '@/lib/domain/units';
import type { WeightEntry } from '@/lib/domain/weight-entry';

import { DatedLineChart } from './dated-line-chart';
import { formatDateInContext, formatWeightChange } from './report-labels';
import { WeightRow } from './weight-row';
import { formatInteger } from '@/constants/labels';

const RECENT_ENTRY_COUNT = 3;

const RANGE_OPTIONS = [
  { value: 'month', label: '1M' },
  { value: 'quarter', label: '3M' },
  { value: 'year', label: '1Y' },
  { value: 'all', label: 'All' },
] as const;

interface EntriesProps {
  /** At least one, in ascending date order. */
  entries: readonly WeightEntry[];
}

export function WeightCard(): ReactElement {
  const navigation = useNavigation();
  const entries = useStore((state) => state.weightEntries);
  const addAction = { label: 'Add weight', onPress: () => navigation.navigate('WeightEditor', {}) };

  if (entries.length === 0) {
    return (
      <Card title="Weight">
        <EmptyState
          icon="scale-bathroom"
          title="No weight logged yet"
          message="Log it to see your trend and get calorie estimates that fit you."
          action={addAction}
          className="py-2"
        />
      </Card>
    );
  }

  return (
    <Card title="Weight" action={addAction}>
      <WeightSummary entries={entries} />
      <WeightTrend entries={entries} />
      <View className="gap-2">
        {entries
          .slice(-RECENT_ENTRY_COUNT)
          .reverse()
          .map((entry, index) => (
            <WeightRow
              key={entry.id}
              entry={entry}
              previousEntry={entries.at(-index - 2)}
              className="border-transparent bg-raised"
            />
          ))}
      </View>
      {entries.length > RECENT_ENTRY_COUNT && (
        <Button
          label={`See all ${formatInteger(entries.length)} entries`}
          variant="text"
          size="small"
          className="-my-1.5"
          onPress={() => navigation.navigate('WeightLog')}
        />
      )}
    </Card>
  );
}

function WeightSummary({ entries }: EntriesProps): ReactElement {
  const today = useStore((state) => state.today);
  const units = useUnits();
  const firstEntry = entries[0];
  const latestEntry = entries[entries.length - 1];
  const latestWeight = formatWeight(latestEntry.kg, units);
  const change = formatWeightChange(firstEntry.kg, latestEntry.kg, units);
  const sinceLabel = `Since ${formatDateInContext(firstEntry.date, today, 'D MMM')}`;

  return (
    <View className="flex-row items-end justify-between gap-3">
      <View accessible aria-label={`Latest weight: ${latestWeight}`}>
        <Text variant="stat">{latestWeight}</Text>
        <Text variant="caption">Latest</Text>
      </View>
      {entries.length > 1 && (
        <View accessible aria-label={`${sinceLabel}: ${change}`} className="shrink items-end">
          <Text variant="cardTitle" className="text-accent">
            {change}
          </Text>
          <Text variant="caption">{sinceLabel}</Text>
        </View>
      )}
    </View>
  );
}

function WeightTrend({ entries }: EntriesProps): ReactElement {
  const today = useStore((state) => state.today);
  const units = useUnits();
  const [chosenRange, setChosenRange] = useState<WeightRange>();
  const range = chosenRange ?? selectDefaultWeightRange(entries, today);
  const visibleEntries = useMemo(
    () => filterWeightEntries(entries, range, today),
    [entries, range, today],
  );
  const points = useMemo(
    () =>
      createLineSeries(
        visibleEntries.map(({ date, kg }) => ({ date, value: convertWeightFromKg(kg, units) })),
      ),
    [visibleEntries, units],
  );

  function describeChart(): string {
    const [firstText, lastText] = [
      visibleEntries[0],
      visibleEntries[visibleEntries.length - 1],
    ].map(
      ({ date, kg }) =>
        `${formatWeight(kg, units)} on ${formatDateInContext(date, today, 'D MMMM')}`,
    );
    return `Weight chart, from ${firstText} to ${lastText}`;
  }

  return (
    <>
      {points.length > 0 ? (
        <DatedLineChart points={points} aria-label={describeChart()} />
      ) : (
        <EmptyState
          icon="chart-line"
          title="No entries in this period"
          message="Choose a longer one, or add today’s weight."
          className="py-4"
        />
      )}
      {entries.length > 1 ? (
        <SegmentedControl
          aria-label="Chart period"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setChosenRange}
        />
      ) : (
        <Text variant="meta" className="text-center">
          Add another day’s weight to see your trend.
        </Text>
      )}
    </>
  );
}
