import { dequal } from "dequal/lite";

import {
  createCalculation,
  reviseCalculation,
  type Calculation,
  type CalculationRequest,
} from "./calculation";
import { createRouteSnapshot } from "./routeOptions";

export type RecalculationRequest = Omit<CalculationRequest, "from" | "to" | "options">;

/**
 * Prices the trip of `original` with the vehicle and road data in `request`.
 *
 * @returns The new calculation, or null if no figure changed.
 */
export function recalculateTrip(
  original: Calculation,
  request: RecalculationRequest,
): Calculation | null {
  const { from, to, options } = original;
  const { tollClass } = request.vehicle;

  const overrides = { ...original.overrides };
  const isTollOverrideValid =
    request.meta.tollTableVersion === original.tariff.version &&
    tollClass === original.vehicle.tollClass;
  if (!isTollOverrideValid) delete overrides.tollKurus;

  const updated = reviseCalculation(createCalculation({ ...request, from, to, options }), {
    route: createRouteSnapshot(request.routes, original.route.option, tollClass),
    personCount: original.personCount,
    overrides,
  });
  return dequal(updated.cost, original.cost) ? null : updated;
}
