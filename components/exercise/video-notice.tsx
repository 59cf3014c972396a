import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

interface VideoNoticeProps {
  isLoading: boolean;
  onRetry: () => void;
}

export function VideoNotice({ isLoading, onRetry }: VideoNoticeProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-border bg-raised pl-3.5"
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      ) : (
        <Icon name="cloud-off-outline" size={18} color={colors.warning} />
      )}
      <Text variant="meta" className="shrink text-foreground">
        {isLoading ? 'Loading video…' : 'Video unavailable offline'}
      </Text>
      {isLoading ? (
        <View className="w-2" />
      ) : (
        <IconButton
          icon="refresh"
          variant="plain"
          color={colors.accent}
          aria-label="Retry video"
          onPress={onRetry}
          className="-ml-2"
        />
      )}
    </View>
  );
}
