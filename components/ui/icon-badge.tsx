import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  color?: string;
  size?: number;
}

/** An icon on a rounded square tinted with its own colour. */
export function IconBadge({
  icon,
  color = colors.accent,
  size = 40,
}: IconBadgeProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(color, 0.14),
      }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}
