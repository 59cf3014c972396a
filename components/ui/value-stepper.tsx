import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { StepButton } from './step-button';
import { Text } from './text';

interface ValueStepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  unit: string;
  /** A button without a handler is disabled. */
  onDecrease?: () => void;
  onIncrease?: () => void;
  /** Makes the value a button, which opens a way to type it. */
  onEdit?: () => void;
}

/** Stacks the unit under the value, so that two steppers share a 320 pt row. */
export function ValueStepper({
  label,
  value,
  unit,
  onDecrease,
  onIncrease,
  onEdit,
}: ValueStepperProps): ReactElement {
  const accessibilityLabel = `${label}: ${value} ${unit}`;
  const readout = (
    <>
      <Text variant="cardTitle" isTabular maxFontSizeMultiplier={1.2} className="leading-[22px]">
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2} className="leading-[14px]">
        {unit}
      </Text>
    </>
  );

  return (
    <View className="flex-1 flex-row items-center rounded-input bg-raised">
      <StepButton direction="decrease" label={label} onPress={onDecrease} />
      {onEdit ? (
        <Pressable
          aria-label={accessibilityLabel}
          aria-live="polite"
          accessibilityHint="Lets you type a number"
          onPress={onEdit}
          className="min-h-11 flex-1 items-center justify-center border-x border-divider"
        >
          {readout}
        </Pressable>
      ) : (
        <View
          accessible
          aria-label={accessibilityLabel}
          aria-live="polite"
          className="-mx-2 flex-1 items-center"
          style={{ pointerEvents: 'none' }}
        >
          {readout}
        </View>
      )}
      <StepButton direction="increase" label={label} onPress={onIncrease} />
    </View>
  );
}
