import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { AppLogo } from '@/components/brand/app-logo';
import { LicenseList } from '@/components/settings/license-list';
import { Card } from '@/components/ui/card';
import { reportOpenFailure } from '@/components/ui/external-page';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { LabeledAction } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-store';

import type { ScreenProps } from '../navigation/routes';

function createLinkAction(label: string, url: string | undefined): LabeledAction | undefined {
  return url ? { label, onPress: () => reportOpenFailure(Linking.openURL(url)) } : undefined;
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { config } = useServices();

  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <View className="items-center gap-1 pb-3">
        <AppLogo size={84} />
        <Text variant="mainTitle" className="pt-2">
          Pairlift
        </Text>
        <Text variant="bodySmall">One pair of dumbbells. Thirty days.</Text>
        <Text variant="meta">Version {config.version}</Text>
      </View>
      <Card title="Your privacy" action={createLinkAction('Policy', config.privacyPolicyUrl)}>
        <Text variant="bodySmall">
          Your profile, workouts and weights stay on this phone. There is no account and no
          tracking.
        </Text>
        <Text variant="bodySmall">
          They are shared only if you export a backup or turn on health sync, which adds your
          workouts to your health app and reads nothing. Purchases go through your app store, and
          exercise videos stream only when you open them.
        </Text>
      </Card>
      <Card title="Train safely" action={createLinkAction('Terms', config.termsUrl)}>
        <Text variant="bodySmall">
          Pairlift is not medical advice. Talk to a doctor first if you are pregnant, injured or
          have a health condition. Stop if you feel pain, dizziness or chest discomfort. Calories
          and BMI are estimates.
        </Text>
      </Card>
      <LicenseList />
    </Screen>
  );
}
