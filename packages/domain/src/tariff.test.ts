import { expect, it } from "vitest";

import { isTariffStale } from "./tariff";

it.each([
  ["2026-11-11", "2026-12-31", false],
  ["2026-11-11", "2027-01-01", true],
  ["2027-01-01", "2027-06-30", false],
  ["2027-01-01", "2027-07-01", true],
  ["2027-07-01", "2027-07-01", false],
  ["2026-11-11", "2025-08-01", false],
])("checked on %s, stale on %s: %s", (checkedOn, today, expected) => {
  expect(isTariffStale(checkedOn, today)).toBe(expected);
});
