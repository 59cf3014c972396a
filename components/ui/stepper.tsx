import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './class-names';
import { StepButton } from './step-button';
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
      <StepButton
        direction="decrease"
        label={label}
        onPress={value <= min ? undefined : () => onChange(Math.max(min, value - step))}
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
      <StepButton
        direction="increase"
        label={label}
        onPress={value >= max ? undefined : () => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
