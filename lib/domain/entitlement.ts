import { z } from 'zod';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.enum(PRODUCT_IDS).optional(),
  /** Absent for the lifetime product. */
  expiresAt: z.iso.datetime().optional(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  lastCheckedAt: '1970-01-01T00:00:00.000Z',
};
