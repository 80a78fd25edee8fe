import { z } from "zod/v3";

import { calculateCost, tripCostSchema } from "./cost";
import { createNumberSchema, NUMBER_RULES } from "./numberRules";
import type { DatasetMeta, RouteSet } from "./route";
import { createRouteSnapshot, getCanonicalOption, routeSnapshotSchema } from "./routeOptions";
import { createTariffSnapshot, tariffSnapshotSchema } from "./tariff";
import { routeOverridesSchema, tripOptionsSchema } from "./trip";
import { createVehicleSnapshot, vehicleSnapshotSchema } from "./vehicle";

const placeSnapshotSchema = z.object({ id: z.string(), name: z.string() });
export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;

/** A full snapshot: it displays without the vehicle profile or the road data. */
export const calculationSchema = z.object({
  id: z.string().min(1),
  createdAt: z.string().datetime(),
  favourite: z.boolean(),
  from: placeSnapshotSchema,
  to: placeSnapshotSchema,
  options: tripOptionsSchema,
  personCount: createNumberSchema(NUMBER_RULES.personCount),
  vehicle: vehicleSnapshotSchema,
  route: routeSnapshotSchema,
  overrides: routeOverridesSchema,
  tariff: tariffSnapshotSchema,
  cost: tripCostSchema,
});
export type Calculation = z.infer<typeof calculationSchema>;

export interface CalculationRequest extends Pick<
  Calculation,
  "id" | "createdAt" | "from" | "to" | "options" | "vehicle"
> {
  /** Routes for `vehicle.tollClass`. */
  routes: RouteSet;
  meta: DatasetMeta;
}

/** Prices the suggested route for one person. */
export function createCalculation(request: CalculationRequest): Calculation {
  const { id, createdAt, from, to, options, routes, meta } = request;
  const vehicle = createVehicleSnapshot(request.vehicle);
  const option = getCanonicalOption([routes], routes.suggested);
  const route = createRouteSnapshot(routes, option, vehicle.tollClass);
  const costInput = { options, vehicle, route, overrides: {} };
  return {
    id,
    createdAt,
    favourite: false,
    from: { id: from.id, name: from.name },
    to: { id: to.id, name: to.name },
    personCount: 1,
    ...costInput,
    tariff: createTariffSnapshot(meta),
    cost: calculateCost(costInput),
  };
}

export type CalculationChanges = Partial<Pick<Calculation, "route" | "overrides" | "personCount">>;

export function reviseCalculation(
  calculation: Calculation,
  changes: CalculationChanges,
): Calculation {
  const revised = { ...calculation, ...changes };
  return { ...revised, cost: calculateCost(revised) };
}
