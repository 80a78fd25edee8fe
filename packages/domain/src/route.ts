export const TOLL_CLASSES = [1, 2, 3, 4, 5] as const;
export type TollClass = (typeof TOLL_CLASSES)[number];

export const ROUTE_OPTIONS = ["fastest", "stateTolls", "noTolls"] as const;
export type RouteOption = (typeof ROUTE_OPTIONS)[number];

/** One ticket, bridge or run of gantries. */
export interface TollSection {
  /** Proper name of the road or bridge, the same in every language. */
  name: string;
  /** Entry and exit gate in travel order; one name for a single gantry; empty for a bridge. */
  gates: readonly string[];
  /** Fare in TL for toll classes 1 to 5. */
  pricesByClass: readonly number[];
}

/** @throws If the price is missing, because a missing price must never count as zero. */
export function getClassPrice(pricesByClass: readonly number[], tollClass: TollClass): number {
  const priceTL = pricesByClass[tollClass - 1];
  if (priceTL === undefined) {
    throw new Error(
      `Cannot price tollClass ${tollClass}: [${pricesByClass.join()}] has no class ${tollClass} price`,
    );
  }
  return priceTL;
}

/** A one-way route for one toll class. */
export interface RouteLeg {
  fromCityId: string;
  toCityId: string;
  /** Whole kilometres, at least 1. */
  distanceKm: number;
  /** True when both places have the same centre, so `distanceKm` is only the 1 km minimum. */
  sharesCentre: boolean;
  /** Up to three main roads or bridges in travel order, such as `["Osmangazi", "O-5"]`. */
  via: readonly string[];
  /** In travel order. */
  tollSections: readonly TollSection[];
}

/** All three options of a trip, including those that coincide. */
export interface RouteSet extends Record<RouteOption, RouteLeg> {
  suggested: RouteOption;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatasetMeta {
  tollTableVersion: string;
  validFrom: string;
  lastCheckedOn: string;
}

export interface RoutePlanner {
  readonly meta: DatasetMeta;
  /** @throws If a place id is unknown, or if `fromId` equals `toId`. */
  findRoutes(fromId: string, toId: string, tollClass: TollClass): RouteSet;
}
