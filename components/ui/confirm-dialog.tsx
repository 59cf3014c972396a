import type { ReactElement, ReactNode } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            size="medium"
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outlined" size="medium" onPress={onCancel} />
        </>
      }
    />
  );
}
