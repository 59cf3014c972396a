import type { ReactElement } from 'react';

import { BmiCard } from '@/components/reports/bmi-card';
import { CalendarCard } from '@/components/reports/calendar-card';
import { PersonalBestsCard } from '@/components/reports/personal-bests-card';
import { StreakCard } from '@/components/reports/streak-card';
import { TotalsRow } from '@/components/reports/totals-row';
import { WeeklyCard } from '@/components/reports/weekly-card';
import { WeightCard } from '@/components/reports/weight-card';
import { BelowFold } from '@/components/ui/below-fold';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ReportsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<ScreenHeader title="Reports" />}>
      <TotalsRow />
      <StreakCard />
      <CalendarCard />
      <BelowFold>
        <WeeklyCard />
        <WeightCard />
        <BmiCard />
        <PersonalBestsCard />
      </BelowFold>
    </Screen>
  );
}
