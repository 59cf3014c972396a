import type { ReactElement } from 'react';

import { HomeAd } from '@/components/ads/home-ad';
import { HomeBanner } from '@/components/home/home-banner';
import { HomeHeader } from '@/components/home/home-header';
import { PlanCard } from '@/components/home/plan-card';
import { PlanDaysCard } from '@/components/home/plan-days-card';
import { StockPlanSection } from '@/components/home/stock-plan-section';
import { WeekStrip } from '@/components/home/week-strip';
import { RoutineSection } from '@/components/routines/routine-section';
import { BelowFold } from '@/components/ui/below-fold';
import { Screen } from '@/components/ui/screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<HomeHeader />}>
      <WeekStrip />
      <HomeBanner />
      <PlanCard />
      <PlanDaysCard />
      <BelowFold>
        <RoutineSection />
        <StockPlanSection />
        {/* Last, so that an ad that arrives late or never moves nothing. */}
        <HomeAd />
      </BelowFold>
    </Screen>
  );
}
