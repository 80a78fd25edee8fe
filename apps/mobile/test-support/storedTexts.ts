// Builds storage contents. The screen tests, the browser tests and the benchmark share it.
import type { Calculation, Vehicle } from "@yolluk/domain";
import { buildCalculation, buildVehicle } from "@yolluk/domain/test-support";

import {
  ENTITLEMENT_KEY,
  HISTORY_KEY_PREFIX,
  HISTORY_PAGE_SIZE,
  SETTINGS_KEY,
  TRIP_KEY,
  VEHICLES_KEY,
} from "../src/data/storage/keys";
import { encodeRecords } from "../src/data/storage/recordCodec";

export const LIFETIME = {
  isPro: true,
  productId: "pro_lifetime",
  expiresAt: null,
  lastVerifiedAt: "2020-01-01T00:00:00.000Z",
};
/** Expired, and the store has not been asked since. */
export const EXPIRED = {
  ...LIFETIME,
  productId: "pro_monthly",
  expiresAt: "2020-02-01T00:00:00.000Z",
};
export const RENEWED = { ...EXPIRED, expiresAt: "2999-01-01T00:00:00.000Z" };

export const TRIP = { fromId: "istanbul", toId: "ankara" };

/** Oldest first, with ids `entry-0`, `entry-1` and so on. */
export function buildHistory(
  entryCount: number,
  isFavourite = (_index: number) => false,
): Calculation[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildCalculation({ id: `entry-${index}`, favourite: isFavourite(index) }),
  );
}

/** With ids `vehicle-1`, `vehicle-2` and so on. */
export function buildVehicles(vehicleCount: number): Vehicle[] {
  return Array.from({ length: vehicleCount }, (_, index) =>
    buildVehicle({ id: `vehicle-${index + 1}`, name: `Car ${index + 1}` }),
  );
}

function listFieldRecords(fields: object = {}): object[] {
  return Object.entries(fields).map(([name, value]) => ({ [name]: value }));
}

interface StoredData {
  settings?: object;
  trip?: object;
  vehicles?: Vehicle[];
  entitlement?: object;
  history?: Calculation[];
}

export function buildStoredTexts({
  settings,
  trip,
  vehicles = [],
  entitlement,
  history = [],
}: StoredData = {}): Record<string, string> {
  const recordsByKey: Record<string, object[]> = {
    [SETTINGS_KEY]: listFieldRecords(settings),
    [TRIP_KEY]: listFieldRecords(trip),
    [VEHICLES_KEY]: vehicles,
    [ENTITLEMENT_KEY]: entitlement ? [entitlement] : [],
  };
  history.forEach((calculation, sequence) => {
    const key = `${HISTORY_KEY_PREFIX}${Math.floor(sequence / HISTORY_PAGE_SIZE)}`;
    recordsByKey[key] = [{ ...calculation, sequence }, ...(recordsByKey[key] ?? [])];
  });
  return Object.fromEntries(
    Object.entries(recordsByKey)
      .filter(([, records]) => records.length > 0)
      .map(([key, records]) => [key, encodeRecords(records)]),
  );
}
