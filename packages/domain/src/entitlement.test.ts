import { expect, it } from "vitest";

import { isEntitlementActive, isExpiryUnverified } from "./entitlement";

const now = new Date("2027-02-01T00:00:00Z");
const monthly = { isPro: true, productId: "pro_monthly", lastVerifiedAt: "2027-01-01T00:00:00Z" };
const expired = { ...monthly, expiresAt: "2027-01-20T00:00:00Z" };

it.each([
  ["no record", null, false, false],
  ["a lifetime purchase", { ...monthly, expiresAt: null }, true, false],
  ["a refunded purchase", { ...monthly, isPro: false, expiresAt: null }, false, false],
  ["an unexpired subscription", { ...monthly, expiresAt: "2027-02-02T00:00:00Z" }, true, false],
  ["an unverified expiry", expired, false, true],
  ["a verified expiry", { ...expired, lastVerifiedAt: "2027-01-21T00:00:00Z" }, false, false],
])("classifies %s", (_name, entitlement, isActive, isUnverified) => {
  expect(isEntitlementActive(entitlement, now)).toBe(isActive);
  expect(isExpiryUnverified(entitlement, now)).toBe(isUnverified);
});
