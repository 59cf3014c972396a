import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  color?: string;
  icon?: IconName;
}

export function Tag({ label, color = colors.accent, icon }: TagProps): ReactElement {
  return (
    <View
      className="flex-row items-center gap-1 self-start rounded-tag px-2 py-[3px]"
      style={{ backgroundColor: applyOpacity(color, 0.13) }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" className="font-semibold" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
