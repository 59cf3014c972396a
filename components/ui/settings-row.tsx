import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Pressable } from './pressable';
import { Text } from './text';

interface SettingsRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  /** The current choice, shown at the end of the row. */
  value?: string;
  /** A compact control at the end of the row. */
  trailing?: ReactNode;
  /** A full-width control under the title. */
  children?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow({
  title,
  description,
  icon,
  iconColor,
  value,
  trailing,
  children,
  onPress,
  isDestructive = false,
}: SettingsRowProps): ReactElement {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && <IconBadge icon={icon} size={32} color={isDestructive ? colors.error : iconColor} />}
      <View className="flex-1">
        <Text
          variant="label"
          className={mergeClasses('text-[15px] leading-[20px]', isDestructive && 'text-error')}
        >
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {value ? (
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={1.1}
          className="max-w-[45%] text-right text-secondary"
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && !trailing && <Icon name="chevron-right" size={20} color={colors.secondary} />}
    </View>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          aria-label={value ? `${title}, ${value}` : title}
          accessibilityHint={description}
          onPress={onPress}
          className="active:bg-raised"
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
      {children ? <View className="gap-2 px-4 pb-3.5">{children}</View> : null}
    </View>
  );
}
