import type { Calculation } from "@yolluk/domain";

import { flushPendingWrites } from "../storage/recordStorage";
import {
  getPageIndex,
  getPages,
  loadPage,
  updatePage,
  type HistoryEntry,
  type HistoryPage,
} from "./pages";

/** Searches loaded pages only. */
export function findEntry(pages: HistoryPage[], id: string): HistoryEntry | undefined {
  for (const page of pages) {
    const entry = page.entries?.find((candidate) => candidate.id === id);
    if (entry) return entry;
  }
  return undefined;
}

/** Loads a page after start-up, and repairs it if it is damaged. */
export async function loadOlderPage(page: HistoryPage): Promise<void> {
  await loadPage(page.index);
  void flushPendingWrites();
}

/** Loads `pages` in the given order until `isDone` returns true. Rejects if a read fails. */
export async function loadPagesUntil(pages: HistoryPage[], isDone: () => boolean): Promise<void> {
  for (const page of pages) {
    if (page.entries) continue;
    if (isDone()) return;
    await loadOlderPage(page);
  }
}

/** Resolves when the entry is in memory or known not to exist. */
export function loadEntry(id: string): Promise<void> {
  return loadPagesUntil(getPages(), () => findEntry(getPages(), id) !== undefined);
}

/** Inserts by `entry.sequence` and applies no limit, so it also serves Undo. */
export function insertEntry(entry: HistoryEntry): Promise<boolean> {
  return updatePage(getPageIndex(entry), (entries) => [
    entry,
    ...entries.filter(({ id }) => id !== entry.id),
  ]);
}

export function deleteEntry(entry: HistoryEntry): Promise<boolean> {
  return updatePage(getPageIndex(entry), (entries) => entries.filter(({ id }) => id !== entry.id));
}

/** Does nothing if no loaded entry has `id`. */
export function updateEntry(
  id: string,
  transform: (calculation: Calculation) => Calculation,
): void {
  const entry = findEntry(getPages(), id);
  if (entry) void insertEntry({ ...transform(entry), sequence: entry.sequence });
}
