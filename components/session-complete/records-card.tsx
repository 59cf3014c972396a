import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { getExercise } from '@/lib/catalog/exercises';
import { formatLoggedSet } from '@/lib/domain/loads/exercise-history';
import { findNewRecords } from '@/lib/domain/loads/records';
import type { Session } from '@/lib/domain/session';

interface RecordsCardProps {
  session: Session;
  earlierSessions: readonly Session[];
}

export function RecordsCard({ session, earlierSessions }: RecordsCardProps): ReactElement | null {
  const unit = useLoadUnit();
  const records = useMemo(
    () => findNewRecords(session, earlierSessions),
    [session, earlierSessions],
  );
  if (records.length === 0) return null;

  return (
    <Card
      title={formatCount(records.length, 'new record')}
      className="border-warning/35 bg-warning/8"
    >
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
