import { type ReactElement, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { ItemEditor } from '@/components/routines/item-editor';
import { useItemDraft } from '@/components/routines/use-item-draft';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useAction } from '@/hooks/use-store';
import { areItemListsEqual } from '@/lib/domain/item-editing';
import type { DayTemplate } from '@/lib/domain/plan';
import { editPlanDay, resetPlanDay } from '@/lib/store/actions/plans';

import type { ScreenProps } from '../navigation/routes';

export function DayEditorScreen({
  navigation,
  route,
}: ScreenProps<'DayEditor'>): ReactElement | null {
  const day = useActivePlan()?.days.find(({ dayIndex }) => dayIndex === route.params.dayIndex);
  return day ? <DayEditor day={day} onBack={navigation.goBack} /> : null;
}

function DayEditor({ day, onBack }: { day: DayTemplate; onBack: () => void }): ReactElement {
  const { dayIndex, title, items, originalItems = items } = day;
  const editDay = useAction(editPlanDay);
  const resetDay = useAction(resetPlanDay);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const draft = useItemDraft(items);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const guard = useDiscardGuard(!areItemListsEqual(draft.items, items));
  const differsFromOriginal = !areItemListsEqual(draft.items, originalItems);

  function saveDay(): void {
    setHasSubmitted(true);
    if (draft.items.length === 0) return;
    // A day that equals its original is unedited, so it follows later plan-wide changes.
    if (differsFromOriginal) editDay(dayIndex, draft.items);
    else resetDay(dayIndex);
    showToast(`Day ${dayIndex} saved`);
    guard.leave();
  }

  function confirmReset(): void {
    setIsConfirmingReset(false);
    resetDay(dayIndex);
    showToast(`Day ${dayIndex} is back to the original`);
    guard.leave();
  }

  return (
    <ItemEditor
      draft={draft}
      scrollViewRef={scrollViewRef}
      isPlanDay
      hasSubmitted={hasSubmitted}
      header={
        <ScreenHeader
          title={`Edit day ${dayIndex}`}
          subtitle={title}
          onBack={onBack}
          trailing={
            differsFromOriginal && (
              <Button
                label="Reset"
                aria-label="Reset to original"
                icon="restore"
                variant="tinted"
                size="small"
                onPress={() => setIsConfirmingReset(true)}
              />
            )
          }
        />
      }
      footer={<Button label="Save" haptic="impact" onPress={saveDay} />}
    >
      <Text variant="meta">Changes apply to this day only.</Text>
      <ConfirmDialog
        isOpen={isConfirmingReset}
        title={`Reset day ${dayIndex}?`}
        message="Your changes to this day are replaced with the plan’s original exercises."
        confirmLabel="Reset day"
        isDestructive
        onConfirm={confirmReset}
        onCancel={() => setIsConfirmingReset(false)}
      />
      <DiscardDialog {...guard} />
    </ItemEditor>
  );
}
