import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Longer values use a smaller font, so that three tiles fit a 320 pt screen. */
const MAX_FULL_SIZE_LENGTH = 5;

interface StatTileProps {
  icon: IconName;
  value: string;
  label: string;
  color?: string;
  className?: string;
}

/** Shares the width of a `flex-row gap-2` parent with its siblings. */
export function StatTile({
  icon,
  value,
  label,
  color = colors.accent,
  className,
}: StatTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={mergeClasses(
        'flex-1 items-center gap-0.5 rounded-card border border-border bg-card px-1.5 py-3',
        className,
      )}
    >
      <Icon name={icon} size={20} color={color} />
      <View className="min-h-[30px] w-full items-center justify-center">
        <Text
          variant="stat"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={mergeClasses(value.length > MAX_FULL_SIZE_LENGTH && 'text-[18px]')}
        >
          {value}
        </Text>
      </View>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}
