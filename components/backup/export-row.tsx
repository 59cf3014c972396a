import { type ReactElement, useState } from 'react';

import { formatCollectionNames } from '@/components/storage/collection-labels';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { useAction, useStore } from '@/hooks/use-store';
import { BACKUP_COLLECTION_NAMES } from '@/lib/domain/backup';
import { exportBackup } from '@/lib/store/actions/backup';

/** Asks first when the file would lack stored data that this launch could not read. */
export function ExportRow(): ReactElement {
  const unreadCollections = useStore((state) => state.unreadCollections);
  const shareBackup = useAction(exportBackup);
  const [isConfirming, setIsConfirming] = useState(false);
  const missingNames = BACKUP_COLLECTION_NAMES.filter((name) => unreadCollections.includes(name));

  function handleExport(): void {
    setIsConfirming(false);
    shareBackup().catch(() =>
      showToast('The backup couldn’t be shared. Try again.', { tone: 'error' }),
    );
  }

  return (
    <>
      <SettingsRow
        icon="tray-arrow-up"
        title="Export backup"
        onPress={missingNames.length > 0 ? () => setIsConfirming(true) : handleExport}
      />
      {isConfirming && (
        <ConfirmDialog
          isOpen
          title="Export an incomplete backup?"
          message={`Some of your ${formatCollectionNames(missingNames)} didn’t open, so it won’t be in this file. Restart or update the app to try for a full backup.`}
          confirmLabel="Export anyway"
          onConfirm={handleExport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
