import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROMOTIONS } from '@/components/ads/promotions';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import type { AdPlacement, AdSlot } from '@/lib/services/ad-slot';

export const AD_MODES = ['placeholder', 'promotion', 'slow', 'fail'] as const;

const SLOW_DELAY_MS = 3000;

export interface FakeAdSlot extends AdSlot {
  /** `promotion` shows the bundled ads of a release, the next one at each request. */
  mode: (typeof AD_MODES)[number];
  requestedPlacements: AdPlacement[];
}

function PlaceholderBox(): ReactElement {
  return (
    <View style={styles.box}>
      <Text variant="meta">Ad placeholder</Text>
    </View>
  );
}

export function createFakeAdSlot(): FakeAdSlot {
  const adSlot: FakeAdSlot = {
    mode: 'placeholder',
    requestedPlacements: [],
    async show(placement) {
      const { mode } = adSlot;
      adSlot.requestedPlacements.push(placement);
      if (mode === 'fail') throw new Error('Fake ad mode is "fail"');
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
      if (mode === 'promotion') {
        const promotions = PROMOTIONS[placement];
        return promotions[adSlot.requestedPlacements.length % promotions.length];
      }
      return { Creative: PlaceholderBox };
    },
  };
  return adSlot;
}

const styles = StyleSheet.create({
  box: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
