import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const CONTENT_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3 p-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown under the subtitle, such as a row of tags. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Not interactive. Defaults to a chevron on a pressable row that has no `accessory`. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's press target so that screen readers reach it. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Defaults to the title and subtitle. */
  'aria-label'?: string;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  children,
  leading,
  accessory,
  onPress,
  trailing = onPress && !accessory && <Icon name="chevron-right" color={colors.secondary} />,
  isSelected,
  'aria-label': accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  className,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className={mergeClasses('flex-1 gap-1', !leading && 'pl-1.5')}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-row border',
        isSelected ? 'border-accent bg-accent/8' : 'border-border bg-card',
        className,
      )}
    >
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-label={accessibilityLabel}
          aria-checked={isSelected}
          onPress={onPress}
          className={CONTENT_CLASSES}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {accessory ? <View className="flex-row items-center pr-1.5">{accessory}</View> : null}
    </View>
  );
}
