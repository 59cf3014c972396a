import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { formatCount } from '@/constants/labels';

interface LockedItemsDialogProps {
  lockedItemCount: number;
  onUnlock: () => void;
  /** Absent when every item is locked. */
  onStartWithout?: () => void;
  onClose: () => void;
}

export function LockedItemsDialog({
  lockedItemCount,
  onUnlock,
  onStartWithout,
  onClose,
}: LockedItemsDialogProps): ReactElement {
  const pronoun = lockedItemCount === 1 ? 'it' : 'them';

  function handleStartWithout(): void {
    onClose();
    onStartWithout?.();
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={`${formatCount(lockedItemCount, 'exercise needs', 'exercises need')} Premium`}
      message={
        onStartWithout
          ? `Unlock ${pronoun}, or train without ${pronoun} today. Your workout stays as you saved it.`
          : `This workout has only Premium exercises. Unlock ${pronoun}, or edit the workout to add free ones.`
      }
      actions={
        <>
          <Button label="Unlock Premium" size="medium" onPress={onUnlock} />
          {onStartWithout && (
            <Button
              label={`Start without ${pronoun}`}
              variant="outlined"
              size="medium"
              onPress={handleStartWithout}
            />
          )}
          <Button label="Not now" variant="text" size="medium" onPress={onClose} />
        </>
      }
    />
  );
}
