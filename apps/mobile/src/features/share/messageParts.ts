// User text is concatenated and never passed to `t`, which would interpret `{{…}}` in it.
import {
  formatCo2,
  formatConsumption,
  formatDistance,
  formatFuelPrice,
  formatLitres,
  formatMoney,
  needsTypedDistance,
  type PricedSide,
  type TripOptions,
  type VehicleSnapshot,
} from "@yolluk/domain";
import type { TFunction } from "i18next";

import { markIfTyped } from "@/features/trip/tripText";

type Paragraph = (string | false | undefined)[];

export function joinParagraphs(...paragraphs: Paragraph[]): string {
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}

export function formatVehicleLine(t: TFunction, label: string, vehicle: VehicleSnapshot): string {
  const fuel = t(`fuel.${vehicle.fuelType}`);
  const consumption = formatConsumption(vehicle.consumptionL100);
  return `${label}: ${vehicle.name} (${fuel}, ${consumption}, ${formatFuelPrice(vehicle.fuelPriceKurus)})`;
}

export function listCostLines(
  t: TFunction,
  options: TripOptions,
  { route, cost, overrides }: PricedSide,
): Paragraph {
  const toll = markIfTyped(t, formatMoney(cost.tollKurus), overrides.tollKurus);
  return [
    `${t("cost.distance")}: ${markIfTyped(t, formatDistance(cost.distanceKm), overrides.distanceKm)}`,
    needsTypedDistance({ route, overrides }) && t("result.sharedCentre"),
    `${t("cost.fuel")}: ${formatMoney(cost.fuelKurus)} (${formatLitres(cost.litres)})`,
    options.includeTolls ? `${t("cost.tolls")}: ${toll}` : t("result.tollsNotIncluded"),
    `${t("cost.co2")}: ${formatCo2(cost.co2Kg)}`,
    `${t(cost.monthly ? "cost.dailyTotal" : "cost.total")}: ${formatMoney(cost.totalKurus)}`,
    cost.monthly && `${t("cost.monthlyTotal")}: ${formatMoney(cost.monthly.totalKurus)}`,
    cost.monthly && `${t("cost.monthlyCo2")}: ${formatCo2(cost.monthly.co2Kg)}`,
  ];
}
