import type { ProductId } from "@yolluk/domain";
import { useRef, useState } from "react";

import {
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from "@/data/purchases";

export type StoreOutcome = PurchaseOutcome | RestoreOutcome;
type Operation = "purchase" | "restore";

export interface StoreOperations {
  pendingOperation: Operation | null;
  outcome: StoreOutcome | null;
  startPurchase: (productId: ProductId) => void;
  startRestore: () => void;
  /** Ends the wait only. A late success still unlocks Pro, but does not call `onUnlocked`. */
  cancelWait: () => void;
}

/** Runs one store operation at a time for a screen. */
export function useStoreOperations(onUnlocked?: (outcome: StoreOutcome) => void): StoreOperations {
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const awaitedRequest = useRef<Promise<StoreOutcome> | null>(null);

  function cancelWait(): void {
    awaitedRequest.current = null;
    setPendingOperation(null);
  }

  async function runOperation(
    operation: Operation,
    sendRequest: () => Promise<StoreOutcome>,
  ): Promise<void> {
    if (awaitedRequest.current) return;
    const request = sendRequest();
    awaitedRequest.current = request;
    setPendingOperation(operation);
    setOutcome(null);

    const result = await request;
    if (awaitedRequest.current !== request) return;
    cancelWait();
    setOutcome(result);
    if (result === "purchased" || result === "restored") onUnlocked?.(result);
  }

  return {
    pendingOperation,
    outcome,
    startPurchase: (productId) => runOperation("purchase", () => purchaseProduct(productId)),
    startRestore: () => runOperation("restore", restorePurchases),
    cancelWait,
  };
}
