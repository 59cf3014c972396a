import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ResumeBanner } from '@/components/player/resume-banner';
import { Banner } from '@/components/ui/banner';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useAction, useStore } from '@/hooks/use-store';
import { findAdaptationReason } from '@/lib/domain/adaptation';
import { dismissStorageIssues } from '@/lib/store/actions/lifecycle';

import { AdaptationBanner } from './adaptation-banner';

/** Shows at most one banner: the most urgent that applies. */
export function HomeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const hasCheckpoint = useStore((state) => state.checkpoint !== null);
  const hasStorageIssue = useStore((state) => state.storageIssues.length > 0);
  const isProfileComplete = useStore((state) => state.profile?.complete);
  const sessions = useStore((state) => state.sessions);
  const today = useStore((state) => state.today);
  const plan = useActivePlan();
  const dismissIssues = useAction(dismissStorageIssues);
  const adaptationReason = useMemo(
    () => plan && findAdaptationReason(plan, sessions, today),
    [plan, sessions, today],
  );

  if (hasCheckpoint) return <ResumeBanner />;
  if (hasStorageIssue) {
    return (
      <Banner
        tone="warning"
        title="Some saved data didn’t open"
        message="Everything else is safe. If something is missing, restart the app or restore a backup in Settings."
        onDismiss={dismissIssues}
      />
    );
  }
  if (adaptationReason) return <AdaptationBanner reason={adaptationReason} />;
  if (isProfileComplete) return null;
  return (
    <Banner
      tone="accent"
      icon="account-edit-outline"
      title="Make this plan yours"
      message="Add your goal, level and measurements for a personal plan and accurate calories."
      action={{ label: 'Finish profile', onPress: () => navigation.navigate('EditProfile') }}
    />
  );
}
