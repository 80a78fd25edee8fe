import {
  countLegs,
  formatDistance,
  formatMoney,
  getCanonicalOption,
  getPrimaryCost,
  listDistinctOptions,
  reviseCalculation,
  type RouteOption,
} from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, RadioRow, Section } from "@/components";
import { getOptionChanges, reviseResult, type CurrentResult } from "@/data/currentResult";
import { markIfTyped } from "@/features/trip/tripText";
import { joinDetails } from "@/i18n/joinDetails";

function RouteOptionRow({
  result,
  option,
}: {
  result: CurrentResult;
  option: RouteOption;
}): ReactNode {
  const { t } = useTranslation();
  const changes = getOptionChanges(result, option);
  const { route, overrides, options, cost } = reviseCalculation(result.calculation, changes);
  const oneWay = formatDistance(overrides.distanceKm ?? route.distanceKm);
  return (
    <RadioRow
      testID={`result-route-${option}`}
      title={t(`routeOption.${option}`)}
      subtitle={joinDetails(
        markIfTyped(t, countLegs(options) === 2 ? `${oneWay} × 2` : oneWay, overrides.distanceKm),
        route.via.join(", "),
        overrides.tollKurus !== undefined && t("overrides.typedToll"),
      )}
      value={formatMoney(getPrimaryCost(cost).totalKurus)}
      valueTestID={`result-route-${option}-total`}
      isSelected={option === getCanonicalOption([result.routes], result.calculation.route.option)}
      onPress={() => reviseResult(result, changes)}
    />
  );
}

export function RouteChooser({ result }: { result: CurrentResult }): ReactNode {
  const { t } = useTranslation();
  const options = listDistinctOptions([result.routes]);
  if (options.length < 2) return null;

  const title = t(result.calculation.options.commute ? "result.routeMonthly" : "result.route");
  return (
    <Section title={title}>
      <Card content="options" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RouteOptionRow key={option} result={result} option={option} />
        ))}
      </Card>
    </Section>
  );
}
