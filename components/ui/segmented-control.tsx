import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  'aria-label': string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  'aria-label': accessibilityLabel,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={mergeClasses('flex-row rounded-input bg-raised', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.inverse : colors.subdued;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={mergeClasses(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-1',
                isSelected ? 'bg-accent' : 'bg-transparent',
              )}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
                style={{ color }}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
