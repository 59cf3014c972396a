import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

interface LargeNumberInputProps {
  'aria-label': string;
  unit: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  /** Fits two digits, for feet and inches. */
  isNarrow?: boolean;
}

export function LargeNumberInput({
  unit,
  isInvalid,
  isNarrow = false,
  ...inputProps
}: LargeNumberInputProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2">
      <TextInput
        {...inputProps}
        selectTextOnFocus
        inputMode={isNarrow ? 'numeric' : 'decimal'}
        maxLength={isNarrow ? 2 : 6}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1}
        selectionColor={colors.accent}
        className={mergeClasses(
          'h-[72px] rounded-card border bg-card p-0 text-center font-extrabold text-[44px] text-foreground outline-none',
          isNarrow ? 'w-[84px]' : 'w-[164px]',
          isInvalid ? 'border-error' : 'border-outline',
        )}
      />
      <Text aria-hidden variant="cardTitle" className="pb-3 text-secondary">
        {unit}
      </Text>
    </View>
  );
}
