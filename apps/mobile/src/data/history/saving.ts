// Saving under the free tier's history limit.
import { FREE_LIMITS, type Calculation } from "@yolluk/domain";

import { hasActiveEntitlement, isRenewalUnknown, verifyPro } from "../entitlement";
import { deleteEntry, insertEntry, loadPagesUntil } from "./entries";
import { allocateSequence, getPages, type HistoryEntry, type HistoryPage } from "./pages";

const ENTRY_LIMIT = FREE_LIMITS.historyEntryCount;

export type SaveOutcome = "saved" | "limitReached";

function countLoadedEntries(): number {
  return getPages().reduce((count, page) => count + (page.entries?.length ?? 0), 0);
}

function listPagesOldestFirst(): HistoryPage[] {
  return [...getPages()].reverse();
}

/** The oldest non-favourite. Undefined if there is none, or if an older page is not loaded. */
function findEvictableEntry(protectedId: string | undefined): HistoryEntry | undefined {
  for (const { entries } of listPagesOldestFirst()) {
    if (!entries) return undefined;
    const entry = entries.filter(({ id, favourite }) => !favourite && id !== protectedId).at(-1);
    if (entry) return entry;
  }
  return undefined;
}

/** Loads what `countLoadedEntries` and `findEvictableEntry` need. False if a read fails. */
async function loadPagesForLimit(protectedId: string | undefined): Promise<boolean> {
  try {
    await loadPagesUntil(getPages(), () => countLoadedEntries() > ENTRY_LIMIT);
    await loadPagesUntil(listPagesOldestFirst(), () => Boolean(findEvictableEntry(protectedId)));
    return true;
  } catch {
    return false;
  }
}

/**
 * Appends an entry. On the free tier at the limit or above, exactly one older entry is evicted,
 * and only after the new one is stored. Eviction cannot be undone, so it is skipped if older pages
 * cannot be read or the store cannot confirm a lapse.
 *
 * @param getCalculation Called at insertion, so that edits made in the meantime are included.
 * @param protectedId An entry that must not be evicted.
 */
export async function saveToHistory(
  getCalculation: () => Calculation,
  protectedId?: string,
): Promise<SaveOutcome> {
  const isLimited = !hasActiveEntitlement() && (await loadPagesForLimit(protectedId));

  const isFull =
    isLimited && countLoadedEntries() >= ENTRY_LIMIT && !findEvictableEntry(protectedId);
  if (isFull && !(await verifyPro())) return "limitReached";

  const entry = { ...getCalculation(), sequence: allocateSequence() };
  const isStored = await insertEntry(entry);

  const canEvict = isLimited && isStored && !(await verifyPro()) && !isRenewalUnknown();
  if (canEvict && countLoadedEntries() > ENTRY_LIMIT) {
    const evictedEntry = findEvictableEntry(protectedId);
    if (evictedEntry && evictedEntry.sequence < entry.sequence) await deleteEntry(evictedEntry);
  }
  return "saved";
}
