import { describe, expect, it } from "vitest";

import { createGantryToll } from "./tolls";

function createPass(name, outboundPrice, returnPrice) {
  const createFare = (price) => (price === null ? null : Array(5).fill(price));
  return {
    name,
    tariff: { name: "Kuzey Çevre Otoyolu", operator: "private" },
    outboundFare: createFare(outboundPrice),
    returnFare: createFare(returnPrice),
  };
}

describe("createGantryToll", () => {
  const passes = [createPass("A", 10, 10), createPass("B", 15, null), createPass("C", 20, 40)];

  it("charges the higher of the two directions' sums", () => {
    expect(createGantryToll(passes).section.pricesByClass[0]).toBe(50);
  });

  it("names the first and last gantry of a run", () => {
    expect(createGantryToll(passes).section.gates).toEqual(["A", "C"]);
  });

  it("names a single gantry once", () => {
    expect(createGantryToll(passes.slice(0, 1)).section.gates).toEqual(["A"]);
  });
});
