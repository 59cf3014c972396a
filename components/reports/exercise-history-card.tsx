import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useExerciseHistory } from '@/hooks/use-exercise-history';
import { useStore } from '@/hooks/use-store';

import { PersonalBestSummary, ProgressChart } from './exercise-progress-summary';
import { formatDayLabel } from './report-labels';
import { SetList } from './set-list';

export function ExerciseHistoryCard({ exerciseId }: { exerciseId: string }): ReactElement {
  const navigation = useNavigation();
  const today = useStore((state) => state.today);
  const history = useExerciseHistory(exerciseId);
  const latest = history.at(-1);

  if (!latest) {
    return (
      <Card title="Your history" className="gap-1">
        <Text variant="bodySmall" className="text-secondary">
          Do this exercise in a workout and your sets and personal best appear here.
        </Text>
      </Card>
    );
  }

  return (
    <Card
      title="Your history"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('ExerciseProgress', { exerciseId }),
      }}
    >
      <PersonalBestSummary history={history} />
      <ProgressChart history={history} />
      <View className="gap-1.5 border-t border-divider pt-3">
        <Text variant="overline">{`Last time · ${formatDayLabel(latest.localDate, today)}`}</Text>
        <SetList sets={latest.sets} />
      </View>
    </Card>
  );
}
