import { divideHalfUp, toHundredths } from "./arithmetic";
import { calculateCost, getPrimaryCost, type TripCost } from "./cost";
import { NUMBER_RULES } from "./numberRules";
import type { RouteOption, RouteSet, TollClass } from "./route";
import { createRouteSnapshot, type RouteSnapshot } from "./routeOptions";
import type { DefaultPrices } from "./settings";
import type { RouteOverrides, TripOptions } from "./trip";
import type { FuelType, VehicleSnapshot } from "./vehicle";

/** What both sides of a comparison share. */
export interface ComparedTrip {
  options: TripOptions;
  routeOption: RouteOption;
  overrides: RouteOverrides;
  /** The class for which `overrides.tollKurus` was typed. */
  overrideTollClass: TollClass | null;
}

export interface PricedSide {
  vehicle: VehicleSnapshot;
  route: RouteSnapshot;
  /** The overrides that apply to this side. */
  overrides: RouteOverrides;
  cost: TripCost;
}

export interface CostDifference {
  /** B − A. */
  kurus: number;
  /** |B − A| / A in percent, rounded to one decimal. */
  percent: number;
}

/** Another fuel takes its default price and keeps the profile's consumption. */
export function applyFuelOverride(
  vehicle: VehicleSnapshot,
  fuelType: FuelType,
  defaultPrices: DefaultPrices,
): VehicleSnapshot {
  if (fuelType === vehicle.fuelType) return vehicle;
  return { ...vehicle, fuelType, fuelPriceKurus: defaultPrices[fuelType].fuelPriceKurus };
}

export function areSidesDistinct(a: VehicleSnapshot, b: VehicleSnapshot): boolean {
  return a.id !== b.id || a.fuelType !== b.fuelType;
}

/** An engine on LPG uses about a quarter more litres. */
export function estimateLpgConsumption(consumptionL100: number): number {
  const estimate = divideHalfUp(toHundredths(consumptionL100) * 5, 4) / 100;
  return Math.min(estimate, NUMBER_RULES.consumptionL100.max);
}

/** @param routes Routes for `vehicle.tollClass`. */
export function priceSide(
  trip: ComparedTrip,
  vehicle: VehicleSnapshot,
  routes: RouteSet,
): PricedSide {
  const overrides = { ...trip.overrides };
  if (vehicle.tollClass !== trip.overrideTollClass) delete overrides.tollKurus;
  const route = createRouteSnapshot(routes, trip.routeOption, vehicle.tollClass);
  const cost = calculateCost({ options: trip.options, vehicle, route, overrides });
  return { vehicle, route, overrides, cost };
}

/** Compares totals; for a commute, monthly totals. */
export function calculateDifference(a: TripCost, b: TripCost): CostDifference {
  const baseKurus = getPrimaryCost(a).totalKurus;
  const kurus = getPrimaryCost(b).totalKurus - baseKurus;
  return { kurus, percent: divideHalfUp(Math.abs(kurus) * 1000, baseKurus) / 10 };
}
