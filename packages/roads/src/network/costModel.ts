// Search costs, in minutes. They choose a route and never reach a figure that the app shows.
import type { RoadCategory } from "../dataset/types";
import { getClassPrice } from "./fares";
import { getMinutes, type Step } from "./steps";
import type { Toll } from "./tolls";

export const MAX_SPEED_KMH = 115;

/** Makes the shorter of two equally fast routes win. */
const MINUTES_PER_KM = 0.1;

/** Keeps a route from taking a ticket that saves almost nothing. */
const MINUTES_PER_TICKET = 3;
const MINUTES_PER_GANTRY_LINK = 1;

/** A lower value makes routes leave a motorway one gate early, which understates the toll. */
const TL_PER_MINUTE = 150;

/** Added to each minute that through traffic spends on a road. */
const THROUGH_PENALTIES: Readonly<Record<RoadCategory, number>> = {
  motorway: 0,
  main: 0,
  mountain: 1,
  local: 1,
};

/** Trips up to the first straight-line length take the fastest roads of any category. */
const SHORT_TRIP_KM = 60;
const LONG_TRIP_KM = 120;

export const MIN_COST_PER_KM = 60 / MAX_SPEED_KMH + MINUTES_PER_KM;

export interface SearchCost {
  baseCost: number;
  /** Added in proportion to `getThroughWeight`. */
  throughCost: number;
}

/** Weighs the class 1 price for every class, so that only a ban changes a class's route. */
function getTollCost(toll: Toll): number {
  const fixedCost = toll.gantries ? MINUTES_PER_GANTRY_LINK : MINUTES_PER_TICKET;
  return fixedCost + getClassPrice(toll.section.pricesByClass, 1) / TL_PER_MINUTE;
}

export function getSearchCost(steps: readonly Step[], toll: Toll | undefined): SearchCost {
  let baseCost = toll ? getTollCost(toll) : 0;
  let throughCost = 0;
  for (const { road, link } of steps) {
    const minutes = getMinutes(link);
    baseCost += minutes + MINUTES_PER_KM * link.km;
    throughCost += minutes * THROUGH_PENALTIES[road.category];
  }
  return { baseCost, throughCost };
}

/** Returns how far a trip of straight-line length `tripKm` counts as through traffic, 0 to 1. */
export function getThroughWeight(tripKm: number): number {
  return Math.min(1, Math.max(0, (tripKm - SHORT_TRIP_KM) / (LONG_TRIP_KM - SHORT_TRIP_KM)));
}
