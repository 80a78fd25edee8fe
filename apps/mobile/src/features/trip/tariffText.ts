import { isTariffStale, type Calculation, type TariffSnapshot } from "@yolluk/domain";
import type { i18n } from "i18next";

import { formatDate, getToday } from "@/i18n/dates";

/** True when the cost includes tariff prices that may have been revised since they were checked. */
export function isTollOutdated(
  tariff: TariffSnapshot,
  { cost, overrides }: Pick<Calculation, "cost" | "overrides">,
): boolean {
  const hasTariffToll = cost.tollKurus > 0 && overrides.tollKurus === undefined;
  return hasTariffToll && isTariffStale(tariff.checkedOn, getToday());
}

export function describeTariff(
  { t, language }: i18n,
  tariff: TariffSnapshot,
  isOutdated: boolean,
): string {
  const checked = t("result.tariffChecked", { date: formatDate(tariff.checkedOn, language) });
  return isOutdated ? `${checked}. ${t("result.tariffStale")}` : checked;
}
