import type { ReactElement } from 'react';
import { Switch } from 'react-native';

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
    <SettingsRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={handleValueChange}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.foreground}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
