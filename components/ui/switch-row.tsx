import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { colors } from '@/constants/theme';

import { useHaptics } from './haptics';
import type { IconName } from './icon';
import { SettingsRow } from './settings-row';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();

  function handleValueChange(nextValue: boolean): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    // The platform switch is under 44 pt high, so the whole row toggles it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : () => handleValueChange(!value)}
      className="active:bg-raised"
    >
      <SettingsRow
        {...rowProps}
        trailing={
          <Switch
            // Unlike View, the native Switch does not translate `aria-*` props.
            accessible
            accessibilityLabel={rowProps.title}
            accessibilityState={{ checked: value }}
            value={value}
            disabled={isDisabled}
            onValueChange={handleValueChange}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={colors.foreground}
            ios_backgroundColor={colors.outline}
          />
        }
      />
    </Pressable>
  );
}
