import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupSettings } from '@/components/backup/backup-settings';
import { HealthSyncSettings } from '@/components/health/health-sync-settings';
import { PremiumCard } from '@/components/premium/premium-card';
import { ReminderSettings } from '@/components/reminders/reminder-settings';
import { CoachSettings } from '@/components/settings/coach-settings';
import { ProfileCard } from '@/components/settings/profile-card';
import { ResetSettings } from '@/components/settings/reset-settings';
import { TrainingSettings } from '@/components/settings/training-settings';
import { WorkoutSettings } from '@/components/settings/workout-settings';
import { BelowFold } from '@/components/ui/below-fold';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />}>
      <ProfileCard />
      <PremiumCard />
      <TrainingSettings />
      <CoachSettings />
      <BelowFold>
        <WorkoutSettings />
        <ReminderSettings />
        <HealthSyncSettings />
        <BackupSettings />
        <SettingsGroup title="App">
          <SettingsRow
            icon="information"
            title="About Pairlift"
            description="Privacy, health notice and licences"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
        <ResetSettings />
      </BelowFold>
    </Screen>
  );
}
