import { loadEntitlement } from "./entitlement";
import { loadHistory } from "./history/pages";
import { loadSettings } from "./settings";
import { flushPendingWrites, openStorage } from "./storage/recordStorage";
import { loadTripDraft } from "./tripDraft";
import { loadVehicles } from "./vehicles";

/** Rejects, having written nothing, if any read fails. It can then be called again. */
export async function loadAppData(): Promise<void> {
  const storedKeys = await openStorage();
  const loads = [
    loadSettings(),
    loadTripDraft(),
    loadVehicles(),
    loadEntitlement(),
    loadHistory(storedKeys),
  ];
  // Waits for all reads even if one fails, so that none can finish during a later attempt.
  await Promise.allSettled(loads);
  await Promise.all(loads);
  void flushPendingWrites();
}
