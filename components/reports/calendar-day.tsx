import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Pressable } from '@/components/ui/pressable';
import { applyOpacity, colors, fonts } from '@/constants/theme';
import { formatLocalDate } from '@/lib/domain/local-date';

/** The members of the library's marking object that the app uses. */
export interface DayMarking {
  /** Draws a filled circle. */
  marked?: boolean;
  /** Draws a dashed ring. */
  inactive?: boolean;
  selected?: boolean;
  today?: boolean;
  /** Read after the date. */
  accessibilityLabel?: string;
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

const CIRCLE_SIZE = 32;
const RING_SIZE = 40;
/** Larger digits would leave the circle; the accessibility label carries the full date. */
const MAX_FONT_SCALE = 1.3;

// A month mounts 31 cells while the tab opens, so they use a style sheet instead of classes.
export function CalendarDay({
  date,
  state,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement | null {
  if (!date) return null;
  const { marked, inactive, selected = false, today, accessibilityLabel } = marking;
  const isDisabled = state === 'disabled';
  const dateLabel = formatLocalDate(date.dateString, 'dddd D MMMM YYYY');

  return (
    <Pressable
      aria-label={[dateLabel, today && 'today', accessibilityLabel].filter(Boolean).join(', ')}
      aria-selected={selected}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress?.(date)}
      className="h-11 w-full items-center justify-center"
    >
      {selected && <View style={styles.selectionRing} />}
      <View style={[styles.circle, marked && styles.filled, inactive && styles.dashed]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.number,
            isDisabled && styles.disabledNumber,
            today && styles.todayNumber,
            marked && styles.filledNumber,
          ]}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}

export function CalendarLegendMark({ isFilled }: { isFilled: boolean }): ReactElement {
  return <View style={[styles.legendMark, isFilled ? styles.filled : styles.dashed]} />;
}

const styles = StyleSheet.create({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectionRing: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.foreground,
  },
  legendMark: { width: 14, height: 14, borderRadius: 7 },
  filled: { backgroundColor: colors.accent },
  dashed: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  number: { fontFamily: fonts.medium, fontSize: 14, color: colors.foreground },
  disabledNumber: { color: colors.outline },
  todayNumber: { fontFamily: fonts.extrabold, color: colors.accent },
  filledNumber: { fontFamily: fonts.bold, color: colors.inverse },
});
