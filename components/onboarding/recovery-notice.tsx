import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useStore } from '@/hooks/use-store';
import type { CollectionName } from '@/lib/domain/user-data';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  sessions: 'workout history',
  plans: 'plan',
  routines: 'routines',
  weightEntries: 'weight log',
  settings: 'settings',
  entitlement: 'Premium status',
  checkpoint: 'unfinished workout',
  profile: 'profile',
};

/** Says why a returning user is in Onboarding; renders nothing on a first launch. */
export function RecoveryNotice(): ReactElement | null {
  const issues = useStore((state) => state.storageIssues);
  if (issues.length === 0) return null;

  const labels = [...new Set(issues.map(({ collection }) => COLLECTION_LABELS[collection]))];
  const labelList =
    labels.length > 1 ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}` : labels[0];
  const sentences = [`We couldn’t read your ${labelList}. Everything else is safe.`];
  if (issues.some(({ fault }) => fault === 'newerVersion')) {
    sentences.push('Update Pairlift to get it back.');
  } else if (issues.some(({ fault }) => fault === 'unreadable')) {
    sentences.push('We’ll try again next time you open the app.');
  }

  return <Banner tone="warning" message={sentences.join(' ')} />;
}
