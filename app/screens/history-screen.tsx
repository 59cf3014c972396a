import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SessionRow } from '@/components/reports/session-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { LIST_CONTENT_STYLE } from '@/components/ui/list-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { formatLocalDate } from '@/lib/domain/local-date';
import { groupSessionsByMonth, type SessionMonth } from '@/lib/domain/reports/session-dates';
import { sumSessions } from '@/lib/domain/reports/session-totals';
import type { Session } from '@/lib/domain/session';

import type { ScreenProps } from '../navigation/routes';

type HistoryRow = SessionMonth | Session;

function isMonth(row: HistoryRow): row is SessionMonth {
  return 'monthStart' in row;
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  if (isMonth(item)) return <MonthHeader month={item} />;
  const dateLabel = formatLocalDate(item.localDate, 'ddd D');
  return <SessionRow session={item} dateLabel={dateLabel} className="mb-2" />;
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const isHistoryLoaded = useStore((state) => state.isHistoryLoaded);
  const rows = useMemo(
    () => groupSessionsByMonth(sessions).flatMap((month) => [month, ...month.sessions]),
    [sessions],
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="History" onBack={navigation.goBack} />}
    >
      {isHistoryLoaded && rows.length === 0 ? (
        <EmptyState
          icon="history"
          title="No workouts yet"
          message="Every workout you do is saved here, with its sets and loads."
          action={{
            label: 'Go to today’s workout',
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
          className="flex-1 pb-24"
        />
      ) : (
        <FlashList
          data={rows}
          CellRendererComponent={ListCell}
          renderItem={renderRow}
          keyExtractor={(row) => (isMonth(row) ? row.monthStart : row.id)}
          getItemType={(row) => (isMonth(row) ? 'month' : 'session')}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListFooterComponent={
            isHistoryLoaded ? null : (
              <ActivityIndicator aria-label="Loading older workouts" color={colors.accent} />
            )
          }
        />
      )}
    </Screen>
  );
}

function MonthHeader({ month }: { month: SessionMonth }): ReactElement {
  const { sessionCount, minutes, kcal } = sumSessions(month.sessions);

  return (
    <View className="px-1 pb-2.5 pt-3">
      <Text role="heading" variant="cardTitle">
        {formatLocalDate(month.monthStart, 'MMMM YYYY')}
      </Text>
      <Text variant="meta">
        {`${formatCount(sessionCount, 'workout')} · ${formatInteger(minutes)} min · ${formatInteger(kcal)} kcal`}
      </Text>
    </View>
  );
}
