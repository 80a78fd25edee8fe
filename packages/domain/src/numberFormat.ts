// Turkish number format in every language. Intl is not used: on Hermes its locale data and
// rounding mode depend on the device.
import { toLira } from "./arithmetic";

/** Formats a value that is already rounded to `decimalCount` decimals: `1.080,00`. */
export function formatFixed(value: number, decimalCount: number): string {
  const [integerPart = "", fractionPart] = value.toFixed(decimalCount).split(".");
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ".");
  return fractionPart === undefined ? grouped : `${grouped},${fractionPart}`;
}

/** Formats up to two decimals, without trailing zeros: `27`, `6,5`, `29,25`. */
export function formatDecimal(value: number): string {
  return formatFixed(value, 2).replace(/,00$|0$/, "");
}

/** Formats kuruş as lira without the unit. */
export function formatAmount(kurus: number): string {
  return formatFixed(toLira(kurus), 2);
}

export function formatMoney(kurus: number): string {
  return `${formatAmount(kurus)} TL`;
}

export function formatFuelPrice(kurus: number): string {
  return `${formatMoney(kurus)}/L`;
}

export function formatCostPerKm(kurus: number): string {
  return `${formatMoney(kurus)}/km`;
}

export function formatDistance(distanceKm: number): string {
  return `${formatDecimal(distanceKm)} km`;
}

export function formatLitres(litres: number): string {
  return `${formatDecimal(litres)} L`;
}

export function formatConsumption(consumptionL100: number): string {
  return `${formatLitres(consumptionL100)}/100 km`;
}

export function formatCo2(co2Kg: number): string {
  return `${formatFixed(co2Kg, 1)} kg`;
}
