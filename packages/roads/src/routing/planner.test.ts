import { ROUTE_OPTIONS } from "@yolluk/domain/route";
import { describe, expect, it } from "vitest";

import { createBundledPlanner, UnknownPlaceError } from "..";
import { getStraightLineKm } from "../../test-support/geometry";
import { sampleTrips } from "../../test-support/sampleTrips";
import { BUNDLED_DATASET } from "../dataset/bundled";
import { findPlace, listPlaces } from "../places";

const planner = createBundledPlanner();

describe("findRoutes", () => {
  it.each(["atlantis", "constructor", "", "anadolu:Gebze"])("rejects the place id %j", (id) => {
    expect(() => planner.findRoutes("ankara", id, 1)).toThrow(new UnknownPlaceError(id));
  });

  it("rejects equal origin and destination", () => {
    expect(() => planner.findRoutes("ankara", "ankara", 1)).toThrow('both "ankara"');
  });

  it("returns the 1 km minimum for places that share a centre", () => {
    const { fastest } = planner.findRoutes("aydin", "aydin-efeler", 1);
    expect(fastest).toMatchObject({ distanceKm: 1, sharesCentre: true });
  });

  it("does not flag neighbouring centres as shared", () => {
    expect(planner.findRoutes("ankara", "ankara-altindag", 1).fastest.sharesCentre).toBe(false);
  });

  it("reaches every place from İstanbul in class 5", () => {
    const placeIds = listPlaces()
      .map((place) => place.id)
      .filter((id) => id !== "istanbul");
    const reachedIds = placeIds.map((id) => planner.findRoutes("istanbul", id, 5).noTolls.toCityId);
    expect(reachedIds).toEqual(placeIds);
  });
});

describe("every sampled route", () => {
  const MARMARA_PLATES = [16, 17, 34, 41, 54, 59, 77];
  const marmaraIds = listPlaces()
    .filter((place) => MARMARA_PLATES.includes(place.plate))
    .map((place) => place.id);
  const trips = [...sampleTrips(600), ...sampleTrips(600, marmaraIds)];
  const samples = trips.flatMap(([fromId, toId, tollClass]) => {
    const routes = planner.findRoutes(fromId, toId, tollClass);
    const reverseRoutes = planner.findRoutes(toId, fromId, tollClass);
    const changesContinent = findPlace(fromId).continent !== findPlace(toId).continent;
    return ROUTE_OPTIONS.map((option) => ({
      description: `${fromId} to ${toId}, class ${tollClass}, ${option}`,
      leg: routes[option],
      reverseLeg: reverseRoutes[option],
      option,
      tollClass,
      changesContinent,
    }));
  });

  function expectAll(isValid) {
    const failures = samples.filter((sample) => !isValid(sample));
    expect(failures.map((sample) => sample.description)).toEqual([]);
  }

  const listUsed = (records, leg) =>
    Object.values(records).filter(({ name }) =>
      leg.tollSections.some((section) => section.name === name),
    );
  const listBridges = (leg) => listUsed(BUNDLED_DATASET.bridges, leg);

  it("has the same distance in both directions", () => {
    expectAll(({ leg, reverseLeg }) => leg.distanceKm === reverseLeg.distanceKm);
  });

  it("has the same fares in reverse order on the way back", () => {
    const listFares = (leg) => leg.tollSections.map((section) => section.pricesByClass);
    expectAll(
      ({ leg, reverseLeg }) => listFares(leg).join() === listFares(reverseLeg).reverse().join(),
    );
  });

  it("is no shorter than the straight line", () => {
    expectAll(
      ({ leg }) =>
        leg.distanceKm >=
        Math.floor(getStraightLineKm(findPlace(leg.fromCityId), findPlace(leg.toCityId))),
    );
  });

  it("has five positive prices in each section", () => {
    expectAll(({ leg }) =>
      leg.tollSections.every(
        ({ pricesByClass }) => pricesByClass.filter((price) => price > 0).length === 5,
      ),
    );
  });

  it("pays for exactly one strait bridge when it changes continent", () => {
    expectAll(
      ({ leg, changesContinent }) =>
        !changesContinent || listBridges(leg).filter((bridge) => bridge.strait).length === 1,
    );
  });

  it("uses only bridges that are open to its class", () => {
    expectAll(({ leg, tollClass }) =>
      listBridges(leg).every((bridge) => bridge.allowedClasses.includes(tollClass)),
    );
  });

  it("pays nothing but an unavoidable bridge in noTolls", () => {
    expectAll(
      ({ leg, option, changesContinent }) =>
        option !== "noTolls" || leg.tollSections.length === (changesContinent ? 1 : 0),
    );
  });

  it("pays for no private motorway in stateTolls", () => {
    expectAll(
      ({ leg, option }) =>
        option !== "stateTolls" ||
        listUsed(BUNDLED_DATASET.tariffs, leg).every((tariff) => tariff.operator === "state"),
    );
  });

  it("has at most three via labels", () => {
    expectAll(({ leg }) => leg.via.length <= 3);
  });
});
