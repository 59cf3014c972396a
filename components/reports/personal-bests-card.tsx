import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useStore } from '@/hooks/use-store';
import { listPersonalBests } from '@/lib/domain/reports/exercise-progress';

import { PersonalBestRow } from './personal-best-row';

const RECENT_EXERCISE_COUNT = 4;

export function PersonalBestsCard(): ReactElement {
  const navigation = useNavigation();
  const sessions = useStore((state) => state.sessions);
  const bests = useMemo(() => listPersonalBests(sessions, RECENT_EXERCISE_COUNT), [sessions]);

  if (bests.length === 0) {
    return (
      <Card title="Personal bests">
        <EmptyState
          icon="trophy-outline"
          title="No sets logged yet"
          message="Do a workout to start tracking your best set of each exercise."
          className="py-2"
        />
      </Card>
    );
  }

  return (
    <Card
      title="Personal bests"
      action={{ label: 'See all', onPress: () => navigation.navigate('PersonalBests') }}
    >
      <View className="gap-2">
        {bests.map((best) => (
          <PersonalBestRow
            key={best.set.exerciseId}
            best={best}
            className="border-transparent bg-raised"
          />
        ))}
      </View>
    </Card>
  );
}
