import { z } from 'zod';

import { PRODUCT_IDS, type ProductId } from '@/lib/domain/entitlement';
import { applyTimeout } from '@/lib/domain/timeout';
import { BillingError, type BillingErrorCode, type Product } from '@/lib/services/billing';
import type { StoreBillingModule } from '@/modules/store-billing';

/** The identifiers of the products in App Store Connect and the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'pairlift.premium.monthly',
  yearly: 'pairlift.premium.yearly',
  lifetime: 'pairlift.premium.lifetime',
};

const QUERY_TIMEOUT_MS = 15_000;

const errorReplySchema = z.object({
  errorCode: z.union([z.string(), z.number()]),
  message: z.string().nullish(),
});

const productsReplySchema = z.object({
  products: z.array(
    z.object({ id: z.string(), displayPrice: z.string().min(1), price: z.number().nonnegative() }),
  ),
});

type StoreErrorCode = z.infer<typeof errorReplySchema>['errorCode'];
type NativeCall = (nativeModule: StoreBillingModule) => Promise<unknown>;

export class StoreError extends BillingError {
  constructor(
    code: BillingErrorCode,
    readonly storeErrorCode: StoreErrorCode,
    message: string,
  ) {
    super(code, `Store errorCode ${storeErrorCode}: ${message}`);
  }
}

/** Validates the native module's replies and turns every failure into a `BillingError`. */
export class StoreClient {
  private isPurchasing = false;

  /** A store error code that is absent from `errorCodes` maps to `failed`. */
  constructor(
    private readonly nativeModule: StoreBillingModule | null,
    private readonly errorCodes: Partial<Record<StoreErrorCode, BillingErrorCode>>,
  ) {}

  /** Has no timeout, for a call that waits for the user. */
  async call<Reply>(nativeCall: NativeCall, schema: z.ZodType<Reply>): Promise<Reply> {
    if (!this.nativeModule) throw new BillingError('unavailable', 'StoreBilling is not linked');
    const reply = await nativeCall(this.nativeModule).catch((error: unknown) => {
      throw new BillingError('failed', `StoreBilling rejected: ${String(error)}`);
    });
    const errorReply = errorReplySchema.safeParse(reply).data;
    if (errorReply) {
      const { errorCode, message } = errorReply;
      throw new StoreError(this.errorCodes[errorCode] ?? 'failed', errorCode, message ?? '');
    }
    const result = schema.safeParse(reply);
    if (!result.success) throw new BillingError('failed', `Invalid reply: ${result.error.message}`);
    return result.data;
  }

  async getProducts(): Promise<Product[]> {
    const { monthly, yearly, lifetime } = STORE_PRODUCT_IDS;
    const reply = await this.query(
      (store) => store.getProducts([monthly, yearly], [lifetime]),
      productsReplySchema,
    );
    const products = PRODUCT_IDS.flatMap((id) => {
      const product = reply.products.find((candidate) => candidate.id === STORE_PRODUCT_IDS[id]);
      return product ? [{ ...product, id }] : [];
    });
    if (products.length === 0) throw new BillingError('unavailable', 'The store lists no product');
    return products;
  }

  getPurchases<Reply>(schema: z.ZodType<Reply>): Promise<Reply> {
    return this.query((store) => store.getPurchases(Object.values(STORE_PRODUCT_IDS)), schema);
  }

  async purchase<Reply>(productId: ProductId, schema: z.ZodType<Reply>): Promise<Reply> {
    if (this.isPurchasing) throw new BillingError('failed', 'Another purchase is in progress');
    this.isPurchasing = true;
    try {
      const isSubscription = productId !== 'lifetime';
      return await this.call(
        (store) => store.purchase(STORE_PRODUCT_IDS[productId], isSubscription),
        schema,
      );
    } finally {
      this.isPurchasing = false;
    }
  }

  /** A failure withholds nothing: the purchase stays unfinished, and the next query retries it. */
  finishPurchase(token: string): void {
    this.call((store) => store.finishPurchase(token), z.unknown()).catch(() => undefined);
  }

  subscribeToUpdates(listener: () => void): () => void {
    const subscription = this.nativeModule?.addListener('onPurchasesUpdated', listener);
    return () => subscription?.remove();
  }

  private query<Reply>(nativeCall: NativeCall, schema: z.ZodType<Reply>): Promise<Reply> {
    const timeoutError = new BillingError('unavailable', `No reply within ${QUERY_TIMEOUT_MS} ms`);
    return applyTimeout(this.call(nativeCall, schema), QUERY_TIMEOUT_MS, timeoutError);
  }
}
