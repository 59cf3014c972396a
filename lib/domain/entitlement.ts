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

/** A stored Entitlement stays in force until `expiresAt`, whether or not the store is reachable. */
export function hasPremium(entitlement: Entitlement, now: Date): boolean {
  const { premium, expiresAt } = entitlement;
  return premium && (expiresAt === undefined || now.getTime() < Date.parse(expiresAt));
}
