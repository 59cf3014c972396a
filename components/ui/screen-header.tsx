import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a Back button and makes the title compact, as on every pushed screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {onBack && <IconButton icon="chevron-left" aria-label="Back" onPress={onBack} />}
      <View className="flex-1">
        <Text role="heading" variant={onBack ? 'cardTitle' : 'screenTitle'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
