import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { getExercise } from '@/lib/catalog/exercises';
import { formatLoggedSet } from '@/lib/domain/loads/exercise-history';
import type { PersonalRecord } from '@/lib/domain/loads/records';

export function RecordsCard({ records }: { records: PersonalRecord[] }): ReactElement | null {
  const unit = useLoadUnit();
  if (records.length === 0) return null;

  return (
    <Card title="Personal bests" className="border-warning/35">
      {records.map(({ set, previousBestSet }) => {
        const { name, dumbbellCount } = getExercise(set.exerciseId);
        return (
          <View key={set.exerciseId} accessible className="flex-row items-center gap-3">
            <IconBadge icon="trophy" color={colors.warning} />
            <View className="flex-1">
              <Text variant="label">{name}</Text>
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="rowTitle" className="text-warning">
                  {formatLoggedSet(set, unit, dumbbellCount)}
                </Text>
                <Text variant="meta">
                  was {formatLoggedSet(previousBestSet, unit, dumbbellCount)}
                </Text>
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
