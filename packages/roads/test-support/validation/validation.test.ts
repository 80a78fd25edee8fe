import { beforeEach, describe, expect, it } from "vitest";

import { FIXTURE_DATASET } from "../fixture";
import { findDatasetErrors } from ".";

describe("findDatasetErrors", () => {
  let dataset;
  let mainRoads;
  let kirikkaleLink;

  beforeEach(() => {
    dataset = structuredClone(FIXTURE_DATASET);
    mainRoads = dataset.roads["main-roads"];
    kirikkaleLink = mainRoads.at(-1).links[0];
    // The fixture's round 50 km is below the real straight-line distance.
    kirikkaleLink.km = 75;
  });

  const expectError = (message) =>
    expect(findDatasetErrors(dataset)).toContainEqual(expect.stringContaining(message));

  it("accepts a valid dataset", () => {
    expect(findDatasetErrors(dataset)).toEqual([]);
  });

  it("reports a fare for an unknown gate", () => {
    dataset.tariffs.anadolu.fares.Çamlıca.Gebze = [1, 2, 3, 4, 5];
    expectError('tariffs/anadolu.json > fares: Unknown gate "Gebze"');
  });

  it("reports a gate with no fare", () => {
    dataset.tariffs.anadolu.fares = {};
    expectError('tariffs/anadolu.json > fares: Gate "Akıncı" has no fare');
  });

  it("reports a missing class price", () => {
    dataset.tariffs.anadolu.fares.Çamlıca.Akıncı.pop();
    expectError("tariffs/anadolu.json > fares > Çamlıca > Akıncı: Expected one price for each");
  });

  it("reports a zero price", () => {
    dataset.bridges["15-temmuz"].fare[0] = 0;
    expectError("bridges.json > 15-temmuz > fare > 0: Number must be greater than 0");
  });

  it("reports a price that lost a digit", () => {
    dataset.tariffs.anadolu.fares.Çamlıca.Akıncı[3] = 20;
    expectError("Çamlıca > Akıncı: A class costs less than the class below it");
  });

  it("reports a misspelled key", () => {
    dataset.roads["toll-roads"][0].tollsystem = "anadolu";
    expectError("roads/toll-roads.json > anadolu:Çamlıca: Unrecognized key");
  });

  it("reports an unknown stop", () => {
    kirikkaleLink.to = "kirikale";
    expectError('roads/main-roads.json > ankara to kirikale: Unknown stop "kirikale"');
  });

  it("reports an unknown bridge", () => {
    kirikkaleLink.bridge = "galata";
    expectError('ankara to kirikkale: Unknown bridge "galata"');
  });

  it("reports an unknown gantry", () => {
    kirikkaleLink.gantries = ["anadolu:Kargo"];
    expectError('ankara to kirikkale: Unknown gantry "anadolu:Kargo"');
  });

  it("reports a bridge that would be crossed without a fare", () => {
    dataset.bridges["15-temmuz"].fare = null;
    expectError('istanbul to Altunizade: Bridge "15-temmuz" needs either its own fare');
  });

  it("reports a duplicate place id", () => {
    dataset.places.push(dataset.places[0]);
    expectError("places.json > ankara: Duplicate id");
  });

  it("reports a tariff that is newer than the meta record", () => {
    dataset.tariffs.anadolu.validFrom = "2099-01-01";
    expectError("meta.json > validFrom: Expected 2099-01-01");
  });

  it("reports a disconnected place", () => {
    mainRoads.pop();
    expectError("places.json > kirikkale: No toll-free road to ankara");
  });

  it("reports a road between the continents with no bridge", () => {
    delete mainRoads[0].links[0].bridge;
    expectError("places.json > istanbul: Changes continent without a bridge");
  });

  it("reports a link shorter than the straight line", () => {
    kirikkaleLink.km = 5;
    expectError(
      "roads/main-roads.json > ankara to kirikkale: 5 km is shorter than the straight line",
    );
  });

  it("reports a tolled stretch among the free roads", () => {
    mainRoads.push({ ...dataset.roads["toll-roads"][0], tollSystem: undefined });
    expectError("anadolu:Akıncı to anadolu:Çamlıca: Joined by a motorway with no tollSystem");
  });
});
