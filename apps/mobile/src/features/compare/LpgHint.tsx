import { estimateLpgConsumption, formatDecimal, formatLitres } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components";

import type { SideInput, SideName } from "./comparisonModel";

interface LpgHintProps {
  side: SideName;
  input: SideInput;
  onChange: (input: SideInput) => void;
}

/** Shown while an LPG override still has the profile's consumption. */
export function LpgHint({ side, input, onChange }: LpgHintProps): ReactNode {
  const { t } = useTranslation();
  const { profile, fuelType, consumptionText } = input;
  const isLpgOverride = fuelType === "lpg" && profile.fuelType !== "lpg";
  if (!isLpgOverride || consumptionText !== formatDecimal(profile.consumptionL100)) return null;

  const estimate = estimateLpgConsumption(profile.consumptionL100);
  return (
    <Notice
      testID={`compare-lpg-${side}`}
      tone="info"
      message={t("compare.lpgHint", { side: side.toUpperCase() })}
      action={{
        label: t("compare.lpgApply", { consumption: formatLitres(estimate) }),
        onPress: () => onChange({ ...input, consumptionText: formatDecimal(estimate) }),
      }}
    />
  );
}
