import { expect, it } from "vitest";

import {
  formatCo2,
  formatCostPerKm,
  formatDistance,
  formatLitres,
  formatMoney,
} from "./numberFormat";

it.each([
  ["0,00 TL", formatMoney, 0],
  ["0,05 TL", formatMoney, 5],
  ["1.080,00 TL", formatMoney, 1080_00],
  ["1.234.567,89 TL", formatMoney, 1_234_567_89],
  ["2,40 TL/km", formatCostPerKm, 2_40],
  ["72,4 kg", formatCo2, 72.4],
  ["1.000,0 kg", formatCo2, 1000],
  ["27 L", formatLitres, 27],
  ["100 L", formatLitres, 100],
  ["31,5 L", formatLitres, 31.5],
  ["29,25 L", formatLitres, 29.25],
  ["1.400 km", formatDistance, 1400],
])("formats %s", (expected, formatValue, value) => {
  expect(formatValue(value)).toBe(expected);
});
