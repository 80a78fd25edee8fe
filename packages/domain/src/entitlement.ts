import { z } from "zod/v3";

/** Pro has no limits. */
export const FREE_LIMITS = { vehicleCount: 2, historyEntryCount: 20 } as const;

export const PRODUCT_IDS = ["pro_monthly", "pro_yearly", "pro_lifetime"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  /** Null for a lifetime purchase. */
  expiresAt: z.string().datetime({ offset: true }).nullable(),
  lastVerifiedAt: z.string().datetime({ offset: true }),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now;
}

/** True when the expiry has passed and the store has not been asked since, so it may have renewed. */
export function isExpiryUnverified(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return false;
  const expiresAt = new Date(entitlement.expiresAt);
  return expiresAt <= now && new Date(entitlement.lastVerifiedAt) < expiresAt;
}
