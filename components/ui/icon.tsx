import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.foreground }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
