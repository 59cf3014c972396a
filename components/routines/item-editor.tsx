import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef, FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { durationsMs } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';
import { createDefaultItem } from '@/lib/domain/item-editing';
import { ITEM_COUNT_RANGE } from '@/lib/domain/plan';

import { DraftTotals } from './draft-totals';
import { ExercisePicker } from './exercise-picker';
import { ItemList } from './item-list';
import { UndoBar } from './undo-bar';
import type { ItemDraftState } from './use-item-draft';

interface ItemEditorProps {
  draft: ItemDraftState;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  isPlanDay?: boolean;
  /** After a save attempt, an empty list is shown as an error. */
  hasSubmitted: boolean;
  header: ReactNode;
  /** Shown above the items. */
  children: ReactNode;
  footer: ReactNode;
}

/** The screen body that the routine editor and the plan day editor share. */
export function ItemEditor({
  draft,
  scrollViewRef,
  isPlanDay = false,
  hasSubmitted,
  header,
  children,
  footer,
}: ItemEditorProps): ReactElement {
  const defaultRounds = useStore((state) => state.settings.defaultRounds);
  const [isPicking, setIsPicking] = useState(false);
  const itemCount = draft.items.length;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function addExercises(exercises: Exercise[]): void {
    const items = exercises.map((exercise) => createDefaultItem(exercise, defaultRounds));
    draft.applyEdit({ type: 'add', items });
    setIsPicking(false);
  }

  return (
    <View className="flex-1">
      <View aria-hidden={isPicking} collapsable={false} className="flex-1">
        <Screen
          isScrollable={false}
          header={header}
          footer={
            <>
              {hasSubmitted && itemCount === 0 && (
                <FieldError message="Add at least one exercise" />
              )}
              <UndoBar draft={draft} />
              {footer}
            </>
          }
        >
          <DraftTotals items={draft.items} isPlanDay={isPlanDay} />
          <Animated.ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          >
            <View className="gap-3 p-4">
              {children}
              {itemCount === 0 ? (
                <EmptyState
                  icon="playlist-plus"
                  title="No exercises yet"
                  message="Mix dumbbell and bodyweight moves in any order you like."
                  action={{ label: 'Add exercises', onPress: openPicker }}
                  className="rounded-card border border-dashed border-border py-5"
                />
              ) : (
                <>
                  <ItemList draft={draft} scrollViewRef={scrollViewRef} />
                  <ListEnd isFull={itemCount >= ITEM_COUNT_RANGE.max} onAdd={openPicker} />
                </>
              )}
            </View>
          </Animated.ScrollView>
        </Screen>
      </View>
      {/* An overlay rather than a Modal, which would cover the filter sheet and the Paywall. */}
      {isPicking && (
        <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={StyleSheet.absoluteFill}>
          <ExercisePicker
            existingItems={draft.items}
            onAdd={addExercises}
            onClose={() => setIsPicking(false)}
          />
        </Animated.View>
      )}
    </View>
  );
}

function ListEnd({ isFull, onAdd }: { isFull: boolean; onAdd: () => void }): ReactElement {
  return (
    <>
      <Button
        label="Add exercises"
        icon="plus"
        variant="tinted"
        size="medium"
        isDisabled={isFull}
        onPress={onAdd}
      />
      <Text variant="caption" className="text-center">
        {isFull
          ? `A workout holds up to ${ITEM_COUNT_RANGE.max} exercises.`
          : 'Drag to reorder. Tap an amount to type it.'}
      </Text>
    </>
  );
}
