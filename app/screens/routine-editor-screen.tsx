import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { ItemEditor } from '@/components/routines/item-editor';
import { useItemDraft } from '@/components/routines/use-item-draft';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { colors } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { useAction, useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { areItemListsEqual, createDefaultItem } from '@/lib/domain/item-editing';
import { ROUTINE_NAME_MAX_LENGTH, routineNameSchema } from '@/lib/domain/routine';
import { deleteRoutine, duplicateRoutine, saveRoutine } from '@/lib/store/actions/routines';

import type { ScreenProps } from '../navigation/routes';

export function RoutineEditorScreen({
  navigation,
  route,
}: ScreenProps<'RoutineEditor'>): ReactElement {
  const { routineId, exerciseId } = route.params;
  const storedRoutine = useStore((state) => state.routines.find(({ id }) => id === routineId));
  const defaultRounds = useStore((state) => state.settings.defaultRounds);
  const save = useAction(saveRoutine);
  const duplicate = useAction(duplicateRoutine);
  const remove = useAction(deleteRoutine);
  const startWorkout = useStartWorkout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  const startingItems = exerciseId
    ? [createDefaultItem(getExercise(exerciseId), defaultRounds)]
    : [];
  const baseline = storedRoutine ?? { name: '', items: startingItems };
  const draft = useItemDraft(baseline.items);
  const [name, setName] = useState(baseline.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const guard = useDiscardGuard(
    name.trim() !== baseline.name || !areItemListsEqual(draft.items, baseline.items),
  );
  const nameError = routineNameSchema.safeParse(name).error?.issues[0].message;
  const content = { name, items: draft.items };

  /** Reveals the errors, if there are any, and returns whether the draft can be stored. */
  function validateDraft(): boolean {
    setHasSubmitted(true);
    if (nameError) scrollViewRef.current?.scrollTo({ y: 0 });
    else Keyboard.dismiss();
    return !nameError && draft.items.length > 0;
  }

  function saveAndLeave(): void {
    if (!validateDraft()) return;
    // A second tap during the transition then updates this routine instead of creating another.
    navigation.setParams({ routineId: save({ ...content, id: routineId }).id });
    showToast('Routine saved');
    guard.leave();
  }

  function saveAndStart(): void {
    if (!validateDraft()) return;
    const { id } = save({ ...content, id: routineId });
    navigation.setParams({ routineId: id });
    startWorkout({ kind: 'routine', routineId: id });
  }

  /** Unsaved edits go into the copy, and the original stays as it is stored. */
  function editCopy(): void {
    if (!validateDraft()) return;
    const copy = duplicate(content);
    navigation.setParams({ routineId: copy.id });
    setName(copy.name);
    showToast('Duplicated. You’re now editing the copy.');
  }

  function deleteAndLeave(id: string): void {
    setIsConfirmingDeletion(false);
    guard.leave();
    remove(id);
    showToast('Routine deleted');
  }

  return (
    <ItemEditor
      draft={draft}
      scrollViewRef={scrollViewRef}
      hasSubmitted={hasSubmitted}
      header={
        <ScreenHeader
          title={routineId ? 'Edit routine' : 'New routine'}
          onBack={navigation.goBack}
          trailing={
            routineId ? (
              <View className="flex-row gap-2">
                <IconButton icon="content-copy" aria-label="Duplicate routine" onPress={editCopy} />
                <IconButton
                  icon="trash-can-outline"
                  color={colors.error}
                  aria-label="Delete routine"
                  onPress={() => setIsConfirmingDeletion(true)}
                />
              </View>
            ) : null
          }
        />
      }
      footer={
        <View className="flex-row gap-2">
          <Button label="Save" variant="outlined" className="flex-1" onPress={saveAndLeave} />
          <Button
            label="Start"
            icon="play"
            haptic="impact"
            className="flex-1"
            onPress={saveAndStart}
          />
        </View>
      }
    >
      <TextField
        label="Routine name"
        placeholder="Upper body, Hotel room…"
        maxLength={ROUTINE_NAME_MAX_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        error={hasSubmitted ? nameError : null}
      />
      {storedRoutine && (
        <ConfirmDialog
          isOpen={isConfirmingDeletion}
          title={`Delete “${storedRoutine.name}”?`}
          message="Workouts you did with it stay in your history."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteAndLeave(storedRoutine.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardDialog {...guard} />
    </ItemEditor>
  );
}
