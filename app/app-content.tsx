import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PremiumProvider } from '@/components/premium/premium-provider';
import { WriteErrorBanner } from '@/components/storage/write-error-banner';
import { type HapticKind, HapticsContext } from '@/components/ui/haptics';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { ToastHost } from '@/components/ui/toast';
import { useAppStore } from '@/hooks/use-store';

import { NAVIGATION_THEME } from './navigation/navigation-theme';
import { StackNavigator } from './navigation/stack-navigator';
import { ServiceHost } from './service-host';

/** The providers and the navigator, mounted once the stored data has loaded. */
export function AppContent(): ReactElement {
  const store = useAppStore();
  const playHaptic = useCallback(
    (kind: HapticKind) => {
      if (store.getState().settings.hapticsEnabled) store.services.cuePlayer.playHaptic(kind);
    },
    [store],
  );

  return (
    <HapticsContext value={playHaptic}>
      {/* Measures its own insets, so that the bottom one is zero while the banner covers it. */}
      <SafeAreaProvider>
        <NavigationContainer theme={NAVIGATION_THEME}>
          <PremiumProvider>
            <SheetProvider>
              <StackNavigator />
              <ServiceHost />
            </SheetProvider>
          </PremiumProvider>
        </NavigationContainer>
        <ToastHost />
      </SafeAreaProvider>
      <WriteErrorBanner />
    </HapticsContext>
  );
}
