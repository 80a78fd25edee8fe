import {
  entitlementSchema,
  isEntitlementActive,
  isExpiryUnverified,
  type Entitlement,
} from "@yolluk/domain";
import pTimeout from "p-timeout";
import { create } from "zustand";

import { useServices } from "@/services/registry";

import { ENTITLEMENT_KEY } from "./storage/keys";
import { readRecords, writeRecords } from "./storage/recordStorage";

const VERIFICATION_TIMEOUT_MS = 5_000;

interface EntitlementState {
  entitlement: Entitlement | null;
  /** For rendering. Limits call `verifyPro`, which reads the clock again. */
  isPro: boolean;
}

export const useEntitlement = create<EntitlementState>(() => ({ entitlement: null, isPro: false }));

export async function loadEntitlement(): Promise<void> {
  const [entitlement = null] = await readRecords(ENTITLEMENT_KEY, entitlementSchema);
  const now = new Date();
  // An expiry is not a lapse until `refreshEntitlement` has asked the store.
  const isPro = isEntitlementActive(entitlement, now) || isExpiryUnverified(entitlement, now);
  useEntitlement.setState({ entitlement, isPro });
}

/** Derives `isPro` from the saved record and the clock, without asking the store. */
export function hasActiveEntitlement(): boolean {
  return isEntitlementActive(useEntitlement.getState().entitlement, new Date());
}

/** Saves a record that the store has just returned. */
export function saveEntitlement(storeRecord: Entitlement): void {
  const now = new Date();
  const entitlement = { ...storeRecord, lastVerifiedAt: now.toISOString() };
  void writeRecords(ENTITLEMENT_KEY, [entitlement]);
  useEntitlement.setState({ entitlement, isPro: isEntitlementActive(entitlement, now) });
}

/** Asks the store about the saved purchase. If it does not answer, the saved record stands. */
export async function refreshEntitlement(): Promise<void> {
  const { billing } = useServices.getState();
  const savedRecord = useEntitlement.getState().entitlement;

  if (billing && savedRecord) {
    const storeRecord = await pTimeout(billing.getEntitlement(), {
      milliseconds: VERIFICATION_TIMEOUT_MS,
    }).catch(() => "unavailable" as const);
    // A purchase that completed during the request is newer than the response.
    const isResponseCurrent = useEntitlement.getState().entitlement === savedRecord;
    if (storeRecord !== "unavailable" && isResponseCurrent) {
      saveEntitlement(storeRecord ?? { ...savedRecord, isPro: false });
    }
  }
  useEntitlement.setState({ isPro: hasActiveEntitlement() });
}

/** True while a store that may have renewed the subscription has not answered. */
export function isRenewalUnknown(): boolean {
  const { entitlement } = useEntitlement.getState();
  return Boolean(useServices.getState().billing) && isExpiryUnverified(entitlement, new Date());
}

/** The check behind every limit. It asks the store before treating an expiry as a lapse. */
export async function verifyPro(): Promise<boolean> {
  if (isExpiryUnverified(useEntitlement.getState().entitlement, new Date())) {
    await refreshEntitlement();
  }
  const isPro = hasActiveEntitlement();
  useEntitlement.setState({ isPro });
  return isPro;
}
