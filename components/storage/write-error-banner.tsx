import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAction, useStore } from '@/hooks/use-store';
import { retryFailedWrites } from '@/lib/store/actions/lifecycle';

const TITLE = 'Changes aren’t saved yet';

/** Stays below every screen, covering none of it, while changes exist only in memory. */
export function WriteErrorBanner(): ReactElement | null {
  const hasWriteError = useStore((state) => state.hasWriteError);
  const retryWrites = useAction(retryFailedWrites);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (hasWriteError) AccessibilityInfo.announceForAccessibility(TITLE);
  }, [hasWriteError]);

  if (!hasWriteError) return null;

  return (
    <View
      className="flex-row items-center gap-3 border-t border-error bg-raised px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      <Icon name="alert-circle" color={colors.error} />
      <View className="flex-1">
        <Text variant="label">{TITLE}</Text>
        <Text variant="caption">Free up space and retry before closing the app.</Text>
      </View>
      <Button label="Retry" variant="tinted" size="small" onPress={() => void retryWrites()} />
    </View>
  );
}
