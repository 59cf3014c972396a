import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { WeightRow } from '@/components/reports/weight-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListCell } from '@/components/ui/list-cell';
import { LIST_CONTENT_STYLE } from '@/components/ui/list-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useStore } from '@/hooks/use-store';

import type { ScreenProps } from '../navigation/routes';
import { formatCount } from '@/constants/labels';

export function WeightLogScreen({ navigation }: ScreenProps<'WeightLog'>): ReactElement {
  const entries = useStore((state) => state.weightEntries);
  const rows = useMemo(
    () =>
      entries
        .map((entry, index) => ({
          entry,
          previousEntry: index > 0 ? entries[index - 1] : undefined,
        }))
        .reverse(),
    [entries],
  );
  const addWeight = (): void => navigation.navigate('WeightEditor', {});

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Weight log"
          subtitle={formatCount(entries.length, 'entry', 'entries')}
          onBack={navigation.goBack}
          trailing={
            <IconButton icon="plus" variant="tinted" aria-label="Add weight" onPress={addWeight} />
          }
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <WeightRow {...item} className="mb-2" />}
        // The default would keep the old first row in place and hide a new entry above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            icon="scale-bathroom"
            title="No weight logged yet"
            message="Your entries are listed here, newest first."
            action={{ label: 'Log your weight', onPress: addWeight }}
            className="py-16"
          />
        }
      />
    </Screen>
  );
}
