import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-store';
import { exportBackup } from '@/lib/store/actions/backup';

import { RestoreFlow } from './restore-flow';

export function BackupSettings(): ReactElement {
  const shareBackup = useAction(exportBackup);

  function handleExport(): void {
    shareBackup().catch(() =>
      showToast('The backup couldn’t be shared. Try again.', { tone: 'error' }),
    );
  }

  return (
    <SettingsGroup
      title="Backup"
      footnote="Your data lives only on this phone. A backup file moves it to a new one."
    >
      <SettingsRow icon="tray-arrow-up" title="Export backup" onPress={handleExport} />
      <RestoreFlow
        renderTrigger={(onPress, isBusy) => (
          <SettingsRow
            icon="tray-arrow-down"
            title="Restore from backup"
            value={isBusy ? 'Opening…' : undefined}
            onPress={onPress}
          />
        )}
      />
    </SettingsGroup>
  );
}
