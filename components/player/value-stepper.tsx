import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

interface ValueStepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  unit: string;
  /** A button without a handler is disabled. */
  onDecrease?: () => void;
  onIncrease?: () => void;
}

/** Stacks the unit under the value, so that two steppers share a 320 pt row. */
export function ValueStepper({
  label,
  value,
  unit,
  onDecrease,
  onIncrease,
}: ValueStepperProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center rounded-input bg-raised">
      <IconButton
        icon="minus"
        variant="plain"
        color={colors.accent}
        aria-label={`Decrease ${label}`}
        haptic="selection"
        isDisabled={!onDecrease}
        onPress={() => onDecrease?.()}
      />
      <View
        accessible
        aria-label={`${label}: ${value} ${unit}`}
        aria-live="polite"
        className="-mx-2 flex-1 items-center"
        style={{ pointerEvents: 'none' }}
      >
        <Text variant="cardTitle" isTabular maxFontSizeMultiplier={1.2} className="leading-[22px]">
          {value}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="leading-[14px]">
          {unit}
        </Text>
      </View>
      <IconButton
        icon="plus"
        variant="plain"
        color={colors.accent}
        aria-label={`Increase ${label}`}
        haptic="selection"
        isDisabled={!onIncrease}
        onPress={() => onIncrease?.()}
      />
    </View>
  );
}
