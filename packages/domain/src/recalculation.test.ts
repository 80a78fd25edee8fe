import { expect, it } from "vitest";

import {
  buildCalculation,
  buildLeg,
  buildRoutes,
  buildVehicle,
  META,
} from "../test-support/builders";
import { reviseCalculation } from "./calculation";
import { recalculateTrip } from "./recalculation";
import { createRouteSnapshot } from "./routeOptions";

const routes = buildRoutes(buildLeg(450), { noTolls: buildLeg(500) });
const original = buildCalculation({ routes });
const edited = reviseCalculation(original, {
  route: createRouteSnapshot(routes, "noTolls", 1),
  personCount: 4,
  overrides: { distanceKm: 510, tollKurus: 75_00 },
});

function buildRequest({ vehicle = {}, meta = {} } = {}) {
  return {
    id: "calculation-2",
    createdAt: "2027-02-01T09:00:00.000Z",
    vehicle: buildVehicle(vehicle),
    routes,
    meta: { ...META, ...meta },
  };
}

it("uses the current price and leaves the original unchanged", () => {
  const updated = recalculateTrip(original, buildRequest({ vehicle: { fuelPriceKurus: 50_00 } }));
  expect([original.cost.totalKurus, updated.cost.totalKurus]).toEqual([1080_00, 1350_00]);
});

it("returns null when nothing changed", () => {
  expect(recalculateTrip(edited, buildRequest())).toBeNull();
});

it("returns null when only the vehicle name changed", () => {
  expect(recalculateTrip(edited, buildRequest({ vehicle: { name: "Renamed" } }))).toBeNull();
});

it("keeps the route option, person count and overrides", () => {
  const updated = recalculateTrip(edited, buildRequest({ vehicle: { fuelPriceKurus: 50_00 } }));
  expect(updated).toMatchObject({
    route: { option: "noTolls" },
    personCount: 4,
    overrides: { distanceKm: 510, tollKurus: 75_00 },
  });
});

it.each([
  ["tariff version", { meta: { tollTableVersion: "2027-01" } }],
  ["toll class", { vehicle: { tollClass: 2 } }],
])("drops the toll override after a change of %s", (_change, fields) => {
  expect(recalculateTrip(edited, buildRequest(fields)).overrides).toEqual({ distanceKm: 510 });
});
