import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { PersonalBestSummary, ProgressChart } from '@/components/reports/exercise-progress-summary';
import { formatDayLabel } from '@/components/reports/report-labels';
import { SetList } from '@/components/reports/set-list';
import { useSetFormatter } from '@/components/reports/use-set-formatter';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { ListRow } from '@/components/ui/list-row';
import { LIST_CONTENT_STYLE } from '@/components/ui/list-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useExerciseHistory } from '@/hooks/use-exercise-history';
import { useStore } from '@/hooks/use-store';
import { findExercise } from '@/lib/catalog/exercises';
import type { ExercisePerformance } from '@/lib/domain/loads/exercise-history';

import type { ScreenProps } from '../navigation/routes';
import { formatCount } from '@/constants/labels';

export function ExerciseProgressScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseProgress'>): ReactElement {
  const { exerciseId } = route.params;
  const today = useStore((state) => state.today);
  const formatSet = useSetFormatter();
  const history = useExerciseHistory(exerciseId);
  const newestFirst = useMemo(() => [...history].reverse(), [history]);

  function renderPerformance({ item }: { item: ExercisePerformance }): ReactElement {
    const dateLabel = formatDayLabel(item.localDate, today);
    return (
      <ListRow
        title={dateLabel}
        aria-label={[dateLabel, ...item.sets.map(formatSet)].join(', ')}
        className="mb-2"
        onPress={() => navigation.navigate('SessionDetail', { sessionId: item.sessionId })}
      >
        <SetList sets={item.sets} />
      </ListRow>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={findExercise(exerciseId)?.name ?? 'Other exercise'}
          subtitle={formatCount(history.length, 'workout')}
          onBack={navigation.goBack}
        />
      }
    >
      {history.length === 0 ? (
        <EmptyState
          icon="history"
          title="No sets logged"
          message="Do this exercise in a workout and your sets appear here."
          className="flex-1 pb-24"
        />
      ) : (
        <FlashList
          data={newestFirst}
          keyExtractor={({ sessionId }) => sessionId}
          CellRendererComponent={ListCell}
          renderItem={renderPerformance}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={
            <View className="gap-5 pb-3 pt-1">
              <Card>
                <PersonalBestSummary history={history} />
                <ProgressChart history={history} />
              </Card>
              <SectionHeader title="Workouts" className="px-1" />
            </View>
          }
        />
      )}
    </Screen>
  );
}
