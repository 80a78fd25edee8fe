import { TOLL_CLASSES, type TollClass } from "@yolluk/domain/route";
import { constantFrom, noBias, sample, tuple } from "fast-check";

import { PLACE_RECORDS } from "../src/places/catalog";

export type TripIds = [fromId: string, toId: string, tollClass: TollClass];

const SEED = 34;

/** Returns the same `tripCount` uniformly random trips between `placeIds` on every run. */
export function sampleTrips(
  tripCount: number,
  placeIds: readonly string[] = PLACE_RECORDS.map((place) => place.id),
): TripIds[] {
  const placeId = constantFrom(...placeIds);
  const trip = tuple(placeId, placeId, constantFrom(...TOLL_CLASSES));
  return sample(noBias(trip.filter(([fromId, toId]) => fromId !== toId)), {
    numRuns: tripCount,
    seed: SEED,
  });
}
