import { setImmediate } from "node:timers/promises";

import { useCurrentResult } from "@/data/currentResult";
import { listEntries, loadEntries } from "@/data/history/listing";
import { getPages } from "@/data/history/pages";
import { loadAppData } from "@/data/loadAppData";
import { useServices } from "@/services/registry";

import { resetStorage } from "./deviceStorage";
import { buildStoredTexts, LIFETIME } from "./storedTexts";

/** The in-memory storage settles within microtasks, so one macrotask is enough. */
export async function waitForWrites() {
  await setImmediate();
}

export async function resetDevice(data = {}, services = {}) {
  await waitForWrites();
  resetStorage(buildStoredTexts(data));
  useServices.setState(services, true);
  useCurrentResult.setState({ result: null });
}

export async function loadDevice(data, services) {
  await resetDevice(data, services);
  await loadAppData();
}

/** Discards the stores' state and loads it from storage again. */
export async function restartApp() {
  await waitForWrites();
  await loadAppData();
}

/** Newest first. */
export async function listAllEntries(filter = "all") {
  await loadEntries(filter, Infinity);
  return listEntries(getPages(), filter).entries;
}

export async function listStoredEntries(filter) {
  await restartApp();
  return listAllEntries(filter);
}

export async function listStoredEntryIds(filter) {
  return (await listStoredEntries(filter)).map(({ id }) => id);
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => Object.assign(deferred, { resolve }));
  return deferred;
}

export async function rejectRequest() {
  throw new Error("network unreachable");
}

export function buildBilling(methods = {}) {
  return {
    getProducts: async () => [{ id: "pro_lifetime", price: "₺1,00" }],
    purchase: async () => ({ status: "purchased", entitlement: LIFETIME }),
    restore: async () => null,
    getEntitlement: rejectRequest,
    ...methods,
  };
}
