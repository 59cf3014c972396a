import { getExercise } from '@/lib/catalog/exercises';
import { getWorkoutAccess, type WorkoutAccess } from '@/lib/domain/access';
import { hasPremium, type ProductId } from '@/lib/domain/entitlement';
import type { WorkoutSource } from '@/lib/domain/workout-source';

import type { StoreContext } from '../store-context';

export function getIsPremium(context: StoreContext): boolean {
  return hasPremium(context.getState().entitlement, context.services.clock.getNow());
}

export function checkWorkoutAccess(context: StoreContext, source: WorkoutSource): WorkoutAccess {
  const { plans, routines } = context.getState();
  const isPremium = getIsPremium(context);
  if (source.kind === 'routine') {
    const items = routines.find(({ id }) => id === source.routineId)?.items ?? [];
    return getWorkoutAccess({ items, getExercise, isPremium });
  }
  const plan = plans.find(({ id }) => id === source.planId);
  const items = plan?.days[source.dayIndex - 1]?.items ?? [];
  return getWorkoutAccess({ plan, items, getExercise, isPremium });
}

/** A store error never revokes: the stored Entitlement stays in force until `expiresAt`. */
export async function refreshEntitlement(context: StoreContext): Promise<void> {
  const { billing, clock } = context.services;
  const storedEntitlement = context.getState().entitlement;
  const entitlement = await billing.getEntitlement().catch(() => ({
    ...storedEntitlement,
    premium: hasPremium(storedEntitlement, clock.getNow()),
    lastCheckedAt: clock.getNow().toISOString(),
  }));
  // The reply may predate a purchase that was stored meanwhile, and must not overwrite it.
  if (context.getState().entitlement !== storedEntitlement) return refreshEntitlement(context);
  context.update({ entitlement });
}

/** Resolves to false when the purchase is pending. Rejects with a `BillingError`. */
export async function purchaseProduct(
  context: StoreContext,
  productId: ProductId,
): Promise<boolean> {
  const entitlement = await context.services.billing.purchase(productId);
  if (entitlement.premium) context.update({ entitlement });
  return entitlement.premium;
}

/** Resolves to false when the account owns nothing. Rejects with a `BillingError`. */
export async function restorePurchases(context: StoreContext): Promise<boolean> {
  const entitlement = await context.services.billing.restore();
  context.update({ entitlement });
  return entitlement.premium;
}
