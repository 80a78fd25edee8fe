import { buildBilling, createDeferred, loadDevice, rejectRequest } from "@test/appData";
import { EXPIRED, LIFETIME, RENEWED } from "@test/storedTexts";

import { refreshEntitlement, useEntitlement, verifyPro } from "./entitlement";
import { purchaseProduct, restorePurchases } from "./purchases";

function loadWithBilling(entitlement, methods) {
  return loadDevice({ entitlement }, { billing: buildBilling(methods) });
}

afterEach(() => jest.useRealTimers());

it.each([
  ["a lifetime purchase", LIFETIME, true],
  ["an unexpired subscription", RENEWED, true],
  ["an expired subscription", EXPIRED, false],
])(
  "decides %s from the saved record when the store is unreachable",
  async (_name, saved, expected) => {
    await loadWithBilling(saved, { getEntitlement: rejectRequest });
    await refreshEntitlement();
    expect(useEntitlement.getState().isPro).toBe(expected);
  },
);

it("asks the store before treating an expiry as a lapse", async () => {
  await loadWithBilling(EXPIRED, { getEntitlement: async () => RENEWED });
  expect(await verifyPro()).toBe(true);
});

it("asks only once about a confirmed lapse", async () => {
  const getEntitlement = jest.fn(async () => EXPIRED);
  await loadWithBilling(EXPIRED, { getEntitlement });
  await verifyPro();
  await verifyPro();
  expect(getEntitlement).toHaveBeenCalledTimes(1);
});

it("reads the clock at each limit", async () => {
  await loadWithBilling(RENEWED);
  jest.useFakeTimers({ now: new Date("3000-01-01") });
  expect(await verifyPro()).toBe(false);
});

it("ends Pro when the store no longer lists the purchase", async () => {
  await loadWithBilling(LIFETIME, { getEntitlement: async () => null });
  await refreshEntitlement();
  expect(await verifyPro()).toBe(false);
});

it("ignores a verification response that predates a purchase", async () => {
  const response = createDeferred();
  await loadWithBilling(EXPIRED, { getEntitlement: () => response.promise });
  const refresh = refreshEntitlement();
  await purchaseProduct("pro_lifetime");
  response.resolve(EXPIRED);
  await refresh;
  expect(useEntitlement.getState().isPro).toBe(true);
});

it("allows one purchase at a time", async () => {
  await loadWithBilling(null);
  const outcomes = await Promise.all([
    purchaseProduct("pro_yearly"),
    purchaseProduct("pro_yearly"),
  ]);
  expect(outcomes).toEqual(["purchased", "alreadyPending"]);
});

it.each([
  ["restored", async () => LIFETIME],
  ["nothingFound", async () => null],
  ["nothingFound", async () => EXPIRED],
  ["unavailable", rejectRequest],
])("answers a restore with %s", async (expected, restore) => {
  await loadWithBilling(null, { restore });
  expect(await restorePurchases()).toBe(expected);
});

it("answers a restore that the store never completes", async () => {
  await loadWithBilling(null, { restore: () => createDeferred().promise });
  jest.useFakeTimers();
  const outcome = restorePurchases();
  jest.advanceTimersByTime(30_000);
  expect(await outcome).toBe("unavailable");
});

it("reports the store as unavailable without a billing service", async () => {
  await loadDevice();
  expect([await purchaseProduct("pro_yearly"), await restorePurchases()]).toEqual([
    "unavailable",
    "unavailable",
  ]);
});
