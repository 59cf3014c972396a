import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Text } from '@/components/ui/text';
import { formatLocalDate, type LocalDate } from '@/lib/domain/local-date';
import { addMonths } from '@/lib/domain/reports/calendar-month';

import { CalendarDay, type DayMarking } from './calendar-day';
import { PeriodPager } from './period-pager';

const MONDAY = 1;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  monthStart: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
  today: LocalDate;
  /** Paging stops at the month of this date. */
  firstDate?: LocalDate;
  /** Later dates are disabled. */
  lastDate?: LocalDate;
  selectedDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  /** Only the dates of the visible month are needed. */
  markings?: Record<LocalDate, DayMarking>;
}

export function MonthCalendar({
  monthStart,
  onMonthChange,
  today,
  firstDate,
  lastDate = today,
  selectedDate,
  onSelectDate,
  markings = {},
}: MonthCalendarProps): ReactElement {
  const markedDates = { ...markings, [today]: { ...markings[today], today: true } };
  const selectedMarking = selectedDate && {
    [selectedDate]: { ...markedDates[selectedDate], selected: true },
  };

  return (
    <View className="gap-2">
      <PeriodPager
        periodName="month"
        label={formatLocalDate(monthStart, 'MMMM YYYY')}
        hasPrevious={firstDate === undefined || firstDate < monthStart}
        hasNext={addMonths(monthStart, 1) <= lastDate}
        onStep={(monthCount) => onMonthChange(addMonths(monthStart, monthCount))}
      />
      {/* Calendar adopts a new month one render late; the key changes month and marks together. */}
      <Calendar
        key={monthStart}
        initialDate={monthStart}
        maxDate={lastDate}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={{ ...markedDates, ...selectedMarking }}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </View>
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_NAMES.map((name) => (
        <Text key={name} variant="caption" numberOfLines={1} className="flex-1 text-center">
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid extends into the card's padding to keep the dates wide enough for a thumb.
  calendar: { marginHorizontal: -12, paddingLeft: 0, paddingRight: 0 },
});
