import { calculateDifference, formatFixed, formatMoney } from "@yolluk/domain";
import type { i18n, TFunction } from "i18next";

import { formatVehicleLine, joinParagraphs, listCostLines } from "@/features/share/messageParts";
import { describeTariff, isTollOutdated } from "@/features/trip/tariffText";
import { describeTripType, formatTripTitle } from "@/features/trip/tripText";
import { joinDetails } from "@/i18n/joinDetails";

import { SIDE_NAMES, type Comparison } from "./comparisonModel";

export function describeDifference(t: TFunction, { a, b }: Comparison): string {
  const { kurus, percent } = calculateDifference(a.cost, b.cost);
  if (kurus === 0) return t("compare.equal");
  return t(kurus < 0 ? "compare.cheaper" : "compare.dearer", {
    amount: formatMoney(Math.abs(kurus)),
    percent: formatFixed(percent, 1),
  });
}

export function describeComparedTariff(translator: i18n, comparison: Comparison): string {
  const isOutdated = SIDE_NAMES.some((side) => isTollOutdated(comparison.tariff, comparison[side]));
  return describeTariff(translator, comparison.tariff, isOutdated);
}

export function createComparisonText(translator: i18n, comparison: Comparison): string {
  const { t } = translator;
  const { options, routeOption } = comparison;
  const differenceLabel = t(options.commute ? "compare.monthlyDifference" : "compare.difference");
  return joinParagraphs(
    [
      formatTripTitle(comparison),
      joinDetails(describeTripType(t, options), t(`routeOption.${routeOption}`)),
    ],
    ...SIDE_NAMES.map((side) => [
      formatVehicleLine(t, side.toUpperCase(), comparison[side].vehicle),
      ...listCostLines(t, options, comparison[side]),
    ]),
    [`${differenceLabel}: ${describeDifference(t, comparison)}`],
    [describeComparedTariff(translator, comparison), t("share.signature")],
  );
}
