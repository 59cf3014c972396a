import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useStore } from '@/hooks/use-store';
import type { LocalDate } from '@/lib/domain/local-date';
import { getMonthStart, getMonthStatuses } from '@/lib/domain/reports/calendar-month';
import { getSessionDateRange } from '@/lib/domain/reports/session-dates';
import type { Session } from '@/lib/domain/session';

import { CalendarLegendMark, type DayMarking } from './calendar-day';
import { MonthCalendar } from './month-calendar';
import { formatDayLabel } from './report-labels';
import { SessionRow } from './session-row';

const STATUS_MARKINGS: Record<Session['status'], DayMarking> = {
  complete: { marked: true, accessibilityLabel: 'workout complete' },
  incomplete: { inactive: true, accessibilityLabel: 'workout incomplete' },
};

export function CalendarCard(): ReactElement {
  const navigation = useNavigation();
  const sessions = useStore((state) => state.sessions);
  const today = useStore((state) => state.today);
  // Until the user chooses otherwise, both follow `today` across midnight.
  const [chosenMonthStart, setChosenMonthStart] = useState<LocalDate>();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const monthStart = chosenMonthStart ?? getMonthStart(today);
  const selectedDate = chosenDate ?? today;

  const dateRange = useMemo(() => getSessionDateRange(sessions, today), [sessions, today]);
  const markings = useMemo(() => {
    const statuses = [...getMonthStatuses(sessions, monthStart)];
    return Object.fromEntries(statuses.map(([date, status]) => [date, STATUS_MARKINGS[status]]));
  }, [sessions, monthStart]);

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
      <View aria-hidden className="flex-row items-center justify-center gap-1.5">
        <CalendarLegendMark isFilled />
        <Text variant="caption" className="mr-3">
          Complete
        </Text>
        <CalendarLegendMark isFilled={false} />
        <Text variant="caption">Incomplete</Text>
      </View>
      <DaySessions date={selectedDate} today={today} sessions={sessions} />
    </Card>
  );
}

interface DaySessionsProps {
  date: LocalDate;
  today: LocalDate;
  sessions: readonly Session[];
}

function DaySessions({ date, today, sessions }: DaySessionsProps): ReactElement {
  const daySessions = sessions.filter(({ localDate }) => localDate === date);

  return (
    <View aria-live="polite" className="gap-2 border-t border-divider pt-3">
      <Text variant="overline">{formatDayLabel(date, today)}</Text>
      {daySessions.map((session) => (
        <SessionRow key={session.id} session={session} className="border-transparent bg-raised" />
      ))}
      {daySessions.length === 0 && (
        <Text variant="bodySmall" className="text-secondary">
          {date === today
            ? 'No workout yet. Finish one and today is marked for you.'
            : 'No workout on this day.'}
        </Text>
      )}
    </View>
  );
}
