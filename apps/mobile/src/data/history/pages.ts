// History is stored in fixed-size pages, one key each, and read on demand. There is no index to
// keep consistent: the stored keys are the list of pages.
import { calculationSchema } from "@yolluk/domain";
import { z } from "zod/v3";
import { create } from "zustand";

import { HISTORY_KEY_PREFIX, HISTORY_PAGE_SIZE } from "../storage/keys";
import { readRecords, readText, writeRecords } from "../storage/recordStorage";

const historyEntrySchema = calculationSchema.extend({
  /** Insertion order. An entry belongs to page `floor(sequence / HISTORY_PAGE_SIZE)`. */
  sequence: z.number().int().nonnegative(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export interface HistoryPage {
  index: number;
  /** Newest first; null until the page is read. */
  entries: HistoryEntry[] | null;
  /** Set by `scanForFavourites` on a page that has not been read. */
  hasFavourites?: boolean;
}

/** Newest page first. */
export const useHistory = create<{ pages: HistoryPage[] }>(() => ({ pages: [] }));

const pendingReads = new Map<number, Promise<void>>();
let nextSequence = 0;

export function getPages(): HistoryPage[] {
  return useHistory.getState().pages;
}

function getPageKey(index: number): string {
  return `${HISTORY_KEY_PREFIX}${index}`;
}

function setPageEntries(index: number, entries: HistoryEntry[]): void {
  const page = { index, entries: [...entries].sort((a, b) => b.sequence - a.sequence) };
  const newerPages = getPages().filter((other) => other.index > index);
  const olderPages = getPages().filter((other) => other.index < index);
  useHistory.setState({ pages: [...newerPages, page, ...olderPages] });
}

/** Lists the pages among `storedKeys` and reads only the newest. */
export async function loadHistory(storedKeys: readonly string[]): Promise<void> {
  const indexes = storedKeys
    .filter((key) => key.startsWith(HISTORY_KEY_PREFIX))
    .map((key) => Number(key.slice(HISTORY_KEY_PREFIX.length)))
    .filter(Number.isInteger)
    .sort((a, b) => b - a);
  pendingReads.clear();
  nextSequence = 0;
  useHistory.setState({ pages: indexes.map((index) => ({ index, entries: null })) });

  const [newestIndex] = indexes;
  if (newestIndex === undefined) return;
  await loadPage(newestIndex);
  const newestEntry = getPages()[0]?.entries?.[0];
  // A page with no readable entry may have a newer format version, so new entries skip it.
  nextSequence = newestEntry ? newestEntry.sequence + 1 : (newestIndex + 1) * HISTORY_PAGE_SIZE;
}

export function getPageIndex(entry: Pick<HistoryEntry, "sequence">): number {
  return Math.floor(entry.sequence / HISTORY_PAGE_SIZE);
}

/** Reads a page at most once: after that, memory is ahead of storage. */
export async function loadPage(index: number): Promise<void> {
  if (getPages().find((page) => page.index === index)?.entries) return;
  if (!pendingReads.has(index)) {
    const schema = historyEntrySchema.refine((entry) => getPageIndex(entry) === index);
    const read = readRecords(getPageKey(index), schema)
      .then((entries) => setPageEntries(index, entries))
      .finally(() => pendingReads.delete(index));
    pendingReads.set(index, read);
  }
  await pendingReads.get(index);
}

/** Sets `hasFavourites` by a text search, which is far cheaper than parsing and validating. */
export async function scanForFavourites(indexes: number[]): Promise<void> {
  const texts = await Promise.all(indexes.map((index) => readText(getPageKey(index))));
  const pages = getPages().map((page) => {
    const text = texts[indexes.indexOf(page.index)];
    if (text === undefined) return page;
    return { ...page, hasFavourites: /"favourite":\s*true/.test(text ?? "") };
  });
  useHistory.setState({ pages });
}

export function allocateSequence(): number {
  return nextSequence++;
}

/**
 * Changes a page that is loaded or new, in memory at once and then in storage.
 *
 * @returns Whether the page was stored.
 */
export function updatePage(
  index: number,
  transformEntries: (entries: HistoryEntry[]) => HistoryEntry[],
): Promise<boolean> {
  const entries = transformEntries(getPages().find((page) => page.index === index)?.entries ?? []);
  const write = writeRecords(getPageKey(index), entries);
  setPageEntries(index, entries);
  return write;
}
