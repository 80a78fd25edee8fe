import type { TollClass } from "@yolluk/domain";
import { useEffect } from "react";

import { getRoutePlanner } from "@/data/routePlanner";
import type { PlacePair } from "@/features/places/placePair";

/** Long enough for the screen to paint, and shorter than a user takes to tap Calculate. */
const PREFETCH_DELAY_MS = 100;

/** Indexes the road data and searches the trip after the screen has painted. */
export function useRoutePrefetch(
  places: PlacePair | undefined,
  tollClass: TollClass | undefined,
): void {
  const fromId = places?.from.id;
  const toId = places?.to.id;
  useEffect(() => {
    const timer = setTimeout(() => {
      try {
        const planner = getRoutePlanner();
        if (fromId && toId && tollClass) planner.findRoutes(fromId, toId, tollClass);
      } catch {
        // An error in a timer would close the app. Calculate repeats the search and reports it.
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fromId, toId, tollClass]);
}
