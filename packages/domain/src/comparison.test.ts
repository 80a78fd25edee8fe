import { expect, it } from "vitest";

import { buildLeg, buildOptions, buildRoutes, buildVehicle } from "../test-support/builders";
import {
  applyFuelOverride,
  areSidesDistinct,
  calculateDifference,
  estimateLpgConsumption,
  priceSide,
} from "./comparison";

const defaultPrices = { petrol: { fuelPriceKurus: 74_37 }, lpg: { fuelPriceKurus: 30_00 } };
const petrolCar = buildVehicle({ fuelType: "petrol", consumptionL100: 7, fuelPriceKurus: 60_00 });
const lpgCar = applyFuelOverride(petrolCar, "lpg", defaultPrices);

function getCost(vehicle, tripFields = {}, faresTL = []) {
  const trip = { options: buildOptions(), routeOption: "fastest", overrides: {}, ...tripFields };
  return priceSide(trip, vehicle, buildRoutes(buildLeg(450, faresTL))).cost;
}

it("keeps the profile's price for its own fuel", () => {
  expect(getCost(applyFuelOverride(petrolCar, "petrol", defaultPrices)).totalKurus).toBe(1890_00);
});

it("prices a fuel override at the default price and the profile's consumption", () => {
  expect(getCost(lpgCar)).toMatchObject({ totalKurus: 945_00, co2Kg: 47.6 });
});

it("estimates a quarter more litres for LPG", () => {
  const consumptionL100 = estimateLpgConsumption(7);
  expect(consumptionL100).toBe(8.75);
  expect(getCost({ ...lpgCar, consumptionL100 }).totalKurus).toBe(1181_25);
});

it("caps the LPG estimate at the consumption limit", () => {
  expect(estimateLpgConsumption(38)).toBe(40);
});

it("measures the difference against side A", () => {
  expect(calculateDifference(getCost(petrolCar), getCost(lpgCar))).toEqual({
    kurus: -945_00,
    percent: 50,
  });
  expect(calculateDifference(getCost(lpgCar), getCost(petrolCar))).toEqual({
    kurus: 945_00,
    percent: 100,
  });
});

it("compares months for a commute", () => {
  const trip = { options: buildOptions({ commute: true, daysPerMonth: 10 }) };
  expect(calculateDifference(getCost(petrolCar, trip), getCost(lpgCar, trip)).kurus).toBe(
    -18_900_00,
  );
});

it("applies a toll override only to the class it was typed for", () => {
  const trip = { overrides: { distanceKm: 100, tollKurus: 5_00 }, overrideTollClass: 1 };
  const van = { ...petrolCar, tollClass: 2 };
  expect(getCost(petrolCar, trip, [100])).toMatchObject({ distanceKm: 100, tollKurus: 5_00 });
  expect(getCost(van, trip, [100])).toMatchObject({ distanceKm: 100, tollKurus: 200_00 });
});

it.each([
  ["fuel", lpgCar, true],
  ["vehicle", { ...petrolCar, id: "vehicle-2" }, true],
  ["consumption", { ...petrolCar, consumptionL100: 9 }, false],
])("decides whether a different %s makes the sides distinct", (_field, other, expected) => {
  expect(areSidesDistinct(petrolCar, other)).toBe(expected);
});
