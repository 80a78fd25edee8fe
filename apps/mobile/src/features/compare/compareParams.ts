// Compare keeps its places in route parameters, so that choosing them does not change Home.
import type { Calculation } from "@yolluk/domain";

import { useTripDraft } from "@/data/tripDraft";
import type { PlaceIds } from "@/features/places/PlacePicker";
import { useStringParam } from "@/navigation/useStringParam";

export function createCompareParams(
  sourceId: string | undefined,
  placeIds: PlaceIds,
): Record<"id" | "from" | "to", string> {
  return { id: sourceId ?? "", from: placeIds.from ?? "", to: placeIds.to ?? "" };
}

/** The places in the route parameters; without any, those of `source` or of the trip on Home. */
export function useComparedPlaceIds(source?: Calculation): PlaceIds {
  const from = useStringParam("from") ?? null;
  const to = useStringParam("to") ?? null;
  const { fromId, toId } = useTripDraft();
  if (from || to) return { from, to };
  return source ? { from: source.from.id, to: source.to.id } : { from: fromId, to: toId };
}
