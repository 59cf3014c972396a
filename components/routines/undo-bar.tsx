import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getExercise } from '@/lib/catalog/exercises';

import type { ItemDraftState } from './use-item-draft';

/** Stays until the next edit: a timed notice could vanish before a screen reader reaches it. */
export function UndoBar({ draft }: { draft: ItemDraftState }): ReactElement | null {
  const removal = draft.removals.at(-1);
  if (!removal) return null;

  return (
    <View aria-live="polite" className="flex-row items-center rounded-input bg-raised pl-3">
      <Text variant="bodySmall" numberOfLines={1} className="flex-1">
        {`Removed ${getExercise(removal.row.item.exerciseId).name}`}
      </Text>
      <Button
        label="Undo"
        variant="text"
        size="small"
        onPress={() => draft.applyEdit({ type: 'undoRemoval' })}
      />
    </View>
  );
}
