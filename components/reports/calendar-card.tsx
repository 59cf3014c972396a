import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRestDates } from '@/hooks/use-rest-dates';
import { useStore } from '@/hooks/use-store';
import type { LocalDate } from '@/lib/domain/local-date';
import { getMonthActivities, getMonthStart } from '@/lib/domain/reports/calendar-month';
import { getSessionDateRange } from '@/lib/domain/reports/session-dates';
import type { Session } from '@/lib/domain/session';

import { CalendarLegend } from './calendar-day';
import { MonthCalendar } from './month-calendar';
import { formatDayLabel } from './report-labels';
import { SessionRow } from './session-row';

export function CalendarCard(): ReactElement {
  const navigation = useNavigation();
  const sessions = useStore((state) => state.sessions);
  const today = useStore((state) => state.today);
  const restDates = useRestDates();
  // Until the user chooses otherwise, both follow `today` across midnight.
  const [chosenMonthStart, setChosenMonthStart] = useState<LocalDate>();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const monthStart = chosenMonthStart ?? getMonthStart(today);
  const selectedDate = chosenDate ?? today;

  const dateRange = useMemo(() => getSessionDateRange(sessions, today), [sessions, today]);
  const markings = useMemo(() => {
    const activities = [...getMonthActivities(sessions, restDates, monthStart)];
    return Object.fromEntries(activities.map(([date, activity]) => [date, { activity }]));
  }, [sessions, restDates, monthStart]);

  return (
    <Card
      title="Calendar"
      action={{ label: 'History', onPress: () => navigation.navigate('History') }}
    >
      <MonthCalendar
        {...dateRange}
        monthStart={monthStart}
        onMonthChange={setChosenMonthStart}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setChosenDate}
        markings={markings}
      />
      <CalendarLegend />
      <DaySessions
        date={selectedDate}
        today={today}
        sessions={sessions}
        isRestDate={restDates.includes(selectedDate)}
      />
    </Card>
  );
}

interface DaySessionsProps {
  date: LocalDate;
  today: LocalDate;
  sessions: readonly Session[];
  isRestDate: boolean;
}

function DaySessions({ date, today, sessions, isRestDate }: DaySessionsProps): ReactElement {
  const daySessions = sessions.filter(({ localDate }) => localDate === date);
  const emptyMessage =
    date === today
      ? 'No workout yet. Finish one and today is marked for you.'
      : 'No workout on this day.';

  return (
    <View aria-live="polite" className="gap-2 border-t border-divider pt-3">
      <Text variant="overline">{formatDayLabel(date, today)}</Text>
      {daySessions.map((session) => (
        <SessionRow key={session.id} session={session} className="border-transparent bg-raised" />
      ))}
      {daySessions.length === 0 && (
        <Text variant="bodySmall" className="text-secondary">
          {isRestDate ? 'A planned rest day. It keeps your streak going.' : emptyMessage}
        </Text>
      )}
    </View>
  );
}
