// Search costs, in minutes. They choose a route and never reach a figure that the app shows.
import { getClassPrice, type TollClass } from "@yolluk/domain/route";

import type { RoadCategory } from "../dataset/types";
import { getMinutes, type Step } from "./steps";
import type { Toll } from "./tolls";

export const MAX_SPEED_KMH = 115;

/** Keeps a route from taking a ticket that saves almost nothing. */
const MINUTES_PER_TICKET = 3;
const MINUTES_PER_GANTRY_LINK = 1;

/** A lower value makes routes leave a motorway one gate early, which understates the toll. */
const TL_PER_MINUTE = 150;

/** Makes the shorter of two equally fast routes win. */
const MINUTES_PER_KM = 0.15;

/** Added to each minute that through traffic spends on a road. */
const THROUGH_PENALTIES: Readonly<Record<RoadCategory, number>> = {
  motorway: 0,
  main: 0,
  minor: 0.4,
  local: 1,
};

/** Straight-line trip lengths between which the through penalty phases in. */
const SHORT_TRIP_KM = 60;
const LONG_TRIP_KM = 120;

/** Distance from either end of a trip over which the through penalty phases in. */
const END_ZONE_KM = 40;

export const MIN_COST_PER_KM = 60 / MAX_SPEED_KMH + MINUTES_PER_KM;

export interface DrivingCost {
  baseCost: number;
  /** Added to `baseCost` in proportion to `getThroughWeight`. */
  throughPenalty: number;
}

export function getTollCost(toll: Toll, tollClass: TollClass): number {
  const fixedCost = toll.gantries ? MINUTES_PER_GANTRY_LINK : MINUTES_PER_TICKET;
  return fixedCost + getClassPrice(toll.section.pricesByClass, tollClass) / TL_PER_MINUTE;
}

export function getDrivingCost(steps: readonly Step[]): DrivingCost {
  let baseCost = 0;
  let throughPenalty = 0;
  for (const { road, link } of steps) {
    const minutes = getMinutes(link);
    baseCost += minutes + MINUTES_PER_KM * link.km;
    throughPenalty += minutes * THROUGH_PENALTIES[road.category];
  }
  return { baseCost, throughPenalty };
}

/**
 * Returns the share of the through penalty, 0 to 1, that applies `nearestEndKm` from an end of a
 * trip. Local roads thus serve short trips and the ends of long trips, but not their middle.
 */
export function getThroughWeight(tripKm: number, nearestEndKm: number): number {
  const tripWeight = Math.max(0, (tripKm - SHORT_TRIP_KM) / (LONG_TRIP_KM - SHORT_TRIP_KM));
  return Math.min(1, tripWeight) * Math.min(1, nearestEndKm / END_ZONE_KM);
}
