import { isEntitlementActive, type ProductId } from "@yolluk/domain";
import pTimeout from "p-timeout";

import type { Billing, Product } from "@/services/billing";
import { useServices } from "@/services/registry";

import { hasActiveEntitlement, saveEntitlement } from "./entitlement";

const PRODUCTS_TIMEOUT_MS = 15_000;
const RESTORE_TIMEOUT_MS = 30_000;

export type PurchaseOutcome = "purchased" | "refused" | "unavailable" | "alreadyPending";
export type RestoreOutcome = "restored" | "nothingFound" | "unavailable";

let isPurchasePending = false;

function getBilling(): Billing {
  const { billing } = useServices.getState();
  if (!billing) throw new Error("services.billing is not set");
  return billing;
}

/** Rejects when the store is unavailable. */
export async function fetchProducts(): Promise<Product[]> {
  return pTimeout(getBilling().getProducts(), { milliseconds: PRODUCTS_TIMEOUT_MS });
}

/** Has no timeout, and unlocks Pro even if the caller has stopped waiting. */
export async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
  if (isPurchasePending) return "alreadyPending";
  isPurchasePending = true;
  try {
    const result = await getBilling().purchase(productId);
    if (result.status === "refused") return "refused";
    saveEntitlement(result.entitlement);
    return hasActiveEntitlement() ? "purchased" : "refused";
  } catch {
    return "unavailable";
  } finally {
    isPurchasePending = false;
  }
}

async function requestRestore(): Promise<RestoreOutcome> {
  const entitlement = await getBilling().restore();
  if (!entitlement || !isEntitlementActive(entitlement, new Date())) return "nothingFound";
  saveEntitlement(entitlement);
  return "restored";
}

/** Always resolves. A response after the timeout still unlocks Pro. */
export function restorePurchases(): Promise<RestoreOutcome> {
  return pTimeout(requestRestore(), { milliseconds: RESTORE_TIMEOUT_MS }).catch(
    () => "unavailable",
  );
}
