import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { reportOpenFailure } from '@/components/ui/external-page';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-store';

interface PaywallLinksProps {
  onRestore: () => void;
  isRestoring: boolean;
  isRestoreDisabled: boolean;
}

export function PaywallLinks({
  onRestore,
  isRestoring,
  isRestoreDisabled,
}: PaywallLinksProps): ReactElement {
  const { termsUrl, privacyPolicyUrl } = useServices().config;

  return (
    <View className="-my-2 flex-row flex-wrap justify-center gap-x-4">
      <Pressable
        aria-label="Restore purchases"
        aria-busy={isRestoring}
        disabled={isRestoreDisabled}
        onPress={onRestore}
        className="min-h-11 justify-center"
      >
        <Text variant="label" className={isRestoreDisabled ? 'text-secondary' : 'text-accent'}>
          {isRestoring ? 'Restoring…' : 'Restore purchases'}
        </Text>
      </Pressable>
      {termsUrl ? <PolicyLink label="Terms" aria-label="Terms of Use" url={termsUrl} /> : null}
      {privacyPolicyUrl ? (
        <PolicyLink label="Privacy" aria-label="Privacy Policy" url={privacyPolicyUrl} />
      ) : null}
    </View>
  );
}

interface PolicyLinkProps {
  label: string;
  'aria-label': string;
  url: string;
}

function PolicyLink({ label, url, ...props }: PolicyLinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => reportOpenFailure(Linking.openURL(url))}
      className="min-h-11 min-w-11 items-center justify-center"
      {...props}
    >
      <Text variant="label" className="text-subdued">
        {label}
      </Text>
    </Pressable>
  );
}
