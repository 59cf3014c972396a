import { useCallback, useEffect, useState } from 'react';

import type { Product } from '@/lib/services/billing';

import { useServices } from './use-store';

type ProductsState =
  { status: 'loading' } | { status: 'unreachable' } | { status: 'ready'; products: Product[] };

export function useProducts(): { productsState: ProductsState; reloadProducts: () => void } {
  const { billing } = useServices();
  const [productsState, setProductsState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = productsState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getProducts().then(
      (products) => setProductsState({ status: 'ready', products }),
      () => setProductsState({ status: 'unreachable' }),
    );
  }, [billing, isLoading]);

  const reloadProducts = useCallback(() => setProductsState({ status: 'loading' }), []);
  return { productsState, reloadProducts };
}
