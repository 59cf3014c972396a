import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { findExercise } from '@/lib/catalog/exercises';
import { formatVolume } from '@/lib/domain/loads/load-units';
import { calculateVolumeKg } from '@/lib/domain/loads/volume';
import { formatLocalDate } from '@/lib/domain/local-date';
import type { Session } from '@/lib/domain/session';
import { countReps, findComparableSession } from '@/lib/domain/workout/session-summary';

interface Metric {
  label: string;
  measure: (session: Session) => number;
  format: (value: number) => string;
}

interface MetricRowProps {
  metric: Metric;
  session: Session;
  previousSession: Session | undefined;
}

function MetricRow({ metric, session, previousSession }: MetricRowProps): ReactElement | null {
  const { label, measure, format } = metric;
  const value = measure(session);
  if (value === 0) return null;

  // A previous value of zero means that nothing was logged then, which is no basis for a change.
  const previousValue = previousSession ? measure(previousSession) : 0;
  const isSame = format(value) === format(previousValue);
  const isHigher = !isSame && value > previousValue;
  const change = isSame
    ? 'Same'
    : `${isHigher ? '+' : '−'}${format(Math.abs(value - previousValue))}`;
  const changeText = previousValue > 0 ? `, ${change}` : '';

  return (
    <View
      accessible
      aria-label={`${label}: ${format(value)}${changeText}`}
      className="flex-row flex-wrap items-center gap-x-2.5"
    >
      <Text className="min-w-16">{label}</Text>
      {previousValue > 0 && (
        <View>
          <Tag label={change} color={isHigher ? colors.success : colors.secondary} />
        </View>
      )}
      <Text variant="cardTitle" isTabular className="grow text-right">
        {format(value)}
      </Text>
    </View>
  );
}

interface WorkSummaryCardProps {
  session: Session;
  earlierSessions: readonly Session[];
}

export function WorkSummaryCard({ session, earlierSessions }: WorkSummaryCardProps): ReactElement {
  const unit = useLoadUnit();
  const previousSession = findComparableSession(session, earlierSessions);
  const metrics: Metric[] = [
    {
      label: 'Volume',
      measure: ({ sets }) => calculateVolumeKg(sets, findExercise),
      format: (volumeKg) => formatVolume(volumeKg, unit),
    },
    { label: 'Reps', measure: countReps, format: String },
    { label: 'Sets', measure: ({ sets }) => sets.length, format: String },
  ];

  return (
    <Card title="Work done">
      {metrics.map((metric) => (
        <MetricRow
          key={metric.label}
          metric={metric}
          session={session}
          previousSession={previousSession}
        />
      ))}
      {previousSession && (
        <Text variant="meta">
          Compared with last time, {formatLocalDate(previousSession.localDate, 'D MMM')}
        </Text>
      )}
    </Card>
  );
}
