import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';

interface StageButtonProps {
  title: string;
  caption: string;
  icon?: IconName;
  color?: string;
  /** Defaults to `title` followed by `caption`. */
  'aria-label'?: string;
  onPress: () => void;
}

/** Two short lines keep the button narrow enough to fit beside the coach on a 320 pt screen. */
export function StageButton({
  title,
  caption,
  icon,
  color = colors.foreground,
  'aria-label': accessibilityLabel = `${title} ${caption}`,
  onPress,
}: StageButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={accessibilityLabel}
      haptic="selection"
      className="min-h-12 items-center justify-center rounded-row border bg-card/90 px-2.5 py-1"
      style={{ borderColor: applyOpacity(color, 0.22) }}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant={icon ? 'rowTitle' : 'cardTitle'}
          maxFontSizeMultiplier={1.2}
          className="leading-[22px]"
          style={{ color }}
        >
          {title}
        </Text>
      </View>
      <Text variant="meta" maxFontSizeMultiplier={1.2} className="leading-[16px] text-subdued">
        {caption}
      </Text>
    </Pressable>
  );
}
