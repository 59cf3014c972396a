import { type Dispatch, memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { isExerciseLocked } from '@/lib/domain/access';
import type { DraftEdit, DraftRow } from '@/lib/domain/item-draft';

import { ItemSteppers } from './item-steppers';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface ItemRowProps {
  row: DraftRow;
  index: number;
  isLast: boolean;
  applyEdit: Dispatch<DraftEdit>;
  onTypeAmount: (row: DraftRow) => void;
}

/** Memoised, so that a stepper press renders one row instead of up to forty. */
export const ItemRow = memo(function ItemRow({
  row,
  index,
  isLast,
  applyEdit,
  onTypeAmount,
}: ItemRowProps): ReactElement {
  const { key, item } = row;
  const exercise = getExercise(item.exerciseId);
  const character = useStore((state) => state.settings.coachCharacter);
  const isLocked = isExerciseLocked(exercise, usePremiumAccess().isPremium);
  const muscleLabel = MUSCLE_GROUP_LABELS[exercise.muscleGroups[0]];

  function moveRow({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1;
    applyEdit({ type: 'move', fromIndex: index, toIndex });
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }

  return (
    <View className="gap-2 rounded-row border border-border bg-card p-2">
      <View className="-ml-2 -mr-1 flex-row items-center">
        <Sortable.Handle>
          <View
            accessible
            aria-label={`Reorder ${exercise.name}, position ${index + 1}`}
            accessibilityActions={[...(index > 0 ? [MOVE_UP] : []), ...(isLast ? [] : [MOVE_DOWN])]}
            onAccessibilityAction={moveRow}
            className="h-[52px] w-11 items-center justify-center"
          >
            <Icon name="drag-vertical" size={26} color={colors.secondary} />
          </View>
        </Sortable.Handle>
        <ExerciseThumbnail animationKey={exercise.animationKey} character={character} size={52} />
        <View className="flex-1 gap-0.5 pl-2.5">
          <Text variant="rowTitle" numberOfLines={3} className="text-[15px] leading-[19px]">
            {exercise.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="meta">
              {exercise.isUnilateral ? `${muscleLabel} · Each side` : muscleLabel}
            </Text>
            {isLocked && <Tag label="Premium" icon="lock" color={colors.warning} />}
          </View>
        </View>
        <IconButton
          icon="close"
          variant="plain"
          aria-label={`Remove ${exercise.name}`}
          haptic="selection"
          onPress={() => applyEdit({ type: 'remove', key })}
        />
      </View>
      <ItemSteppers
        exerciseName={exercise.name}
        item={item}
        onChange={(changedItem) => applyEdit({ type: 'update', key, item: changedItem })}
        onTypeAmount={() => onTypeAmount(row)}
      />
    </View>
  );
});
