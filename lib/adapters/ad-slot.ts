import { countDaysBetween } from '@/lib/domain/local-date';
import type { Ad, AdPlacement, AdSlot } from '@/lib/services/ad-slot';
import type { Clock } from '@/lib/services/clock';

/** Shows each placement's bundled ads in turn, one a day. */
export function createBundledAdSlot(ads: Record<AdPlacement, Ad[]>, clock: Clock): AdSlot {
  return {
    async show(placement) {
      const dayNumber = countDaysBetween('1970-01-01', clock.getLocalDate());
      return ads[placement][dayNumber % ads[placement].length];
    },
  };
}
