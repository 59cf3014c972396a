import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getWholeMinutes } from '@/components/plan/day-presentation';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { formatCount } from '@/constants/labels';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { useWorkoutEstimate } from '@/hooks/use-workout-estimate';
import type { Routine } from '@/lib/domain/routine';

import { RoutineThumbnail } from './routine-thumbnail';

interface RoutineCardProps {
  routine: Routine;
  className?: string;
}

export function RoutineCard({ routine, className }: RoutineCardProps): ReactElement {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const { durationSec } = useWorkoutEstimate(routine.items);

  return (
    <ListRow
      title={routine.name}
      subtitle={`${formatCount(routine.items.length, 'exercise')} · ${getWholeMinutes(durationSec)} min`}
      leading={<RoutineThumbnail routine={routine} size={56} />}
      accessory={
        <IconButton
          icon="play"
          variant="tinted"
          aria-label={`Start ${routine.name}`}
          haptic="impact"
          className="mr-1"
          onPress={() => startWorkout({ kind: 'routine', routineId: routine.id })}
        />
      }
      className={className}
      onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
    />
  );
}
