import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useAction, useServices, useStore } from '@/hooks/use-store';
import { getHealthQueue } from '@/lib/domain/health-queue';
import { enableHealthSync, pushHealthQueue } from '@/lib/store/actions/health-sync';
import { updateSettings } from '@/lib/store/actions/settings';

import { HealthIssueBanner } from './health-issue-banner';

export function HealthSyncSettings(): ReactElement {
  const { platformName } = useServices().healthSync;
  const { healthSync, healthSyncIssue } = useStore((state) => state.settings);
  const queuedCount = useStore((state) => getHealthQueue(state.sessions, state.settings).length);
  const saveSettings = useAction(updateSettings);
  const enable = useAction(enableHealthSync);
  const [isRequesting, setIsRequesting] = useState(false);

  async function handleToggle(isEnabled: boolean): Promise<void> {
    if (!isEnabled) return saveSettings({ healthSync: false });
    setIsRequesting(true);
    await enable();
    setIsRequesting(false);
  }

  return (
    <SettingsGroup
      title="Health"
      footnote={`Pairlift adds new workouts and their calories to ${platformName}. It never reads your health data.`}
    >
      <View>
        <SwitchRow
          icon="heart-pulse"
          iconColor={colors.error}
          title={`Sync to ${platformName}`}
          description={isRequesting ? 'Connecting…' : undefined}
          value={healthSync || isRequesting}
          isDisabled={isRequesting}
          onChange={handleToggle}
        />
        {healthSyncIssue && <HealthIssueBanner issue={healthSyncIssue} />}
      </View>
      {queuedCount > 0 && <HealthQueueRow queuedCount={queuedCount} />}
    </SettingsGroup>
  );
}

function HealthQueueRow({ queuedCount }: { queuedCount: number }): ReactElement {
  const { platformName } = useServices().healthSync;
  const pushQueue = useAction(pushHealthQueue);
  const [isPushing, setIsPushing] = useState(false);

  async function handleRetry(): Promise<void> {
    setIsPushing(true);
    await pushQueue();
    setIsPushing(false);
  }

  return (
    <SettingsRow
      icon="sync"
      iconColor={colors.warning}
      title={`${formatCount(queuedCount, 'workout')} waiting to sync`}
      description={`${platformName} didn’t respond. Tap to try again now.`}
      trailing={
        isPushing ? <ActivityIndicator aria-label="Syncing" color={colors.accent} /> : undefined
      }
      onPress={isPushing ? undefined : handleRetry}
    />
  );
}
