import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { colors } from '@/constants/theme';
import { AppStoreContext } from '@/hooks/use-store';
import type { Services } from '@/lib/services/services';
import { loadUserData } from '@/lib/store/actions/lifecycle';
import { createAppStore } from '@/lib/store/create-app-store';

import { AppContent } from './app-content';
import { LaunchGate } from './launch-gate';

export function App({ services }: { services: Services }): ReactElement {
  // The store is above the error boundary, so that recovering from an error loses no unsaved data.
  const store = useMemo(() => createAppStore(services), [services]);

  useEffect(() => {
    void loadUserData(store);
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppStoreContext value={store}>
          <LaunchGate>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </LaunchGate>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } });
