import { z } from "zod/v3";

/** Inclusive bounds of a numeric input. */
export interface NumberRule {
  min: number;
  max: number;
  isInteger: boolean;
}

export const NUMBER_RULES = {
  consumptionL100: { min: 1, max: 40, isInteger: false },
  fuelPriceTL: { min: 1, max: 500, isInteger: false },
  daysPerMonth: { min: 1, max: 31, isInteger: true },
  personCount: { min: 1, max: 9, isInteger: true },
  distanceKm: { min: 1, max: 5_000, isInteger: false },
  tollTL: { min: 0, max: 50_000, isInteger: false },
} as const satisfies Record<string, NumberRule>;

export const MIN_MODEL_YEAR = 1950;

export function getModelYearRule(now: Date): NumberRule {
  return { min: MIN_MODEL_YEAR, max: now.getFullYear() + 1, isInteger: true };
}

export function createNumberSchema(rule: NumberRule): z.ZodNumber {
  const schema = z.number().min(rule.min).max(rule.max);
  return rule.isInteger ? schema.int() : schema;
}

/** Schema of a kuruş amount whose `rule` is stated in lira. */
export function createKurusSchema(rule: NumberRule): z.ZodNumber {
  return createNumberSchema({ min: rule.min * 100, max: rule.max * 100, isInteger: true });
}
