import { buildOptions, buildVehicle } from "@yolluk/domain/test-support";
import { createFixturePlanner } from "@yolluk/roads/fixture";
import { findPlace } from "@yolluk/roads/places";

import { listStoredEntries, listStoredEntryIds, loadDevice, waitForWrites } from "@test/appData";
import { buildHistory, LIFETIME } from "@test/storedTexts";

import {
  calculateTrip,
  getOptionChanges,
  recalculateEntry,
  reviseResult,
  setOverrides,
  useCurrentResult,
} from "./currentResult";
import { saveEntitlement } from "./entitlement";
import { deleteVehicle, updateVehicle } from "./vehicles";

function calculateFixtureTrip() {
  return calculateTrip({
    from: findPlace("istanbul"),
    to: findPlace("ankara"),
    options: buildOptions({ includeTolls: false }),
    vehicle: buildVehicle(),
  });
}

function getResult() {
  return useCurrentResult.getState().result;
}

function loadFixture(data) {
  return loadDevice(
    { vehicles: [buildVehicle()], ...data },
    { routePlanner: createFixturePlanner() },
  );
}

beforeEach(() => loadFixture());

it("does not merge repeated calculations", async () => {
  const first = calculateFixtureTrip();
  const second = calculateFixtureTrip();
  expect(await listStoredEntryIds()).toEqual([second.id, first.id]);
});

it("applies edits to the same history entry", async () => {
  const { id } = calculateFixtureTrip();
  await waitForWrites();
  reviseResult(getResult(), getOptionChanges(getResult(), "noTolls"));
  reviseResult(getResult(), { personCount: 3 });
  setOverrides(getResult(), { distanceKm: 100 });
  expect(await listStoredEntries()).toMatchObject([
    { id, personCount: 3, route: { option: "noTolls" }, cost: { totalKurus: 240_00 } },
  ]);
});

it("stores an edit that was made before the save finished", async () => {
  calculateFixtureTrip();
  reviseResult(getResult(), { personCount: 3 });
  expect(await listStoredEntries()).toMatchObject([{ personCount: 3 }]);
});

it("keeps overrides with the route they were typed for", () => {
  calculateFixtureTrip();
  setOverrides(getResult(), { distanceKm: 100 });
  expect(getOptionChanges(getResult(), "noTolls").overrides).toEqual({});
  expect(getOptionChanges(getResult(), "fastest").overrides).toEqual({ distanceKm: 100 });
});

it("saves a refused result after a purchase", async () => {
  await loadFixture({ history: buildHistory(20, () => true) });
  const { id } = calculateFixtureTrip();
  await waitForWrites();
  expect(getResult().isUnsaved).toBe(true);
  saveEntitlement(LIFETIME);
  expect(await listStoredEntryIds()).toContain(id);
});

describe("recalculateEntry", () => {
  it("adds an entry at the vehicle's current price and keeps the original", async () => {
    const original = calculateFixtureTrip();
    updateVehicle("vehicle-1", { fuelPriceKurus: 50_00 });
    recalculateEntry(original);
    expect((await listStoredEntries()).map(({ cost }) => cost.totalKurus)).toEqual([
      1350_00, 1080_00,
    ]);
  });

  it("saves nothing when nothing changed", async () => {
    expect(recalculateEntry(calculateFixtureTrip())).toBeNull();
    expect(await listStoredEntries()).toHaveLength(1);
  });

  it("uses the snapshot of a deleted vehicle", () => {
    const [original] = buildHistory(1);
    updateVehicle("vehicle-1", { fuelPriceKurus: 50_00 });
    deleteVehicle("vehicle-1");
    expect(recalculateEntry(original).cost).toMatchObject({
      fuelKurus: 1080_00,
      tollKurus: 150_00,
    });
  });

  it("does not evict the original", async () => {
    const history = buildHistory(20);
    await loadFixture({ history });
    recalculateEntry(history[0]);
    expect((await listStoredEntryIds()).slice(18)).toEqual(["entry-2", "entry-0"]);
  });
});
