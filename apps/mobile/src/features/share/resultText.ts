import { calculatePerPersonKurus, formatMoney, type Calculation } from "@yolluk/domain";
import type { i18n } from "i18next";

import { describeTariff, isTollOutdated } from "@/features/trip/tariffText";
import { describeTripType, formatTripTitle } from "@/features/trip/tripText";
import { joinDetails } from "@/i18n/joinDetails";

import { formatVehicleLine, joinParagraphs, listCostLines } from "./messageParts";

export function createResultText(translator: i18n, calculation: Calculation): string {
  const { t } = translator;
  const { options, route, vehicle, personCount, cost, tariff } = calculation;
  const perPerson = formatMoney(calculatePerPersonKurus(cost.totalKurus, personCount));
  return joinParagraphs(
    [
      formatTripTitle(calculation),
      joinDetails(
        describeTripType(t, options),
        t(`routeOption.${route.option}`),
        route.via.join(", "),
      ),
      formatVehicleLine(t, t("share.vehicle"), vehicle),
    ],
    [
      ...listCostLines(t, options, calculation),
      personCount > 1 &&
        `${t("cost.perPerson")}: ${perPerson} (${t("result.people", { count: personCount })})`,
    ],
    [describeTariff(translator, tariff, isTollOutdated(tariff, calculation)), t("share.signature")],
  );
}
