import type { ReactElement } from 'react';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardDialogProps {
  isConfirming: boolean;
  discard: () => void;
  keepEditing: () => void;
}

/** Takes the result of `useDiscardGuard` as its props. */
export function DiscardDialog({
  isConfirming,
  discard,
  keepEditing,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isConfirming}
      title="Discard changes?"
      message="Your changes haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discard}
      onCancel={keepEditing}
    />
  );
}
