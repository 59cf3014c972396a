import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { reportOpenFailure } from '@/components/ui/external-page';
import { useAction, useServices } from '@/hooks/use-store';
import type { Settings } from '@/lib/domain/settings';
import { updateSettings } from '@/lib/store/actions/settings';

type HealthSyncIssue = NonNullable<Settings['healthSyncIssue']>;

function describeIssue(
  issue: HealthSyncIssue,
  platformName: string,
): { message: string; actionLabel?: string } {
  switch (issue) {
    case 'refused':
      return {
        message: `Sync is off because Pairlift isn’t allowed to add workouts. Allow it in ${platformName}, then turn sync on again.`,
        actionLabel: `Open ${platformName}`,
      };
    case 'notInstalled':
      return {
        message: `${platformName} needs to be installed or updated before Pairlift can sync.`,
        actionLabel: `Get ${platformName}`,
      };
    case 'unsupported':
      return { message: `${platformName} isn’t available on this device.` };
    case 'unreachable':
      return { message: `${platformName} didn’t respond. Try turning sync on again in a moment.` };
  }
}

export function HealthIssueBanner({ issue }: { issue: HealthSyncIssue }): ReactElement {
  const { healthSync } = useServices();
  const saveSettings = useAction(updateSettings);
  const { message, actionLabel } = describeIssue(issue, healthSync.platformName);

  return (
    <Banner
      tone="warning"
      message={message}
      action={
        actionLabel
          ? { label: actionLabel, onPress: () => reportOpenFailure(healthSync.openSettings()) }
          : undefined
      }
      onDismiss={() => saveSettings({ healthSyncIssue: undefined })}
      className="mx-4 mb-4"
    />
  );
}
