import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { FONT_ASSETS } from '@/constants/font-assets';
import { useAction, useStore } from '@/hooks/use-store';
import { loadUserData } from '@/lib/store/actions/lifecycle';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useStore((state) => state.loadStatus);
  const retryLoad = useAction(loadUserData);
  const isSettled = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (loadStatus === 'ready') return children;
  return (
    <Screen contentClassName="justify-center">
      <EmptyState
        icon="database-alert-outline"
        title="Your data didn’t open"
        message="This phone’s storage isn’t answering. Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: () => void retryLoad() }}
      />
    </Screen>
  );
}
