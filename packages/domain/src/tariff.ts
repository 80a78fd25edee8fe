import { z } from "zod/v3";

import type { DatasetMeta } from "./route";

export const tariffSnapshotSchema = z.object({
  version: z.string(),
  checkedOn: z.string().date(),
});
export type TariffSnapshot = z.infer<typeof tariffSnapshotSchema>;

export function createTariffSnapshot(meta: DatasetMeta): TariffSnapshot {
  return { version: meta.tollTableVersion, checkedOn: meta.lastCheckedOn };
}

/** Tariffs are revised on 1 January and 1 July. Both arguments are `YYYY-MM-DD`. */
export function isTariffStale(checkedOn: string, today: string): boolean {
  const year = Number(checkedOn.slice(0, 4));
  const julyRevision = `${year}-07-01`;
  const nextRevision = checkedOn < julyRevision ? julyRevision : `${year + 1}-01-01`;
  return today >= nextRevision;
}
