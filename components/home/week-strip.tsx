import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { addDays, formatLocalDate, getWeekStart, type LocalDate } from '@/lib/domain/local-date';
import { useRestDates } from '@/hooks/use-rest-dates';
import { WEEK_DAY_COUNT } from '@/lib/domain/reports/weekly-activity';

const MARKS = {
  trained: {
    label: 'workout done',
    className: 'border-accent bg-accent',
    icon: 'check-bold',
    color: colors.inverse,
  },
  rest: {
    label: 'rest day',
    className: 'border-warning/35 bg-warning/8',
    icon: 'moon-waning-crescent',
    color: colors.warning,
  },
} as const;

interface WeekDay {
  date: LocalDate;
  mark?: keyof typeof MARKS;
}

function useWeekDays(today: LocalDate): WeekDay[] {
  const sessions = useStore((state) => state.sessions);
  const restDates = useRestDates();

  return useMemo(() => {
    const weekStart = getWeekStart(today);
    const trainedDates = sessions
      .filter(({ localDate, status }) => localDate >= weekStart && status === 'complete')
      .map(({ localDate }) => localDate);
    return Array.from({ length: WEEK_DAY_COUNT }, (_, offset): WeekDay => {
      const date = addDays(weekStart, offset);
      if (trainedDates.includes(date)) return { date, mark: 'trained' };
      return { date, mark: restDates.includes(date) ? 'rest' : undefined };
    });
  }, [restDates, sessions, today]);
}

export function WeekStrip(): ReactElement {
  const today = useStore((state) => state.today);

  return (
    <View className="flex-row justify-between pb-1">
      {useWeekDays(today).map(({ date, mark }) => {
        const style = mark && MARKS[mark];
        const isToday = date === today;
        const description = [formatLocalDate(date, 'dddd D'), isToday && 'today', style?.label];
        return (
          <View
            key={date}
            accessible
            aria-label={description.filter(Boolean).join(', ')}
            className="items-center gap-1.5"
          >
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className={mergeClasses(isToday && 'font-bold text-accent')}
            >
              {formatLocalDate(date, 'ddd')}
            </Text>
            <View
              className={mergeClasses(
                'h-9 w-9 items-center justify-center rounded-full border border-border bg-card',
                isToday && 'border-2 border-accent',
                style?.className,
              )}
            >
              {style ? (
                <Icon name={style.icon} size={18} color={style.color} />
              ) : (
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.3}
                  className={mergeClasses(!isToday && 'text-secondary')}
                >
                  {formatLocalDate(date, 'D')}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
