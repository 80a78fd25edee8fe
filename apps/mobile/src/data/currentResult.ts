// The most recent calculation. It alone can be edited, and each edit updates its history entry.
import {
  createCalculation,
  createRouteSnapshot,
  recalculateTrip,
  reviseCalculation,
  type Calculation,
  type CalculationChanges,
  type PlaceSnapshot,
  type RecalculationRequest,
  type RouteOption,
  type RouteOverrides,
  type RouteSet,
  type TripCost,
  type VehicleSnapshot,
} from "@yolluk/domain";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { useEntitlement } from "./entitlement";
import { updateEntry } from "./history/entries";
import { saveToHistory } from "./history/saving";
import { getRoutePlanner } from "./routePlanner";
import { findVehicle } from "./vehicles";

export interface CurrentResult {
  calculation: Calculation;
  routes: RouteSet;
  /** Typed figures belong to the route they were typed for. */
  overridesByOption: Partial<Record<RouteOption, RouteOverrides>>;
  /** The entry that this result recalculates, and the new cost before any later edit. */
  recalculation?: { original: Calculation; cost: TripCost };
  /** True when the free history is full of favourites. */
  isUnsaved: boolean;
}

export const useCurrentResult = create<{ result: CurrentResult | null }>(() => ({ result: null }));

function findResult(id: string): CurrentResult | undefined {
  const { result } = useCurrentResult.getState();
  return result?.calculation.id === id ? result : undefined;
}

function updateResult(id: string, changes: Partial<CurrentResult>): void {
  const result = findResult(id);
  if (result) useCurrentResult.setState({ result: { ...result, ...changes } });
}

async function saveResult({ calculation, recalculation }: CurrentResult): Promise<void> {
  const getLatest = (): Calculation => findResult(calculation.id)?.calculation ?? calculation;
  const outcome = await saveToHistory(getLatest, recalculation?.original.id);
  if (outcome === "limitReached") updateResult(calculation.id, { isUnsaved: true });
}

function publishResult(calculation: Calculation, routes: RouteSet, original?: Calculation): void {
  const overridesByOption = { [calculation.route.option]: calculation.overrides };
  const recalculation = original && { original, cost: calculation.cost };
  const result = { calculation, routes, overridesByOption, recalculation, isUnsaved: false };
  useCurrentResult.setState({ result });
  void saveResult(result);
}

function createRequest(
  from: PlaceSnapshot,
  to: PlaceSnapshot,
  vehicle: VehicleSnapshot,
): RecalculationRequest {
  const planner = getRoutePlanner();
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    vehicle,
    routes: planner.findRoutes(from.id, to.id, vehicle.tollClass),
    meta: planner.meta,
  };
}

/** Prices a trip and saves it to history. */
export function calculateTrip(
  trip: Pick<Calculation, "from" | "to" | "options" | "vehicle">,
): Calculation {
  const request = createRequest(trip.from, trip.to, trip.vehicle);
  const calculation = createCalculation({ ...trip, ...request });
  publishResult(calculation, request.routes);
  return calculation;
}

/** Prices an entry again as a new entry. Returns null, and saves nothing, if nothing changed. */
export function recalculateEntry(original: Calculation): Calculation | null {
  const vehicle = findVehicle(original.vehicle.id) ?? original.vehicle;
  const request = createRequest(original.from, original.to, vehicle);
  const calculation = recalculateTrip(original, request);
  if (calculation) publishResult(calculation, request.routes, original);
  return calculation;
}

function updateCalculation(id: string, transform: (calculation: Calculation) => Calculation): void {
  const result = findResult(id);
  if (result) updateResult(id, { calculation: transform(result.calculation) });
  updateEntry(id, transform);
}

export function reviseResult(result: CurrentResult, changes: CalculationChanges): void {
  updateCalculation(result.calculation.id, (current) => reviseCalculation(current, changes));
}

/** The changes that switch `result` to `option`. */
export function getOptionChanges(result: CurrentResult, option: RouteOption): CalculationChanges {
  return {
    route: createRouteSnapshot(result.routes, option, result.calculation.vehicle.tollClass),
    overrides: result.overridesByOption[option] ?? {},
  };
}

export function setOverrides(result: CurrentResult, overrides: RouteOverrides): void {
  const { id, route } = result.calculation;
  updateResult(id, {
    overridesByOption: { ...result.overridesByOption, [route.option]: overrides },
  });
  reviseResult(result, { overrides });
}

/** Applies to the current result and to any loaded history entry. */
export function setFavourite(id: string, favourite: boolean): void {
  updateCalculation(id, (calculation) => ({ ...calculation, favourite }));
}

// Saves a result that the limit refused, as soon as Pro is unlocked.
useEntitlement.subscribe(({ isPro }) => {
  const { result } = useCurrentResult.getState();
  if (!isPro || !result?.isUnsaved) return;
  updateResult(result.calculation.id, { isUnsaved: false });
  void saveResult(result);
});
