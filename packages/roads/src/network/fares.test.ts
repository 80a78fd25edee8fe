import { getClassPrice } from "@yolluk/domain/route";
import { describe, expect, it } from "vitest";

import { findFare } from "./fares";

const tariff = {
  fares: {
    A: { B: [10, 20, 30, 40, 50], C: [65, 120, 165, 165, 225] },
    C: { A: [105, 120, 120, 195, 225] },
  },
};

describe("findFare", () => {
  it("applies a pair listed once to the reverse direction", () => {
    expect(findFare(tariff, "B", "A")).toEqual([10, 20, 30, 40, 50]);
  });

  it("takes the higher price of each class where the directions differ", () => {
    expect(findFare(tariff, "A", "C")).toEqual([105, 120, 165, 195, 225]);
  });

  it("returns undefined for an unlisted pair", () => {
    expect(findFare(tariff, "B", "C")).toBeUndefined();
  });
});

describe("getClassPrice", () => {
  it("throws for a missing price", () => {
    expect(() => getClassPrice([10, 20], 3)).toThrow("no class 3 price");
  });
});
