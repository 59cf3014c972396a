import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is obvious, such as search; screen readers still get the label. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** For a field that shares one error message with its neighbours. */
  isInvalid?: boolean;
  icon?: IconName;
  /** A unit shown after the text. */
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  icon,
  suffix,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" className="text-subdued">
          {label}
        </Text>
      )}
      <View
        className={mergeClasses(
          'min-h-12 flex-row items-center gap-2 rounded-input border border-outline bg-raised pl-3',
          !trailing && 'pr-3',
          isFocused && 'border-accent',
          isInvalid && 'border-error',
        )}
      >
        {icon && <Icon name={icon} size={20} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          className="min-h-11 min-w-0 flex-1 px-0 py-2 font-medium text-[16px] text-foreground outline-none"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="label" className="text-secondary">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
