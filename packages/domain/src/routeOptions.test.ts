import { expect, it } from "vitest";

import { buildCalculation, buildLeg, buildRoutes } from "../test-support/builders";
import { createRouteSnapshot, listDistinctOptions } from "./routeOptions";

const motorway = buildLeg(450, [100]);
const stateRoad = buildLeg(470, [20]);
const freeRoad = buildLeg(480);

it.each([
  [["fastest"], {}],
  [["fastest", "noTolls"], { noTolls: freeRoad }],
  [["fastest", "noTolls"], { stateTolls: freeRoad, noTolls: freeRoad }],
  [["fastest", "stateTolls", "noTolls"], { stateTolls: stateRoad, noTolls: freeRoad }],
])("lists coinciding options once: %j", (expected, legs) => {
  expect(listDistinctOptions([buildRoutes(motorway, legs)])).toEqual(expected);
});

it("lists an option that differs in any one route set", () => {
  const routeSets = [buildRoutes(motorway), buildRoutes(motorway, { noTolls: freeRoad })];
  expect(listDistinctOptions(routeSets)).toEqual(["fastest", "noTolls"]);
});

it("starts a calculation on the suggested option", () => {
  const routes = buildRoutes(motorway, { stateTolls: stateRoad, suggested: "stateTolls" });
  expect(buildCalculation({ routes }).route.option).toBe("stateTolls");
});

it("prices toll rows for the given class", () => {
  const { tolls } = createRouteSnapshot(buildRoutes(buildLeg(10, [16.5])), "fastest", 3);
  expect(tolls).toEqual([["Section 1", 49_50, "Entry", "Exit"]]);
});

it("throws when a class has no price", () => {
  const leg = { ...freeRoad, tollSections: [{ name: "Bridge", gates: [], pricesByClass: [59] }] };
  expect(() => createRouteSnapshot(buildRoutes(leg), "fastest", 2)).toThrow("tollClass 2");
});
