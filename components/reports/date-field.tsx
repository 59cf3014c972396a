import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { LocalDate } from '@/lib/domain/local-date';
import { getMonthStart } from '@/lib/domain/reports/calendar-month';

import { MonthCalendar } from './month-calendar';
import { formatDayLabel } from './report-labels';

interface DateFieldProps {
  value: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Dates after `today` cannot be chosen. */
export function DateField({ value, today, onChange }: DateFieldProps): ReactElement {
  // Null while the calendar is closed.
  const [monthStart, setMonthStart] = useState<LocalDate | null>(null);
  const valueLabel = formatDayLabel(value, today);

  function selectDate(date: LocalDate): void {
    onChange(date);
    setMonthStart(null);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" className="text-subdued">
        Date
      </Text>
      <Pressable
        aria-label={`Date, ${valueLabel}`}
        onPress={() => setMonthStart(getMonthStart(value))}
        className="min-h-12 flex-row items-center gap-2 rounded-input border border-outline bg-raised px-3"
      >
        <Icon name="calendar-blank-outline" size={20} color={colors.secondary} />
        <Text className="flex-1 font-medium text-foreground">{valueLabel}</Text>
        <Icon name="chevron-down" size={20} color={colors.secondary} />
      </Pressable>
      {monthStart !== null && (
        <Sheet isOpen title="Choose a date" onClose={() => setMonthStart(null)}>
          <MonthCalendar
            monthStart={monthStart}
            onMonthChange={setMonthStart}
            today={today}
            selectedDate={value}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </View>
  );
}
