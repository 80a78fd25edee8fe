import {
  formatAmount,
  formatDecimal,
  NUMBER_RULES,
  sumTolls,
  toHundredths,
  type RouteOverrides,
} from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NumberDialog, type NumberField } from "@/components";
import { setOverrides, type CurrentResult } from "@/data/currentResult";

export function OverridesDialog({
  result,
  onClose,
}: {
  result: CurrentResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { route, overrides, options } = result.calculation;

  const distanceField: NumberField<"distance"> = {
    name: "distance",
    label: t("overrides.distance"),
    unit: "km",
    rule: NUMBER_RULES.distanceKm,
    isOptional: true,
    placeholder: formatDecimal(route.distanceKm),
    initialText: overrides.distanceKm === undefined ? "" : formatDecimal(overrides.distanceKm),
  };
  const tollField: NumberField<"toll"> = {
    name: "toll",
    label: t("overrides.toll"),
    unit: "TL",
    rule: NUMBER_RULES.tollTL,
    isOptional: true,
    placeholder: formatAmount(sumTolls(route.tolls)),
    initialText: overrides.tollKurus === undefined ? "" : formatAmount(overrides.tollKurus),
  };

  function saveOverrides({ distance, toll }: { distance?: number; toll?: number }): void {
    const typed: RouteOverrides = {};
    if (distance !== undefined) typed.distanceKm = distance;
    if (toll !== undefined) typed.tollKurus = toHundredths(toll);
    setOverrides(result, typed);
  }

  return (
    <NumberDialog
      testID="overrides-dialog"
      title={t("overrides.open")}
      message={t("overrides.message")}
      fields={options.includeTolls ? [distanceField, tollField] : [distanceField]}
      onSave={saveOverrides}
      onClose={onClose}
    />
  );
}
