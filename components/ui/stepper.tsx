import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  className?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  className,
}: StepperProps): ReactElement {
  const valueText = formatValue(value);

  return (
    <View
      className={mergeClasses('min-h-12 flex-row items-center rounded-input bg-raised', className)}
    >
      <IconButton
        icon="minus"
        variant="plain"
        color={colors.accent}
        aria-label={`Decrease ${label}`}
        haptic="selection"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="rowTitle"
        isTabular
        aria-label={`${label}: ${valueText}`}
        aria-live="polite"
        className="min-w-11 shrink grow text-center"
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        variant="plain"
        color={colors.accent}
        aria-label={`Increase ${label}`}
        haptic="selection"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
