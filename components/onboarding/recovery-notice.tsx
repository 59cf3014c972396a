import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useStore } from '@/hooks/use-store';
import { formatCollectionNames } from '@/components/storage/collection-labels';

/** Says why a returning user is in Onboarding; renders nothing on a first launch. */
export function RecoveryNotice(): ReactElement | null {
  const issues = useStore((state) => state.storageIssues);
  if (issues.length === 0) return null;

  const labelList = formatCollectionNames(issues.map(({ collection }) => collection));
  const sentences = [`We couldn’t read your ${labelList}. Everything else is safe.`];
  if (issues.some(({ fault }) => fault === 'newerVersion')) {
    sentences.push('Update Pairlift to get it back.');
  } else if (issues.some(({ fault }) => fault === 'unreadable')) {
    sentences.push('We’ll try again next time you open the app.');
  }

  return <Banner tone="warning" message={sentences.join(' ')} />;
}
