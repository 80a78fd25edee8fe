import { listAllEntries, restartApp, waitForWrites } from "@test/appData";
import { device, resetStorage } from "@test/deviceStorage";
import sampleLines from "@test/storedFormatV1.json";
import { RENEWED } from "@test/storedTexts";

import { setFavourite } from "./currentResult";
import { saveEntitlement, useEntitlement } from "./entitlement";
import { getPages } from "./history/pages";
import { loadAppData } from "./loadAppData";
import { updateSettings, useSettings } from "./settings";
import { encodeRecords } from "./storage/recordCodec";
import { flushPendingWrites, writeRecords } from "./storage/recordStorage";
import { useStorageStatus } from "./storage/storageStatus";
import { updateTripDraft, useTripDraft } from "./tripDraft";
import { deleteVehicle, updateVehicle, useVehicles } from "./vehicles";

const SAMPLE = Object.fromEntries(
  Object.entries(sampleLines).map(([key, lines]) => [key, lines.join("\n")]),
);

function listFields(store) {
  return Object.entries(store.getState()).map(([name, value]) => ({ [name]: value }));
}

function describeHistoryPage(index) {
  const listRecords = () => getPages().find((page) => page.index === index)?.entries ?? [];
  const changeRecord = () => setFavourite(listRecords()[0].id, !listRecords()[0].favourite);
  return { key: `yolluk/history/${index}`, listRecords, changeRecord };
}

const KEYS = [
  {
    key: "yolluk/settings",
    listRecords: () => listFields(useSettings),
    changeRecord: () => updateSettings({ defaultDays: 5 }),
  },
  {
    key: "yolluk/trip",
    listRecords: () => listFields(useTripDraft),
    changeRecord: () => updateTripDraft({ toId: "van" }),
  },
  {
    key: "yolluk/vehicles",
    listRecords: () => useVehicles.getState().vehicles,
    changeRecord: () => updateVehicle(useVehicles.getState().vehicles[0].id, { name: "Renamed" }),
  },
  {
    key: "yolluk/entitlement",
    listRecords: () => [useEntitlement.getState().entitlement],
    changeRecord: () => saveEntitlement(RENEWED),
  },
  describeHistoryPage(0),
  describeHistoryPage(1),
];

async function loadEverything() {
  await restartApp();
  await listAllEntries();
  await waitForWrites();
}

async function loadSample(replacedTexts = {}) {
  resetStorage({ ...SAMPLE, ...replacedTexts });
  await loadEverything();
}

function listQuarantinedTexts() {
  return Object.keys(device.texts)
    .filter((key) => key.startsWith("yolluk/quarantine/"))
    .map((key) => device.texts[key]);
}

describe("the format 1 sample", () => {
  it("opens with no problem and no write", async () => {
    await loadSample();
    expect(Object.values(useStorageStatus.getState())).not.toContain(true);
    expect(device.writtenKeys).toEqual([]);
  });

  it("keeps the other vehicle when the app stops between the two writes of a delete", async () => {
    await loadSample();
    device.remainingWriteCount = 1;
    deleteVehicle(useSettings.getState().activeVehicleId);
    await restartApp();
    expect(useVehicles.getState().vehicles).toMatchObject([{ name: "Egea" }]);
  });

  it("is not repaired while another key cannot be read", async () => {
    resetStorage({ ...SAMPLE, "yolluk/trip": "{" });
    device.unreadableKeys = ["yolluk/vehicles"];
    await expect(loadAppData()).rejects.toThrow("disk I/O error");
    await waitForWrites();
    expect(device.writtenKeys).toEqual([]);
  });
});

describe.each(KEYS)("$key", ({ key, listRecords, changeRecord }) => {
  const text = SAMPLE[key];
  const { records } = JSON.parse(text);

  it("opens whole from the format 1 sample", async () => {
    await loadSample();
    expect(listRecords()).toHaveLength(records.length);
    expect(listRecords()).toEqual(expect.arrayContaining(records));
  });

  describe.each([
    ["truncated JSON", text.slice(0, -6), records.slice(0, -1)],
    ["JSON of the wrong shape", '{"state":{"items":7}}', []],
    ["JSON null", "null", []],
    ["one bad record", encodeRecords([{ id: 7 }, ...records]), records],
  ])("with %s", (_fault, damagedText, readableRecords) => {
    it("keeps the readable records and reports the damage", async () => {
      await loadSample({ [key]: damagedText });
      expect(listRecords()).toEqual(expect.arrayContaining(readableRecords));
      expect(useStorageStatus.getState().damaged).toBe(true);
    });

    it("quarantines the original text once", async () => {
      await loadSample({ [key]: damagedText });
      await loadEverything();
      expect(listQuarantinedTexts().filter((stored) => stored === damagedText)).toHaveLength(1);
    });

    it.each([0, 1])(
      "keeps the original text when the app stops after %d writes",
      async (writeCount) => {
        resetStorage({ ...SAMPLE, [key]: damagedText });
        device.remainingWriteCount = writeCount;
        await loadEverything();
        expect(device.texts[key]).toBe(damagedText);
      },
    );
  });

  const newerText = text.replace('"version":1', '"version":2');
  it.each([
    ["intact", newerText],
    ["truncated", newerText.slice(0, -6)],
  ])("leaves %s text of a newer version untouched", async (_state, storedText) => {
    await loadSample({ [key]: storedText });
    expect(useStorageStatus.getState().newerVersion).toBe(true);
    await writeRecords(key, records);
    expect(device.texts[key]).toBe(storedText);
  });

  it("refuses writes after a failed read", async () => {
    resetStorage(SAMPLE);
    device.unreadableKeys = [key];
    await expect(loadEverything()).rejects.toThrow("disk I/O error");
    expect(() => writeRecords(key, [])).toThrow("before it was read");
  });

  it("reports a failed write and keeps the stored text", async () => {
    await loadSample();
    device.remainingWriteCount = 0;
    changeRecord();
    await waitForWrites();
    expect(useStorageStatus.getState().writeFailed).toBe(true);
    expect(device.texts[key]).toBe(text);
  });

  it("stores a failed write on retry", async () => {
    await loadSample();
    device.remainingWriteCount = 0;
    changeRecord();
    const expectedRecords = listRecords();
    await waitForWrites();
    device.remainingWriteCount = Infinity;
    await flushPendingWrites();
    await loadEverything();
    expect(listRecords()).toEqual(expectedRecords);
  });
});
