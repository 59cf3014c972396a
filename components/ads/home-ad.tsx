import { type ReactElement, useEffect, useState } from 'react';

import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useAction } from '@/hooks/use-store';
import type { Ad } from '@/lib/services/ad-slot';
import { loadAd } from '@/lib/store/actions/ads';

/** Takes no space for a premium user or when the ad is skipped. */
export function HomeAd(): ReactElement | null {
  const { isPremium } = usePremiumAccess();
  const requestAd = useAction(loadAd);
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    if (!isPremium) void requestAd('home').then(setAd);
  }, [isPremium, requestAd]);

  return ad && !isPremium ? <ad.Creative /> : null;
}
