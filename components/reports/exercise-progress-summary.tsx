import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useStore } from '@/hooks/use-store';
import type { ExercisePerformance } from '@/lib/domain/loads/exercise-history';
import { convertLoadFromKg } from '@/lib/domain/loads/load-units';
import { createProgressSeries, findPersonalBest } from '@/lib/domain/reports/exercise-progress';
import { createLineSeries } from '@/lib/domain/reports/line-series';

import { DatedLineChart } from './dated-line-chart';
import { formatDayLabel } from './report-labels';
import { useSetFormatter } from './use-set-formatter';

interface HistoryProps {
  history: readonly ExercisePerformance[];
}

export function PersonalBestSummary({ history }: HistoryProps): ReactElement | null {
  const today = useStore((state) => state.today);
  const formatSet = useSetFormatter();
  const best = useMemo(() => findPersonalBest(history), [history]);
  if (!best) return null;

  return (
    <View
      accessible
      aria-label={`Best set: ${formatSet(best.set)}`}
      className="flex-row items-center gap-3"
    >
      <IconBadge icon="trophy" color={colors.warning} size={44} />
      <View className="flex-1">
        <Text variant="cardTitle">{formatSet(best.set)}</Text>
        <Text variant="meta">{`Best set · ${formatDayLabel(best.localDate, today)}`}</Text>
      </View>
    </View>
  );
}

/** Renders nothing until two dates can be joined by a line. */
export function ProgressChart({ history }: HistoryProps): ReactElement | null {
  const unit = useLoadUnit();
  const { metric, values } = useMemo(() => createProgressSeries(history), [history]);
  if (values.length < 2) return null;

  const title = {
    loadKg: `Heaviest load (${unit})`,
    reps: 'Most reps in a set',
    seconds: 'Longest set (seconds)',
  }[metric];
  const points = createLineSeries(values, 'max').map((point) =>
    metric === 'loadKg' ? { ...point, value: convertLoadFromKg(point.value, unit) } : point,
  );
  const range = `from ${points[0].value} to ${points[points.length - 1].value}`;

  return (
    <View className="gap-1 border-t border-divider pt-3">
      <Text variant="overline">{title}</Text>
      <DatedLineChart points={points} aria-label={`${title}, ${range}`} />
    </View>
  );
}
