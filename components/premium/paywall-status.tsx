import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { reportOpenFailure } from '@/components/ui/external-page';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useServices, useStore } from '@/hooks/use-store';

import { CoachPanel } from './coach-panel';
import { PremiumBenefits } from './premium-benefits';
import { PRODUCT_TEXT } from './premium-text';

interface PaywallStatusProps {
  /** True when premium was granted while the Paywall was open. */
  isNewPurchase: boolean;
  onContinue: () => void;
}

/** Offers no other product: a second subscription would be billed alongside the first. */
export function PaywallStatus({ isNewPurchase, onContinue }: PaywallStatusProps): ReactElement {
  const { billing } = useServices();
  const productId = useStore((state) => state.entitlement.productId);
  const isSubscription = productId !== undefined && productId !== 'lifetime';

  return (
    <>
      <CoachPanel cover={isNewPurchase ? 'celebrate' : 'portrait'}>
        {productId && (
          <Tag label={PRODUCT_TEXT[productId].title} icon="check-bold" color={colors.success} />
        )}
        <Text role="heading" aria-live="polite" variant="mainTitle">
          {isNewPurchase ? 'Welcome to Premium' : 'You have Premium'}
        </Text>
        <PremiumBenefits />
      </CoachPanel>
      <Text variant="bodySmall" className="text-center">
        {isSubscription
          ? `You can change or cancel your subscription in ${billing.storeName} at any time.`
          : 'Everything is yours for good. Thank you for supporting Pairlift.'}
      </Text>
      <Button label={isNewPurchase ? 'Continue' : 'Done'} onPress={onContinue} />
      {isSubscription && !isNewPurchase && (
        <Button
          label="Manage subscription"
          variant="outlined"
          onPress={() => reportOpenFailure(billing.openSubscriptionSettings(productId))}
        />
      )}
    </>
  );
}
