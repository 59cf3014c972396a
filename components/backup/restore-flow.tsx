import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useAction, useStore } from '@/hooks/use-store';
import type { BackupData } from '@/lib/domain/backup';
import { pickBackup, restoreBackup } from '@/lib/store/actions/backup';

import { BackupComparison } from './backup-comparison';
import { describeBackupFault } from './backup-messages';

type RestoreStep =
  | { kind: 'idle' | 'reading' }
  | { kind: 'confirming' | 'restoring'; backup: BackupData }
  | { kind: 'failed'; cause: string };

interface RestoreFlowProps {
  /** Renders the control that opens the file picker. */
  renderTrigger: (onPress: () => void, isBusy: boolean) => ReactNode;
}

/** Picks a backup file, shows what it would replace, and restores it on confirmation. */
export function RestoreFlow({ renderTrigger }: RestoreFlowProps): ReactElement {
  const pick = useAction(pickBackup);
  const restore = useAction(restoreBackup);
  const hasCheckpoint = useStore((state) => state.checkpoint !== null);
  const [step, setStep] = useState<RestoreStep>({ kind: 'idle' });
  const closeDialog = (): void => setStep({ kind: 'idle' });

  async function chooseFile(): Promise<void> {
    setStep({ kind: 'reading' });
    try {
      const result = await pick();
      if (!result) closeDialog();
      else if (result.fault) setStep({ kind: 'failed', cause: describeBackupFault(result.fault) });
      else setStep({ kind: 'confirming', backup: result.data });
    } catch {
      setStep({ kind: 'failed', cause: 'This file couldn’t be opened.' });
    }
  }

  async function confirmRestore(backup: BackupData): Promise<void> {
    setStep({ kind: 'restoring', backup });
    try {
      await restore(backup);
      closeDialog();
      showToast('Backup restored');
    } catch {
      setStep({
        kind: 'failed',
        cause: 'The backup couldn’t be saved. This phone may be out of space.',
      });
    }
  }

  const checkpointNotice = hasCheckpoint ? ' Your unfinished workout is discarded.' : '';
  const isRestoring = step.kind === 'restoring';

  return (
    <>
      {renderTrigger(() => void chooseFile(), step.kind === 'reading')}
      {/* Both steps share one Dialog, because iOS can drop a modal that replaces another. */}
      {'backup' in step ? (
        <Dialog
          isOpen
          title="Restore this backup?"
          message={`It replaces your profile, settings, plans and history on this phone.${checkpointNotice}`}
          onClose={() => !isRestoring && closeDialog()}
          actions={
            <>
              <Button
                label="Replace my data"
                size="medium"
                isLoading={isRestoring}
                onPress={() => void confirmRestore(step.backup)}
              />
              <Button
                label="Cancel"
                variant="outlined"
                size="medium"
                isDisabled={isRestoring}
                onPress={closeDialog}
              />
            </>
          }
        >
          <BackupComparison backup={step.backup} />
        </Dialog>
      ) : (
        step.kind === 'failed' && (
          <Dialog
            isOpen
            title="Couldn’t restore"
            message={`${step.cause} Nothing on this phone has changed.`}
            onClose={closeDialog}
            actions={<Button label="OK" size="medium" onPress={closeDialog} />}
          />
        )
      )}
    </>
  );
}
