import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { formatCount } from '@/constants/labels';
import { findIncompleteReason } from '@/lib/domain/workout/create-session';
import type { PlayerState } from '@/lib/domain/workout/player-state';
import { getMainSets } from '@/lib/domain/workout/workout-sets';

interface QuitDialogProps {
  state: PlayerState;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while mounted. */
export function QuitDialog({ state, ...handlers }: QuitDialogProps): ReactElement {
  if (findIncompleteReason(state) === undefined) {
    return (
      <ConfirmDialog
        isOpen
        title="Finish here?"
        message="Only the cool-down is left, so this workout counts as complete."
        confirmLabel="Finish workout"
        cancelLabel="Keep going"
        {...handlers}
      />
    );
  }

  const mainSets = getMainSets(state.sets);
  const finishedCount = mainSets.filter((set) => set.isFinished).length;
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title="Quit this workout?"
      message={`You’ve finished ${finishedCount} of ${formatCount(mainSets.length, 'set')}. It will be saved as incomplete.`}
      confirmLabel="Quit and save"
      cancelLabel="Keep going"
      {...handlers}
    />
  );
}
