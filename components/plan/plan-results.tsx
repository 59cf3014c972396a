import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWeightChange } from '@/components/reports/report-labels';
import { TotalsTiles } from '@/components/reports/totals-tiles';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useUnits } from '@/hooks/use-units';
import { getExercise } from '@/lib/catalog/exercises';
import { convertLoadFromKg, formatLoad } from '@/lib/domain/loads/load-units';
import type { PlanSummary } from '@/lib/domain/plan-summary';
import { formatWeight } from '@/lib/domain/units';

const MAX_LOAD_ROW_COUNT = 5;

export function PlanResults({ summary }: { summary: PlanSummary }): ReactElement {
  const units = useUnits();
  const loadUnit = useLoadUnit();
  const { weightChange, loadChanges } = summary;

  return (
    <>
      <TotalsTiles totals={summary} />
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
