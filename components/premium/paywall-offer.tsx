import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBillingOperations } from '@/hooks/use-billing-operations';
import { useProducts } from '@/hooks/use-products';
import { useServices } from '@/hooks/use-store';
import type { ProductId } from '@/lib/domain/entitlement';

import { CoachPanel } from './coach-panel';
import { PaywallLinks } from './paywall-links';
import { PremiumBenefits } from './premium-benefits';
import { describeOutcome, formatDisclosure, formatPurchaseLabel } from './premium-text';
import { ProductOptions, ProductOptionsSkeleton } from './product-options';
import { useIsShortScreen } from './use-is-short-screen';

export function PaywallOffer(): ReactElement {
  const { storeName } = useServices().billing;
  const { productsState, reloadProducts } = useProducts();
  const { activeOperation, outcome, purchase, restore } = useBillingOperations();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const isShortScreen = useIsShortScreen();

  const products = productsState.status === 'ready' ? productsState.products : [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products.at(0);
  const isBusy = activeOperation !== null;
  const isUnreachable = productsState.status === 'unreachable';
  const repeatsUnreachableBanner = isUnreachable && outcome === 'unavailable';
  const hasOutcomeBanner = outcome && !repeatsUnreachableBanner;

  return (
    <>
      {!(hasOutcomeBanner && isShortScreen) && (
        <CoachPanel cover="portrait">
          <Text variant="cardTitle">Unlock it all</Text>
          <PremiumBenefits />
        </CoachPanel>
      )}
      {productsState.status === 'loading' && (
        <>
          <ProductOptionsSkeleton />
          <Button label="Loading prices…" isDisabled onPress={reloadProducts} />
        </>
      )}
      {isUnreachable && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={`Can’t reach ${storeName}`}
          message="Prices aren’t available right now. Check your connection and try again."
          action={{ label: 'Retry', onPress: reloadProducts }}
        />
      )}
      {selectedProduct && (
        <ProductOptions
          products={products}
          selectedId={selectedProduct.id}
          onSelect={setSelectedId}
          isDisabled={isBusy}
        />
      )}
      {hasOutcomeBanner && <Banner {...describeOutcome(outcome, storeName)} />}
      {selectedProduct && (
        <>
          <Button
            label={
              activeOperation === 'purchase' ? 'Confirming…' : formatPurchaseLabel(selectedProduct)
            }
            haptic="impact"
            isLoading={activeOperation === 'purchase'}
            // A second purchase during a pending one could be charged as well.
            isDisabled={activeOperation === 'restore' || outcome === 'pending'}
            onPress={() => purchase(selectedProduct.id)}
          />
          <Text variant="caption" className="text-center">
            {formatDisclosure(selectedProduct, storeName)}
          </Text>
        </>
      )}
      <PaywallLinks
        onRestore={restore}
        isRestoring={activeOperation === 'restore'}
        isRestoreDisabled={isBusy}
      />
    </>
  );
}
