import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** Indexed by day number, with Sunday = 0. */
const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** A narrower screen cannot fit seven 44 pt targets in one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <View className={isSingleRow ? '-mx-2 flex-row' : '-mx-0.5 flex-row flex-wrap'}>
      {DAYS_FROM_MONDAY.map((day) => {
        const isSelected = days.includes(day);
        return (
          <Pressable
            key={day}
            role="checkbox"
            aria-label={DAY_NAMES[day]}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => toggleDay(day)}
            className={mergeClasses(
              'min-h-11 items-center justify-center px-0.5',
              isSingleRow ? 'flex-1' : 'w-1/4',
            )}
          >
            <View
              className={mergeClasses(
                'h-10 items-center justify-center rounded-full border',
                isSingleRow ? 'w-10' : 'w-full',
                isSelected ? 'border-accent bg-accent' : 'border-outline bg-raised',
              )}
            >
              <Text
                variant="meta"
                maxFontSizeMultiplier={1.2}
                className={mergeClasses('font-bold', isSelected ? 'text-inverse' : 'text-subdued')}
              >
                {DAY_NAMES[day].slice(0, isSingleRow ? 2 : 3)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
