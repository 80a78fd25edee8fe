import { z } from "zod/v3";

import { divideHalfUp, toHundredths } from "./arithmetic";
import { sumTolls, type RouteSnapshot } from "./routeOptions";
import { countLegs, type RouteOverrides, type TripOptions } from "./trip";
import type { FuelType, VehicleSnapshot } from "./vehicle";

const CO2_GRAMS_PER_LITRE: Record<FuelType, number> = { petrol: 2310, diesel: 2680, lpg: 1510 };
const MICROLITRES_PER_LITRE = 1_000_000;

const kurusSchema = z.number().int().nonnegative();

const costBreakdownSchema = z.object({
  fuelKurus: kurusSchema,
  tollKurus: kurusSchema,
  totalKurus: kurusSchema,
  /** Rounded to one decimal. */
  co2Kg: z.number().nonnegative(),
});
export type CostBreakdown = z.infer<typeof costBreakdownSchema>;

/** The figures of one trip, or of one day of a commute. */
export const tripCostSchema = costBreakdownSchema.extend({
  distanceKm: z.number().positive(),
  /** Rounded to two decimals. */
  litres: z.number().nonnegative(),
  fuelPerKmKurus: kurusSchema,
  /** Present for a commute only. */
  monthly: costBreakdownSchema.optional(),
});
export type TripCost = z.infer<typeof tripCostSchema>;

export interface CostInput {
  options: TripOptions;
  vehicle: VehicleSnapshot;
  route: RouteSnapshot;
  overrides: RouteOverrides;
}

function calculateCo2Kg(microlitres: number, fuelType: FuelType): number {
  const micrograms = microlitres * CO2_GRAMS_PER_LITRE[fuelType];
  const microgramsPerTenthKg = 100_000_000;
  return divideHalfUp(micrograms, microgramsPerTenthKg) / 10;
}

/** Integer arithmetic throughout. The fuel cost is rounded once; all sums use rounded parts. */
export function calculateCost({ options, vehicle, route, overrides }: CostInput): TripCost {
  const legCount = countLegs(options);
  const distanceHundredths = toHundredths(overrides.distanceKm ?? route.distanceKm) * legCount;
  // (km × 100) × (L/100 km × 100) = L × 1,000,000
  const microlitres = distanceHundredths * toHundredths(vehicle.consumptionL100);
  const fuelKurus = divideHalfUp(microlitres * vehicle.fuelPriceKurus, MICROLITRES_PER_LITRE);
  const oneWayTollKurus = overrides.tollKurus ?? sumTolls(route.tolls);
  const tollKurus = options.includeTolls ? oneWayTollKurus * legCount : 0;

  const cost: TripCost = {
    distanceKm: distanceHundredths / 100,
    litres: divideHalfUp(microlitres, MICROLITRES_PER_LITRE / 100) / 100,
    fuelPerKmKurus: divideHalfUp(fuelKurus * 100, distanceHundredths),
    fuelKurus,
    tollKurus,
    totalKurus: fuelKurus + tollKurus,
    co2Kg: calculateCo2Kg(microlitres, vehicle.fuelType),
  };
  if (!options.commute) return cost;

  const dayCount = options.daysPerMonth;
  const monthly: CostBreakdown = {
    fuelKurus: fuelKurus * dayCount,
    tollKurus: tollKurus * dayCount,
    totalKurus: cost.totalKurus * dayCount,
    co2Kg: calculateCo2Kg(microlitres * dayCount, vehicle.fuelType),
  };
  return { ...cost, monthly };
}

/** True when the cost rests on the 1 km minimum of two places with one centre. */
export function needsTypedDistance({
  route,
  overrides,
}: Pick<CostInput, "route" | "overrides">): boolean {
  return route.sharesCentre && overrides.distanceKm === undefined;
}

/** The figures that lead a screen: the month for a commute, otherwise the trip. */
export function getPrimaryCost(cost: TripCost): CostBreakdown {
  return cost.monthly ?? cost;
}

/** Rounds up, so the shares always cover `totalKurus`. */
export function calculatePerPersonKurus(totalKurus: number, personCount: number): number {
  return Math.ceil(totalKurus / personCount);
}
