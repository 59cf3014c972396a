import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color={colors.error} />
      <Text role="alert" variant="meta" className="shrink text-error">
        {message}
      </Text>
    </View>
  );
}
