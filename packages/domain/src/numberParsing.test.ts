import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { toHundredths } from "./arithmetic";
import { formatAmount, formatDecimal } from "./numberFormat";
import { parseNumber } from "./numberParsing";
import { getModelYearRule, NUMBER_RULES } from "./numberRules";

describe("parseNumber", () => {
  it.each([
    ["6,5", 6.5],
    ["6.5", 6.5],
    ["44,90", 44.9],
    ["44.90", 44.9],
    ["  59,33\u00a0", 59.33],
    ["1.170", 1170],
    ["1.170,50", 1170.5],
    ["1170.50", 1170.5],
    ["6,", 6],
    [",5", 0.5],
    ["07", 7],
  ])("reads %j as %d", (text, value) => {
    expect(parseNumber(text, NUMBER_RULES.tollTL)).toEqual({ ok: true, value });
  });

  it.each([
    ["1.080", "groupedOutOfRange"],
    ["1e1", "malformed"],
    ["0x10", "malformed"],
    ["-5", "negative"],
    ["", "empty"],
    ["   ", "empty"],
    [",", "malformed"],
    ["4 5", "malformed"],
    ["1,170.50", "malformed"],
    ["1.2.3", "malformed"],
    ["Infinity", "malformed"],
    ["59,333", "tooManyDecimals"],
    ["0.500", "tooManyDecimals"],
    ["0,99", "outOfRange"],
    ["500,01", "outOfRange"],
    ["9".repeat(400), "outOfRange"],
  ])("rejects the price %j as %s", (text, error) => {
    expect(parseNumber(text, NUMBER_RULES.fuelPriceTL)).toEqual({ ok: false, error });
  });

  it.each([
    ["0", "outOfRange"],
    ["32", "outOfRange"],
    ["2,5", "notInteger"],
  ])("rejects %j days as %s", (text, error) => {
    expect(parseNumber(text, NUMBER_RULES.daysPerMonth)).toEqual({ ok: false, error });
  });

  it.each(Object.entries(NUMBER_RULES))("accepts both bounds of %s", (_name, rule) => {
    expect(parseNumber(formatDecimal(rule.min), rule)).toEqual({ ok: true, value: rule.min });
    expect(parseNumber(formatDecimal(rule.max), rule)).toEqual({ ok: true, value: rule.max });
  });

  it.each([
    ["1949", false],
    ["1950", true],
    ["2028", true],
    ["2029", false],
  ])("in 2027, model year %s is valid: %s", (text, expected) => {
    expect(parseNumber(text, getModelYearRule(new Date(2027, 0, 8))).ok).toBe(expected);
  });

  it("reads back every formatted amount", () => {
    const property = fc.property(fc.integer({ min: 0, max: 50_000_00 }), (kurus) => {
      const { value } = parseNumber(formatAmount(kurus), NUMBER_RULES.tollTL);
      expect(toHundredths(value)).toBe(kurus);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
