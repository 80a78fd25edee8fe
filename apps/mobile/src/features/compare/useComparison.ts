import {
  createTariffSnapshot,
  getCanonicalOption,
  listDistinctOptions,
  priceSide,
  type Calculation,
  type RouteOption,
  type RouteSet,
  type TollClass,
  type TripOptions,
  type VehicleSnapshot,
} from "@yolluk/domain";
import { useMemo } from "react";

import { getRoutePlanner } from "@/data/routePlanner";
import type { PlacePair } from "@/features/places/placePair";

import type { Comparison, SideName } from "./comparisonModel";

interface ComparisonRequest extends Record<SideName, VehicleSnapshot> {
  places: PlacePair | undefined;
  options: TripOptions;
  /** Null until the user picks one. */
  chosenOption: RouteOption | null;
  /** The calculation that Compare was opened from. */
  source: Calculation | undefined;
}

function useRoutes(places: PlacePair | undefined, tollClass: TollClass): RouteSet | undefined {
  const fromId = places?.from.id;
  const toId = places?.to.id;
  return useMemo(
    () => (fromId && toId ? getRoutePlanner().findRoutes(fromId, toId, tollClass) : undefined),
    [fromId, toId, tollClass],
  );
}

/** Direction is ignored: a trip costs the same both ways. */
function hasSamePlaces(source: Calculation, { from, to }: PlacePair): boolean {
  return [source.from.id, source.to.id].every((id) => id === from.id || id === to.id);
}

/** Routes and prices each side by its own toll class. Undefined until both places are set. */
export function useComparison({
  places,
  options,
  chosenOption,
  source,
  a,
  b,
}: ComparisonRequest): Comparison | undefined {
  const routesA = useRoutes(places, a.tollClass);
  const routesB = useRoutes(places, b.tollClass);
  if (!places || !routesA || !routesB) return undefined;

  const routeSets = [routesA, routesB];
  const sourceTrip = source && hasSamePlaces(source, places) ? source : undefined;
  const defaultOption = getCanonicalOption(
    routeSets,
    sourceTrip?.route.option ?? routesA.suggested,
  );
  const routeOption = getCanonicalOption(routeSets, chosenOption ?? defaultOption);
  const trip = {
    options,
    routeOption,
    // Typed figures hold only for the places and the route they were typed for.
    overrides: sourceTrip && routeOption === defaultOption ? sourceTrip.overrides : {},
    overrideTollClass: sourceTrip?.vehicle.tollClass ?? null,
  };
  return {
    ...places,
    options,
    routeOption,
    routeOptions: listDistinctOptions(routeSets).map((option) => ({
      option,
      via: routesA[option].via.filter((road) => routesB[option].via.includes(road)),
    })),
    tariff: createTariffSnapshot(getRoutePlanner().meta),
    a: priceSide(trip, a, routesA),
    b: priceSide(trip, b, routesB),
  };
}
