import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LoadSheet } from '@/components/player/load-sheet';
import { isCorrectable, SetCorrection } from '@/components/player/set-correction';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import type { Session } from '@/lib/domain/session';
import { correctLastSet } from '@/lib/store/actions/sessions';

/** No rest follows the last set, so it is corrected here. */
export function LastSetCard({ session }: { session: Session }): ReactElement | null {
  const correct = useAction(correctLastSet);
  const [isChoosingLoad, setIsChoosingLoad] = useState(false);
  const set = session.sets.at(-1);
  if (!set || !isCorrectable(set)) return null;

  const changeLoad = (loadKg: number): void => correct(session.id, { loadKg });

  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          Your last set
        </Text>
        <Text variant="meta">{getExercise(set.exerciseId).name}</Text>
      </View>
      <SetCorrection
        set={set}
        onRepsChange={(reps) => correct(session.id, { reps })}
        onLoadChange={changeLoad}
        onAddLoad={() => setIsChoosingLoad(true)}
      />
      {isChoosingLoad && (
        <LoadSheet set={set} onSelect={changeLoad} onClose={() => setIsChoosingLoad(false)} />
      )}
    </Card>
  );
}
