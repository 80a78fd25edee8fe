import type { NumberRule } from "./numberRules";

export type NumberError =
  | "empty"
  | "malformed"
  | "negative"
  | "tooManyDecimals"
  | "notInteger"
  | "outOfRange"
  /** Out of range after a dot was read as a thousands separator, as in `6.500`. */
  | "groupedOutOfRange";

export type NumberParseResult = { ok: true; value: number } | { ok: false; error: NumberError };

const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const UNGROUPED_PATTERN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const NEGATIVE_PATTERN = /^[-−]\s*[.,]?\d/;

/**
 * Parses typed text. A comma or a dot precedes up to two decimals, and a dot before exactly
 * three digits groups thousands.
 */
export function parseNumber(text: string, rule: NumberRule): NumberParseResult {
  const trimmed = text.trim();
  if (trimmed === "") return { ok: false, error: "empty" };
  if (NEGATIVE_PATTERN.test(trimmed)) return { ok: false, error: "negative" };

  const groupedMatch = GROUPED_PATTERN.exec(trimmed);
  const match = groupedMatch ?? UNGROUPED_PATTERN.exec(trimmed);
  if (!match) return { ok: false, error: "malformed" };

  const [, integerPart = "", fractionPart = ""] = match;
  if (fractionPart.length > 2) {
    return { ok: false, error: rule.isInteger ? "notInteger" : "tooManyDecimals" };
  }

  const value = Number(`0${integerPart.replaceAll(".", "")}.${fractionPart}`);
  if (value < rule.min || value > rule.max) {
    const isLikelyDecimal = groupedMatch !== null && rule.max < 1000;
    return { ok: false, error: isLikelyDecimal ? "groupedOutOfRange" : "outOfRange" };
  }
  if (rule.isInteger && !Number.isInteger(value)) return { ok: false, error: "notInteger" };
  return { ok: true, value };
}
