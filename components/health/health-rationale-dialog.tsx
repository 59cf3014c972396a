import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { reportOpenFailure } from '@/components/ui/external-page';
import { useServices } from '@/hooks/use-store';

/** Health Connect opens the app from its permission screen and expects this explanation. */
export function HealthRationaleDialog(): ReactElement {
  const { healthSync, config } = useServices();
  const { privacyPolicyUrl } = config;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => healthSync.subscribeToRationaleRequests(() => setIsOpen(true)), [healthSync]);

  return (
    <Dialog
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title="Your health data"
      message={`With sync on, Pairlift adds each workout and its calories to ${healthSync.platformName}. It never reads your health data, never sends it off your phone and never uses it for ads. You can turn sync off in Settings at any time.`}
      actions={
        <>
          <Button label="Got it" size="medium" onPress={() => setIsOpen(false)} />
          {privacyPolicyUrl ? (
            <Button
              label="Privacy Policy"
              variant="outlined"
              size="medium"
              onPress={() => reportOpenFailure(Linking.openURL(privacyPolicyUrl))}
            />
          ) : null}
        </>
      }
    />
  );
}
