import { applyTimeout } from '@/lib/domain/timeout';
import type { Ad, AdPlacement } from '@/lib/services/ad-slot';

import type { StoreContext } from '../store-context';
import { getIsPremium } from './entitlement';

/** Shorter than a screen transition, so that an ad never moves content under the user's finger. */
const AD_TIMEOUT_MS = 300;

/** Resolves to null for a premium user and for a slow or failed ad. */
export async function loadAd(context: StoreContext, placement: AdPlacement): Promise<Ad | null> {
  if (getIsPremium(context)) return null;
  return applyTimeout(context.services.adSlot.show(placement), AD_TIMEOUT_MS).catch(() => null);
}
