import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildCalculation } from "../test-support/builders";
import { calculationSchema, reviseCalculation } from "./calculation";
import { calculatePerPersonKurus } from "./cost";
import { sumTolls } from "./routeOptions";

describe("calculateCost", () => {
  it("prices 450 km of diesel at 6 L/100 km and 40 TL", () => {
    const { cost } = buildCalculation({ faresTL: [100, 50], options: { includeTolls: false } });
    expect(cost).toEqual({
      distanceKm: 450,
      litres: 27,
      fuelKurus: 1080_00,
      fuelPerKmKurus: 2_40,
      tollKurus: 0,
      totalKurus: 1080_00,
      co2Kg: 72.4,
    });
  });

  it("charges each toll section twice on a round trip", () => {
    const { cost } = buildCalculation({ faresTL: [100, 50], options: { roundTrip: true } });
    expect(cost).toMatchObject({ tollKurus: 300_00, totalKurus: 2460_00 });
  });

  it.each([
    [7, 59_01, 31.5, 1858_82],
    [6.5, 44_90, 29.25, 1313_33],
  ])(
    "rounds half a kuruş up at %d L and %d kuruş",
    (consumptionL100, fuelPriceKurus, litres, fuelKurus) => {
      const { cost } = buildCalculation({ vehicle: { consumptionL100, fuelPriceKurus } });
      expect(cost).toMatchObject({ litres, fuelKurus });
    },
  );

  it.each([
    ["petrol", 62.4],
    ["diesel", 72.4],
    ["lpg", 40.8],
  ])("gives 27 L of %s %d kg of CO2", (fuelType, co2Kg) => {
    expect(buildCalculation({ vehicle: { fuelType } }).cost.co2Kg).toBe(co2Kg);
  });

  it.each([false, true])("doubles a commute once when roundTrip is %s", (roundTrip) => {
    const { cost } = buildCalculation({
      distanceKm: 45,
      vehicle: { consumptionL100: 7.3, fuelPriceKurus: 59_33 },
      options: { commute: true, roundTrip },
    });
    expect([cost.totalKurus, cost.monthly.totalKurus]).toEqual([389_80, 8575_60]);
  });

  it("derives monthly CO2 from unrounded litres", () => {
    const { cost } = buildCalculation({
      distanceKm: 48,
      vehicle: { consumptionL100: 5.4 },
      options: { commute: true },
    });
    expect([cost.co2Kg, cost.monthly.co2Kg]).toEqual([13.9, 305.6]);
  });

  it("treats overrides as one-way figures", () => {
    const original = buildCalculation({ faresTL: [100], options: { roundTrip: true } });
    const overrides = { distanceKm: 12.5, tollKurus: 30_50 };
    const { cost } = reviseCalculation(original, { overrides });
    expect(cost).toMatchObject({ distanceKm: 25, fuelKurus: 60_00, tollKurus: 61_00 });
  });

  it("accepts a toll override of zero", () => {
    const original = buildCalculation({ faresTL: [100] });
    expect(reviseCalculation(original, { overrides: { tollKurus: 0 } }).cost.tollKurus).toBe(0);
  });
});

describe("for any trip", () => {
  const createHundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const calculations = fc
    .record({
      distanceKm: fc.integer({ min: 1, max: 5000 }),
      faresTL: fc.array(createHundredths(1, 4000_00), { maxLength: 8 }),
      vehicle: fc.record({
        consumptionL100: createHundredths(1_00, 40_00),
        fuelPriceKurus: fc.integer({ min: 1_00, max: 500_00 }),
        tollClass: fc.integer({ min: 1, max: 5 }),
      }),
      options: fc.record({
        roundTrip: fc.boolean(),
        commute: fc.boolean(),
        daysPerMonth: fc.integer({ min: 1, max: 31 }),
      }),
    })
    .map(buildCalculation);

  function assertForAll(assertCalculation) {
    fc.assert(fc.property(calculations, assertCalculation), { seed: 2027, numRuns: 500 });
  }

  it("fuel and tolls add up to the total", () => {
    assertForAll(({ cost }) => {
      for (const part of [cost, cost.monthly ?? cost]) {
        expect(part.fuelKurus + part.tollKurus).toBe(part.totalKurus);
      }
    });
  });

  it("toll rows add up to the toll total", () => {
    assertForAll(({ cost, route }) => {
      expect(sumTolls(route.tolls) * (cost.distanceKm / route.distanceKm)).toBe(cost.tollKurus);
    });
  });

  it("the month is the day times the day count", () => {
    assertForAll(({ cost, options }) => {
      const expected = options.commute ? cost.totalKurus * options.daysPerMonth : undefined;
      expect(cost.monthly?.totalKurus).toBe(expected);
    });
  });

  it("the fuel cost equals the arbitrary-precision result", () => {
    assertForAll(({ cost, vehicle }) => {
      const consumption = BigInt(vehicle.consumptionL100.toFixed(2).replace(".", ""));
      const product = BigInt(cost.distanceKm) * consumption * BigInt(vehicle.fuelPriceKurus);
      expect(BigInt(cost.fuelKurus)).toBe((product + 5_000n) / 10_000n);
    });
  });

  it("per-person shares cover the total by less than one kuruş each", () => {
    assertForAll(({ cost }) => {
      for (let personCount = 1; personCount <= 9; personCount++) {
        const collected = calculatePerPersonKurus(cost.totalKurus, personCount) * personCount;
        expect(collected - cost.totalKurus).toBeGreaterThanOrEqual(0);
        expect(collected - cost.totalKurus).toBeLessThan(personCount);
      }
    });
  });

  it("the calculation survives serialization and its schema", () => {
    assertForAll((calculation) => {
      expect(calculationSchema.parse(JSON.parse(JSON.stringify(calculation)))).toEqual(calculation);
    });
  });
});
