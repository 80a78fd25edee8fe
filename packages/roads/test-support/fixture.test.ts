import { describe, expect, it } from "vitest";

import { createFixturePlanner } from "./fixture";

function findSuggestedLeg(fromId, toId) {
  const routes = createFixturePlanner().findRoutes(fromId, toId, 1);
  return routes[routes.suggested];
}

describe("createFixturePlanner", () => {
  it("routes istanbul to ankara over 450 km", () => {
    expect(findSuggestedLeg("istanbul", "ankara").distanceKm).toBe(450);
  });

  it("charges 100 and 50 TL from istanbul to ankara", () => {
    const { tollSections } = findSuggestedLeg("istanbul", "ankara");
    expect(tollSections.map((section) => section.pricesByClass[0])).toEqual([100, 50]);
  });

  it("routes ankara to kirikkale over 50 km with no toll", () => {
    expect(findSuggestedLeg("ankara", "kirikkale")).toMatchObject({
      distanceKm: 50,
      tollSections: [],
    });
  });
});
