import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInteger, formatWeightChange } from '@/components/reports/report-labels';
import { Card } from '@/components/ui/card';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { convertLoadFromKg, formatLoad } from '@/lib/domain/loads/load-units';
import type { PlanSummary } from '@/lib/domain/plan-summary';
import { formatWeight } from '@/lib/domain/units';

const MAX_LOAD_ROW_COUNT = 5;

export function PlanResults({ summary }: { summary: PlanSummary }): ReactElement {
  const units = useStore((state) => state.profile?.units ?? 'metric');
  const loadUnit = useLoadUnit();
  const { sessionCount, minutes, kcal, weightChange, loadChanges } = summary;

  return (
    <>
      <View className="flex-row gap-2">
        <StatTile icon="dumbbell" value={formatInteger(sessionCount)} label="Workouts" />
        <StatTile
          icon="clock-outline"
          color={colors.info}
          value={formatInteger(minutes)}
          label="Minutes"
        />
        <StatTile icon="fire" color={colors.warning} value={formatInteger(kcal)} label="kcal" />
      </View>
      <Card title="Body weight">
        {weightChange ? (
          <ChangeRow
            label={`${formatWeight(weightChange.fromKg, units)} → ${formatWeight(weightChange.toKg, units)}`}
            change={formatWeightChange(weightChange.fromKg, weightChange.toKg, units)}
          />
        ) : (
          <Text variant="bodySmall">
            Log your weight during the next plan to see how it changes.
          </Text>
        )}
      </Card>
      {loadChanges.length > 0 && (
        <Card title="Dumbbell loads">
          {loadChanges.slice(0, MAX_LOAD_ROW_COUNT).map(({ exerciseId, fromKg, toKg }) => {
            const { name, dumbbellCount } = getExercise(exerciseId);
            const change = `${convertLoadFromKg(fromKg, loadUnit)} → ${formatLoad(toKg, loadUnit, dumbbellCount)}`;
            return <ChangeRow key={exerciseId} label={name} change={change} />;
          })}
        </Card>
      )}
    </>
  );
}

function ChangeRow({ label, change }: { label: string; change: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="bodySmall" className="flex-1">
        {label}
      </Text>
      <Text variant="label" className="text-accent">
        {change}
      </Text>
    </View>
  );
}
