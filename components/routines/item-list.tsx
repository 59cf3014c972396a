import { type ReactElement, useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { useHaptics } from '@/components/ui/haptics';
import { getExercise } from '@/lib/catalog/exercises';
import type { DraftRow } from '@/lib/domain/item-draft';
import { getAmount, replaceAmount } from '@/lib/domain/item-editing';

import { AmountDialog } from './amount-dialog';
import { ItemRow } from './item-row';
import type { ItemDraftState } from './use-item-draft';

interface ItemListProps {
  draft: ItemDraftState;
  /** Scrolls while a row is dragged near its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function ItemList({ draft, scrollViewRef }: ItemListProps): ReactElement {
  const { rows, applyEdit } = draft;
  const playHaptic = useHaptics();
  const [typedRow, setTypedRow] = useState<DraftRow | null>(null);
  const lastIndex = rows.length - 1;

  const renderItem = useCallback<SortableGridRenderItem<DraftRow>>(
    ({ item, index }) => (
      <ItemRow
        row={item}
        index={index}
        isLast={index === lastIndex}
        applyEdit={applyEdit}
        onTypeAmount={setTypedRow}
      />
    ),
    [applyEdit, lastIndex],
  );

  return (
    <>
      <Sortable.Grid
        data={rows}
        renderItem={renderItem}
        rowGap={8}
        customHandle
        dragActivationDelay={0}
        // Activation takes a frame, in which a quick drag would otherwise cancel itself.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        onDragStart={() => playHaptic('impact')}
        onOrderChange={() => playHaptic('selection')}
        onDragEnd={({ fromIndex, toIndex }) => applyEdit({ type: 'move', fromIndex, toIndex })}
      />
      {typedRow && (
        <AmountDialog
          exercise={getExercise(typedRow.item.exerciseId)}
          amount={getAmount(typedRow.item)}
          onChange={(amount) =>
            applyEdit({
              type: 'update',
              key: typedRow.key,
              item: replaceAmount(typedRow.item, amount),
            })
          }
          onClose={() => setTypedRow(null)}
        />
      )}
    </>
  );
}
