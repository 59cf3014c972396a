import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { applyOpacity, colors, fonts } from '@/constants/theme';
import { formatLocalDate } from '@/lib/domain/local-date';
import type { DayActivity } from '@/lib/domain/reports/calendar-month';

/** The library passes each value of `markedDates` to the day component unchanged. */
export interface DayMarking {
  activity?: DayActivity;
  selected?: boolean;
  today?: boolean;
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

const ACTIVITY_DESCRIPTIONS: Record<DayActivity, string> = {
  complete: 'workout complete',
  incomplete: 'workout incomplete',
  rest: 'rest day',
};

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
  const { activity, selected = false, today } = marking;
  const isDisabled = state === 'disabled';
  const labelParts = [
    formatLocalDate(date.dateString, 'dddd D MMMM YYYY'),
    today && 'today',
    activity && ACTIVITY_DESCRIPTIONS[activity],
  ];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={selected}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress?.(date)}
      className="h-11 w-full items-center justify-center"
    >
      {selected && <View style={styles.selectionRing} />}
      <View style={[styles.circle, activity && styles[activity]]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.number,
            isDisabled && styles.disabledNumber,
            today && styles.todayNumber,
            activity === 'complete' && styles.completeNumber,
          ]}
        >
          {date.day}
        </Text>
        {activity === 'rest' && (
          <View style={styles.restBadge}>
            <RestIcon />
          </View>
        )}
      </View>
    </Pressable>
  );
}

export function CalendarLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
      <LegendItem label="Complete">
        <View style={[styles.legendMark, styles.complete]} />
      </LegendItem>
      <LegendItem label="Incomplete">
        <View style={[styles.legendMark, styles.incomplete]} />
      </LegendItem>
      <LegendItem label="Rest">
        <RestIcon />
      </LegendItem>
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}

function RestIcon(): ReactElement {
  return <Icon name="moon-waning-crescent" size={13} color={colors.warning} />;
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
  legendLabel: { fontFamily: fonts.medium, fontSize: 12, color: colors.secondary },
  rest: { borderWidth: 1, borderColor: applyOpacity(colors.warning, 0.5) },
  restBadge: { position: 'absolute', top: -3, right: -3 },
  complete: { backgroundColor: colors.accent },
  incomplete: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  number: { fontFamily: fonts.medium, fontSize: 14, color: colors.foreground },
  disabledNumber: { color: colors.outline },
  todayNumber: { fontFamily: fonts.extrabold, color: colors.accent },
  completeNumber: { fontFamily: fonts.bold, color: colors.inverse },
});
