import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { NoRoutines } from '@/components/routines/no-routines';
import { RoutineCard } from '@/components/routines/routine-card';
import { IconButton } from '@/components/ui/icon-button';
import { ListCell } from '@/components/ui/list-cell';
import { LIST_CONTENT_STYLE } from '@/components/ui/list-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { formatCount } from '@/constants/labels';
import { useRoutines } from '@/hooks/use-routines';

import type { ScreenProps } from '../navigation/routes';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>): ReactElement {
  const routines = useRoutines();
  const createRoutine = (): void => navigation.navigate('RoutineEditor', {});

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="My routines"
          subtitle={formatCount(routines.length, 'routine')}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="plus"
              variant="tinted"
              aria-label="New routine"
              onPress={createRoutine}
            />
          }
        />
      }
    >
      <FlashList
        data={routines}
        keyExtractor={({ id }) => id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <RoutineCard routine={item} className="mb-2" />}
        // The default would keep the old first row in place and hide a new routine above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={<NoRoutines onCreate={createRoutine} />}
      />
    </Screen>
  );
}
