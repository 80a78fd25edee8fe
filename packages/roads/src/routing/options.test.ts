import { describe, expect, it } from "vitest";

import { FIXTURE_DATASET } from "../../test-support/fixture";
import { createPlanner } from "./planner";

function findRoutesWith(editDataset) {
  const dataset = structuredClone(FIXTURE_DATASET);
  editDataset(dataset);
  return createPlanner(dataset).findRoutes("istanbul", "ankara", 1);
}

describe("suggested option", () => {
  /** The route by motorway takes 241 minutes after the bridge. */
  const findSuggestion = (freeRoadMinutes) =>
    findRoutesWith((dataset) => {
      dataset.tariffs.anadolu.operator = "private";
      dataset.roads["main-roads"][0].links[1].kmh = (460 * 60) / freeRoadMinutes;
    }).suggested;

  it("is fastest when private roads save 31 minutes", () => {
    expect(findSuggestion(272)).toBe("fastest");
  });

  it("is stateTolls when private roads save 29 minutes", () => {
    expect(findSuggestion(270)).toBe("stateTolls");
  });
});

describe("the Dardanelles bridge in noTolls", () => {
  /** The route by the Bosphorus is 470 km and 100 TL. */
  const findNoTollsKm = ({ km, priceTL }) =>
    findRoutesWith((dataset) => {
      dataset.bridges.dardanelles = {
        ...dataset.bridges["15-temmuz"],
        operator: "private",
        strait: "dardanelles",
        fare: Array(5).fill(priceTL),
      };
      const link = { km, kmh: 100, to: "ankara", bridge: "dardanelles" };
      dataset.roads["main-roads"].push({ category: "main", start: "istanbul", links: [link] });
    }).noTolls.distanceKm;

  it("is taken when it saves 101 km", () => {
    expect(findNoTollsKm({ km: 369, priceTL: 1000 })).toBe(369);
  });

  it("is avoided when it saves 100 km", () => {
    expect(findNoTollsKm({ km: 370, priceTL: 1000 })).toBe(470);
  });

  it("is taken when it costs less than the Bosphorus", () => {
    expect(findNoTollsKm({ km: 460, priceTL: 99 })).toBe(460);
  });
});

describe("tickets", () => {
  const findFastestGates = (editFares) =>
    findRoutesWith((dataset) => {
      dataset.stops["anadolu:Gerede"] = { lat: 40.75, lon: 32.2 };
      dataset.roads["toll-roads"][0].links = [
        { km: 300, kmh: 115, to: "anadolu:Gerede" },
        { km: 90, kmh: 115, to: "anadolu:Akıncı" },
      ];
      const { fares } = dataset.tariffs.anadolu;
      fares.Gerede = { Çamlıca: Array(5).fill(1), Akıncı: Array(5).fill(1) };
      editFares(fares);
    }).fastest.tollSections.flatMap((section) => section.gates);

  it("are not split at a gate where two fares would cost less", () => {
    const gates = findFastestGates((fares) => fares.Çamlıca.Akıncı.fill(3000));
    expect(gates).toEqual(["Çamlıca", "Akıncı"]);
  });

  it("do not exist for a pair with no fare", () => {
    expect(findFastestGates((fares) => delete fares.Çamlıca)).toEqual([]);
  });
});
