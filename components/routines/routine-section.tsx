import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { useRoutines } from '@/hooks/use-routines';

import { NoRoutines } from './no-routines';
import { RoutineCard } from './routine-card';

/** Home is not virtualised, so further routines are listed on their own screen. */
const VISIBLE_ROUTINE_COUNT = 4;

export function RoutineSection(): ReactElement {
  const navigation = useNavigation();
  const routines = useRoutines();
  const createRoutine = (): void => navigation.navigate('RoutineEditor', {});

  return (
    <View className="gap-2">
      <SectionHeader
        title="My routines"
        action={routines.length > 0 ? { label: 'New routine', onPress: createRoutine } : undefined}
        className="pb-1 pt-2"
      />
      {routines.length === 0 && <NoRoutines onCreate={createRoutine} />}
      {routines.slice(0, VISIBLE_ROUTINE_COUNT).map((routine) => (
        <RoutineCard key={routine.id} routine={routine} />
      ))}
      {routines.length > VISIBLE_ROUTINE_COUNT && (
        <Button
          label={`See all ${routines.length} routines`}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Routines')}
        />
      )}
    </View>
  );
}
