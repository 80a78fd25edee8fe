import { loadOlderPage } from "./entries";
import { getPages, scanForFavourites, type HistoryEntry, type HistoryPage } from "./pages";

const SCAN_BATCH_SIZE = 40;

export const HISTORY_FILTERS = ["all", "favourites"] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

interface HistoryListing {
  /** Newest first, without gaps. */
  entries: HistoryEntry[];
  /** The unloaded page at which `entries` ends, if the listing is incomplete. */
  nextPage?: HistoryPage;
}

export function listEntries(pages: HistoryPage[], filter: HistoryFilter): HistoryListing {
  const entries: HistoryEntry[] = [];
  for (const page of pages) {
    if (page.entries) {
      entries.push(...page.entries.filter((entry) => filter === "all" || entry.favourite));
    } else if (filter === "all" || page.hasFavourites !== false) {
      return { entries, nextPage: page };
    }
  }
  return { entries };
}

function isUnscanned(page: HistoryPage): boolean {
  return page.entries === null && page.hasFavourites === undefined;
}

/** Extends the listing to `targetCount` entries, or to its end. Rejects if a read fails. */
export async function loadEntries(filter: HistoryFilter, targetCount: number): Promise<void> {
  let listing = listEntries(getPages(), filter);
  while (listing.nextPage && listing.entries.length < targetCount) {
    if (filter === "favourites" && isUnscanned(listing.nextPage)) {
      const batch = getPages().filter(isUnscanned).slice(0, SCAN_BATCH_SIZE);
      await scanForFavourites(batch.map((page) => page.index));
    } else {
      await loadOlderPage(listing.nextPage);
    }
    listing = listEntries(getPages(), filter);
  }
}
