import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { BackHandler, type TextInput } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FeelingCard } from '@/components/session-complete/feeling-card';
import { LastSetCard } from '@/components/session-complete/last-set-card';
import { PlanProgressCard } from '@/components/session-complete/plan-progress-card';
import { RecordsCard } from '@/components/session-complete/records-card';
import { SessionHero } from '@/components/session-complete/session-hero';
import { SessionStats } from '@/components/session-complete/session-stats';
import { useWeightDraft } from '@/components/session-complete/use-weight-draft';
import { WeightCard } from '@/components/session-complete/weight-card';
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
  const isPlanFinished = plan?.status === 'completed';
  const showAd = useSessionCompleteAd();
  const weightInputRef = useRef<TextInput>(null);

  function leaveScreen(): void {
    navigation.popTo('Tabs', { screen: 'Home' });
    // An ad would cover the summary of the whole plan.
    if (isPlanFinished) navigation.navigate('PlanSummary', { planId: plan.id });
    else showAd(sessionId);
  }

  const weightDraft = useWeightDraft(weightInputRef, leaveScreen);

  // Android Back acts as the footer button, so that a typed weight is not dropped.
  const handleBackPress = useEffectEvent(() => {
    weightDraft.submit();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  if (!session) return null;

  return (
    <Screen
      contentClassName="pt-3"
      footer={
        <Button
          label={isPlanFinished ? 'See your results' : 'Back to Home'}
          onPress={weightDraft.submit}
        />
      }
    >
      <SessionHero session={session} recordCount={records.length} />
      <SessionStats session={session} />
      {plan && plan.status !== 'abandoned' && <PlanProgressCard plan={plan} session={session} />}
      <FeelingCard session={session} />
      <WeightCard draft={weightDraft} inputRef={weightInputRef} />
      <LastSetCard session={session} />
      <RecordsCard records={records} />
      {session.sets.length > 0 && (
        <WorkSummaryCard session={session} earlierSessions={earlierSessions} />
      )}
    </Screen>
  );
}
