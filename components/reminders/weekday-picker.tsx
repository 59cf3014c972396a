import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** Indexed by day number, with Sunday = 0. */
const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    // Seven targets need the row's side padding as well.
    <View className="-mx-2 flex-row">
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
            className="min-h-11 flex-1 items-center justify-center px-0.5"
          >
            <View
              className={mergeClasses(
                'aspect-square w-full max-w-[40px] items-center justify-center rounded-full border',
                isSelected ? 'border-accent bg-accent' : 'border-outline bg-raised',
              )}
            >
              <Text
                variant="meta"
                maxFontSizeMultiplier={1.2}
                className={mergeClasses('font-bold', isSelected ? 'text-inverse' : 'text-subdued')}
              >
                {DAY_NAMES[day].slice(0, 2)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
