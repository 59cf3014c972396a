import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';

import { ExportRow } from './export-row';
import { RestoreFlow } from './restore-flow';

export function BackupSettings(): ReactElement {
  return (
    <SettingsGroup
      title="Backup"
      footnote="Your data lives only on this phone. A backup file moves it to a new one."
    >
      <ExportRow />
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
