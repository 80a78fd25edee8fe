import type { PlaceSnapshot } from "@yolluk/domain";
import { findPlace, listPlaces, type Place } from "@yolluk/roads/places";

export interface PlacePair {
  from: PlaceSnapshot;
  to: PlaceSnapshot;
}

/** Adds the province to a name that several districts share, such as Ereğli. */
function createPlaceSnapshot({ id, name, provinceName }: Place): PlaceSnapshot {
  const isAmbiguous =
    provinceName !== null && listPlaces().some((other) => other.name === name && other.id !== id);
  return { id, name: isAmbiguous ? `${name} (${provinceName})` : name };
}

/** Undefined unless both ids are known and differ, which is what a route search requires. */
export function findPlacePair(fromId: string | null, toId: string | null): PlacePair | undefined {
  const from = fromId ? findPlace(fromId) : undefined;
  const to = toId ? findPlace(toId) : undefined;
  if (!from || !to || from.id === to.id) return undefined;
  return { from: createPlaceSnapshot(from), to: createPlaceSnapshot(to) };
}
