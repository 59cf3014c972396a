import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { showToast } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-store';
import { ADAPTATION_PERCENT, type AdaptationReason } from '@/lib/domain/adaptation';
import { answerAdaptationOffer } from '@/lib/store/actions/plans';

const EASIER_OFFER = {
  icon: 'trending-down',
  message: `The rest of your plan can have about ${ADAPTATION_PERCENT}% fewer reps and seconds.`,
  label: 'Make it easier',
} as const;

const OFFERS = {
  veryHard: { ...EASIER_OFFER, title: 'Two very hard workouts in a row' },
  absence: { ...EASIER_OFFER, title: 'Welcome back. Ease in?' },
  veryEasy: {
    icon: 'trending-up',
    title: 'Two very easy workouts in a row',
    message: `The rest of your plan can have about ${ADAPTATION_PERCENT}% more reps and seconds.`,
    label: 'Make it harder',
  },
} as const;

export function AdaptationBanner({ reason }: { reason: AdaptationReason }): ReactElement {
  const answerOffer = useAction(answerAdaptationOffer);
  const { label, ...content } = OFFERS[reason];

  function acceptOffer(): void {
    answerOffer(reason, true);
    showToast('Plan updated');
  }

  return (
    <Banner
      tone="accent"
      {...content}
      action={{ label, onPress: acceptOffer }}
      secondaryAction={{ label: 'Keep it', onPress: () => answerOffer(reason, false) }}
    />
  );
}
