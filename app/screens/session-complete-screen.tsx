import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { BackHandler } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FeelingCard } from '@/components/session-complete/feeling-card';
import { LastSetCard } from '@/components/session-complete/last-set-card';
import { PlanProgressCard } from '@/components/session-complete/plan-progress-card';
import { RecordsCard } from '@/components/session-complete/records-card';
import { SessionHero } from '@/components/session-complete/session-hero';
import { SessionStats } from '@/components/session-complete/session-stats';
import { WeightPrompt } from '@/components/session-complete/weight-prompt';
import { WorkSummaryCard } from '@/components/session-complete/work-summary-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useSessionCompleteAd } from '@/hooks/use-session-complete-ad';
import { useStore } from '@/hooks/use-store';
import { findNewRecords } from '@/lib/domain/loads/records';

export function SessionCompleteScreen({
  navigation,
  route,
}: ScreenProps<'SessionComplete'>): ReactElement | null {
  const { sessionId } = route.params;
  const sessions = useStore((state) => state.sessions);
  const session = sessions.find(({ id }) => id === sessionId);
  const earlierSessions = useMemo(
    () => sessions.filter(({ id }) => id !== sessionId),
    [sessions, sessionId],
  );
  const records = useMemo(
    () => (session ? findNewRecords(session, earlierSessions) : []),
    [session, earlierSessions],
  );
  const plan = useStore(({ plans }) => plans.find(({ id }) => id === session?.planId));
  const finishedPlanId = plan?.status === 'completed' ? plan.id : undefined;
  const showAd = useSessionCompleteAd();

  const leaveScreen = useCallback(() => {
    navigation.popTo('Tabs', { screen: 'Home' });
    // No ad follows day 30, because it would cover the summary of the whole plan.
    if (finishedPlanId) navigation.navigate('PlanSummary', { planId: finishedPlanId });
    else showAd(sessionId);
  }, [finishedPlanId, navigation, sessionId, showAd]);

  // By default Android Back would return to the screen that started the workout.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        leaveScreen();
        return true;
      });
      return () => subscription.remove();
    }, [leaveScreen]),
  );

  if (!session) return null;

  return (
    <Screen
      contentClassName="pt-3"
      footer={
        <Button
          label={finishedPlanId ? 'See your results' : 'Back to Home'}
          onPress={leaveScreen}
        />
      }
    >
      <SessionHero session={session} recordCount={records.length} />
      <SessionStats session={session} />
      {plan && plan.status !== 'abandoned' && <PlanProgressCard plan={plan} session={session} />}
      <FeelingCard session={session} />
      <WeightPrompt />
      <LastSetCard session={session} />
      <RecordsCard records={records} />
      {session.sets.length > 0 && (
        <WorkSummaryCard session={session} earlierSessions={earlierSessions} />
      )}
    </Screen>
  );
}
