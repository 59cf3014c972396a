import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LitCover } from '@/components/plan/lit-cover';
import { MainCard } from '@/components/ui/main-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { CoverName } from '@/lib/catalog/cover-names';
import { PLAN_DAY_COUNT, type Plan } from '@/lib/domain/plan';

interface PlanCardLayoutProps {
  overline: string;
  title: string;
  cover: CoverName;
  color?: string;
  details: ReactNode;
  /** Adds the progress bar. */
  plan?: Plan;
  /** The buttons. */
  children: ReactNode;
}

export function PlanCardLayout({
  overline,
  title,
  cover,
  color = colors.accent,
  details,
  plan,
  children,
}: PlanCardLayoutProps): ReactElement {
  return (
    <MainCard stripColor={color} contentClassName="pt-3">
      <View className="flex-row items-center">
        <View className="flex-1 gap-2">
          <Text variant="overline" style={{ color }}>
            {overline}
          </Text>
          <Text role="heading" variant="mainTitle">
            {title}
          </Text>
          {details}
        </View>
        <LitCover cover={cover} color={color} className="-mr-3 h-44 w-[46%]" />
      </View>
      {plan && <PlanProgress plan={plan} color={color} />}
      {children}
    </MainCard>
  );
}

function PlanProgress({ plan, color }: { plan: Plan; color: string }): ReactElement {
  const progress = plan.status === 'completed' ? 1 : (plan.currentDay - 1) / PLAN_DAY_COUNT;

  return (
    <View className="gap-2 pb-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="meta" numberOfLines={1} className="shrink">
          {plan.title}
        </Text>
        <Text variant="meta" className="font-bold text-foreground">
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <ProgressBar aria-label="Plan progress" progress={progress} color={color} />
    </View>
  );
}
