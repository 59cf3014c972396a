import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { Icon } from './icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'radio' | 'checkbox';
}

export function SelectionMark({ isSelected, shape = 'radio' }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center border-2',
        shape === 'radio' ? 'rounded-full' : 'rounded-[7px]',
        isSelected ? 'border-accent bg-accent' : 'border-outline bg-transparent',
      )}
    >
      {isSelected && <Icon name="check-bold" size={15} color={colors.inverse} />}
    </View>
  );
}
