import {
  applyFuelOverride,
  estimateLpgConsumption,
  formatDecimal,
  NUMBER_RULES,
  parseNumber,
  type DefaultPrices,
  type FuelType,
  type NumberError,
  type PricedSide,
  type RouteOption,
  type TariffSnapshot,
  type TripOptions,
  type VehicleSnapshot,
} from "@yolluk/domain";

import type { PlacePair } from "@/features/places/placePair";

export const SIDE_NAMES = ["a", "b"] as const;
export type SideName = (typeof SIDE_NAMES)[number];

/** One column's input. It holds a copy of the profile, so edits never reach the saved vehicle. */
export interface SideInput {
  profile: VehicleSnapshot;
  fuelType: FuelType;
  consumptionText: string;
}

export interface ResolvedSide {
  /** The profile with the column's fuel, price and consumption. */
  vehicle: VehicleSnapshot;
  consumptionError?: NumberError;
}

export interface Comparison extends PlacePair, Record<SideName, PricedSide> {
  options: TripOptions;
  routeOption: RouteOption;
  /** The options that differ for at least one side, with the roads that both sides take. */
  routeOptions: { option: RouteOption; via: readonly string[] }[];
  tariff: TariffSnapshot;
}

export function createSideInput(profile: VehicleSnapshot, fuelType = profile.fuelType): SideInput {
  return { profile, fuelType, consumptionText: formatDecimal(profile.consumptionL100) };
}

/** Keeps a typed consumption, but not the LPG estimate. */
export function changeSideFuel(input: SideInput, fuelType: FuelType): SideInput {
  const lpgEstimate = formatDecimal(estimateLpgConsumption(input.profile.consumptionL100));
  const dropsEstimate = fuelType !== "lpg" && input.consumptionText === lpgEstimate;
  return dropsEstimate ? createSideInput(input.profile, fuelType) : { ...input, fuelType };
}

/** B starts as another vehicle or, when there is none, as another fuel. */
export function createInitialInputs(
  profile: VehicleSnapshot,
  profiles: readonly VehicleSnapshot[],
): Record<SideName, SideInput> {
  const otherProfile = profiles.find(({ id }) => id !== profile.id);
  const otherFuel = profile.fuelType === "petrol" ? "lpg" : "petrol";
  return {
    a: createSideInput(profile),
    b: otherProfile ? createSideInput(otherProfile) : createSideInput(profile, otherFuel),
  };
}

export function resolveSide(input: SideInput, defaultPrices: DefaultPrices): ResolvedSide {
  const vehicle = applyFuelOverride(input.profile, input.fuelType, defaultPrices);
  const consumption = parseNumber(input.consumptionText, NUMBER_RULES.consumptionL100);
  if (!consumption.ok) return { vehicle, consumptionError: consumption.error };
  return { vehicle: { ...vehicle, consumptionL100: consumption.value } };
}
