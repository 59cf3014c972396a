import type { ComponentType } from 'react';

export type AdPlacement = 'home' | 'sessionComplete';

export interface Ad {
  /** Fills the width of its parent and sets its own height. */
  Creative: ComponentType;
}

export interface AdSlot {
  /** Resolves to the ad to render at `placement`. The caller skips a rejected or slow one. */
  show(placement: AdPlacement): Promise<Ad>;
}
