import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { reportOpenFailure } from '@/components/ui/external-page';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useBillingOperations } from '@/hooks/use-billing-operations';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useSetPremiumOverlay } from '@/hooks/use-premium-overlay';
import { useServices, useStore } from '@/hooks/use-store';

import { CoachPanel } from './coach-panel';
import { describeOutcome, PRODUCT_TEXT } from './premium-text';

export function PremiumCard(): ReactElement {
  const { isPremium } = usePremiumAccess();
  return isPremium ? <MembershipGroup /> : <UpgradeCard />;
}

function MembershipGroup(): ReactElement {
  const { billing } = useServices();
  const productId = useStore((state) => state.entitlement.productId);
  const setOverlay = useSetPremiumOverlay();

  return (
    <SettingsGroup>
      <SettingsRow
        icon="crown"
        iconColor={colors.warning}
        title="Premium is active"
        description={productId && PRODUCT_TEXT[productId].status}
        onPress={() => setOverlay({ kind: 'paywall' })}
      />
      {productId && productId !== 'lifetime' && (
        <SettingsRow
          icon="credit-card-outline"
          title="Manage subscription"
          description={`Change or cancel in ${billing.storeName}`}
          onPress={() => reportOpenFailure(billing.openSubscriptionSettings(productId))}
        />
      )}
    </SettingsGroup>
  );
}

function UpgradeCard(): ReactElement {
  const { storeName } = useServices().billing;
  const { requirePremium } = usePremiumAccess();
  const { activeOperation, outcome, restore } = useBillingOperations();
  const isRestoring = activeOperation === 'restore';

  return (
    <View className="gap-2">
      <CoachPanel cover="portrait">
        <View className="gap-1">
          <Text variant="cardTitle">Go Premium</Text>
          <Text variant="meta" className="text-subdued">
            Advanced plans, every exercise and no ads.
          </Text>
        </View>
        <Button
          label="See options"
          aria-label="See Premium options"
          size="small"
          className="mt-1 self-start px-4"
          onPress={() => requirePremium()}
        />
      </CoachPanel>
      <SettingsGroup>
        <SettingsRow
          icon="restore"
          title="Restore purchases"
          trailing={
            isRestoring ? (
              <ActivityIndicator aria-label="Restoring" color={colors.accent} />
            ) : undefined
          }
          onPress={isRestoring ? undefined : restore}
        >
          {outcome && <Banner {...describeOutcome(outcome, storeName)} />}
        </SettingsRow>
      </SettingsGroup>
    </View>
  );
}
