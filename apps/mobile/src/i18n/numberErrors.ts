import { formatDecimal, type NumberError, type NumberRule } from "@yolluk/domain";
import type { TFunction } from "i18next";

export function describeNumberError(t: TFunction, error: NumberError, rule: NumberRule): string {
  // Integer bounds include years, which take no thousands separator.
  const formatBound = rule.isInteger ? String : formatDecimal;
  return t(`numberError.${error}`, { min: formatBound(rule.min), max: formatBound(rule.max) });
}
