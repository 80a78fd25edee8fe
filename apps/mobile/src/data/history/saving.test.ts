import { buildCalculation } from "@yolluk/domain/test-support";
import * as fc from "fast-check";

import {
  buildBilling,
  listAllEntries,
  listStoredEntryIds,
  loadDevice,
  rejectRequest,
  restartApp,
} from "@test/appData";
import { device } from "@test/deviceStorage";
import { buildHistory, EXPIRED, LIFETIME, RENEWED } from "@test/storedTexts";

import { setFavourite } from "../currentResult";
import { refreshEntitlement, saveEntitlement } from "../entitlement";
import { deleteEntry, insertEntry } from "./entries";
import { saveToHistory } from "./saving";

function saveEntry(id = "new", protectedId = undefined) {
  return saveToHistory(() => buildCalculation({ id }), protectedId);
}

describe("on the free tier", () => {
  it("evicts nothing below the limit", async () => {
    await loadDevice({ history: buildHistory(19) });
    await saveEntry();
    expect(await listStoredEntryIds()).toHaveLength(20);
  });

  it("evicts the oldest non-favourite at the limit", async () => {
    await loadDevice({ history: buildHistory(20, (index) => index === 0) });
    await saveEntry();
    expect((await listStoredEntryIds()).slice(17)).toEqual(["entry-3", "entry-2", "entry-0"]);
  });

  it("finds the oldest by insertion order, not by date", async () => {
    const history = buildHistory(20);
    history[0].createdAt = "2999-01-01T00:00:00.000Z";
    await loadDevice({ history });
    await saveEntry();
    expect(await listStoredEntryIds()).not.toContain("entry-0");
  });

  it("evicts the next oldest when the oldest is protected", async () => {
    await loadDevice({ history: buildHistory(20) });
    await saveEntry("new", "entry-0");
    expect((await listStoredEntryIds()).slice(18)).toEqual(["entry-2", "entry-0"]);
  });

  it("refuses the save when every entry is a favourite", async () => {
    await loadDevice({ history: buildHistory(20, () => true) });
    expect(await saveEntry()).toBe("limitReached");
    expect(device.writtenKeys).toEqual([]);
  });

  it("holds the limit under concurrent saves", async () => {
    await loadDevice({ history: buildHistory(19) });
    await Promise.all(["a", "b", "c"].map((id) => saveEntry(id)));
    expect(await listStoredEntryIds()).toHaveLength(20);
  });

  it("holds the limit across page boundaries and restarts", async () => {
    await loadDevice();
    for (let index = 0; index < 60; index++) {
      await saveEntry(`new-${index}`);
      await restartApp();
    }
    const expectedIds = Array.from({ length: 20 }, (_, offset) => `new-${59 - offset}`);
    expect(await listStoredEntryIds()).toEqual(expectedIds);
  });

  it("restores a deleted entry to its position without evicting", async () => {
    await loadDevice({ history: buildHistory(20) });
    const [entry] = await listAllEntries();
    await deleteEntry(entry);
    await saveEntry();
    await insertEntry(entry);
    const ids = await listStoredEntryIds();
    expect([ids.length, ids.indexOf(entry.id)]).toEqual([21, 1]);
  });
});

describe("after a lapse", () => {
  const lapsedData = { history: buildHistory(500), entitlement: EXPIRED };

  it("evicts nothing at launch or at expiry", async () => {
    await loadDevice(lapsedData);
    await refreshEntitlement();
    expect(await listStoredEntryIds()).toHaveLength(500);
  });

  it("keeps 500 entries at 500 after the next save", async () => {
    await loadDevice(lapsedData);
    await saveEntry();
    const ids = await listStoredEntryIds();
    expect([ids.length, ids[0], ids[499]]).toEqual([500, "new", "entry-1"]);
  });

  it("evicts nothing if the store reports a renewal", async () => {
    await loadDevice(lapsedData, {
      billing: buildBilling({ getEntitlement: async () => RENEWED }),
    });
    await saveEntry();
    expect(await listStoredEntryIds()).toHaveLength(501);
  });

  it("evicts nothing while the store cannot confirm the lapse", async () => {
    await loadDevice(lapsedData, { billing: buildBilling({ getEntitlement: rejectRequest }) });
    await saveEntry();
    expect(await listStoredEntryIds()).toHaveLength(501);
  });

  it("saves without evicting if the oldest page cannot be read", async () => {
    await loadDevice(lapsedData);
    device.unreadableKeys = ["yolluk/history/0"];
    await saveEntry();
    device.unreadableKeys = [];
    expect(await listStoredEntryIds()).toHaveLength(501);
  });

  it.each([
    [0, 500],
    [1, 501],
  ])("loses no entry when the app stops after %d writes", async (writeCount, expectedCount) => {
    await loadDevice(lapsedData);
    device.remainingWriteCount = writeCount;
    await saveEntry();
    expect(await listStoredEntryIds()).toHaveLength(expectedCount);
  });
});

it("touches one page when Pro saves into 5,010 entries", async () => {
  await loadDevice({ history: buildHistory(5010), entitlement: LIFETIME });
  await saveEntry();
  expect(device.readKeys.filter((key) => key.includes("history"))).toEqual(["yolluk/history/200"]);
  expect(device.writtenKeys).toEqual(["yolluk/history/200"]);
});

it("lists favourites from every page", async () => {
  await loadDevice({ history: buildHistory(1500, (index) => index % 700 === 0) });
  expect(await listStoredEntryIds("favourites")).toEqual(["entry-1400", "entry-700", "entry-0"]);
});

it("never loses a favourite that the user did not delete", async () => {
  const actionNames = [
    "save",
    "save",
    "save",
    "star",
    "star",
    "delete",
    "purchase",
    "lapse",
    "restart",
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat()), {
    minLength: 30,
    maxLength: 80,
  });
  const initialFavourites = fc.array(fc.boolean(), { minLength: 15, maxLength: 60 });

  const property = fc.asyncProperty(initialFavourites, steps, async (flags, sequence) => {
    const history = buildHistory(flags.length, (index) => flags[index]);
    await loadDevice({ history });
    const expectedIds = new Set(history.filter((entry) => entry.favourite).map(({ id }) => id));

    for (const [stepIndex, [action, randomIndex]] of sequence.entries()) {
      if (action === "save") await saveEntry(`new-${stepIndex}`);
      if (action === "purchase") saveEntitlement(RENEWED);
      if (action === "lapse") saveEntitlement(EXPIRED);
      if (action === "restart") await restartApp();
      if (action !== "star" && action !== "delete") continue;

      const entries = await listAllEntries();
      const entry = entries[randomIndex % entries.length];
      if (!entry) continue;
      if (action === "star") setFavourite(entry.id, !entry.favourite);
      else await deleteEntry(entry);
      if (action === "star" && !entry.favourite) expectedIds.add(entry.id);
      else expectedIds.delete(entry.id);
    }
    expect(new Set(await listStoredEntryIds("favourites"))).toEqual(expectedIds);
  });
  await fc.assert(property, { seed: 20, numRuns: 50 });
});
