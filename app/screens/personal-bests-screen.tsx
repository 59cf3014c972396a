import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { PersonalBestRow } from '@/components/reports/personal-best-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { LIST_CONTENT_STYLE } from '@/components/ui/list-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { formatCount } from '@/constants/labels';
import { useStore } from '@/hooks/use-store';
import { findExercise } from '@/lib/catalog/exercises';
import { listPersonalBests } from '@/lib/domain/reports/exercise-progress';

import type { ScreenProps } from '../navigation/routes';

export function PersonalBestsScreen({ navigation }: ScreenProps<'PersonalBests'>): ReactElement {
  const sessions = useStore((state) => state.sessions);
  const bests = useMemo(() => listPersonalBests(sessions), [sessions]);
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matchingBests = bests.filter(({ set }) =>
    (findExercise(set.exerciseId)?.name ?? '').toLowerCase().includes(searchText),
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Personal bests"
          subtitle={formatCount(bests.length, 'exercise')}
          onBack={navigation.goBack}
        />
      }
    >
      <TextField
        label="Search your exercises"
        isLabelHidden
        icon="magnify"
        placeholder="Search your exercises"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        className="px-4 pb-3"
      />
      <FlashList
        data={matchingBests}
        keyExtractor={({ set }) => set.exerciseId}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <PersonalBestRow best={item} className="mb-2" />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No exercises found"
            message="Only exercises you have done in a workout are listed here."
          />
        }
      />
    </Screen>
  );
}
