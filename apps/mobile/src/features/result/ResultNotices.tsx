import {
  calculateDifference,
  formatMoney,
  getPrimaryCost,
  needsTypedDistance,
  type TripCost,
} from "@yolluk/domain";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components";
import type { CurrentResult } from "@/data/currentResult";
import { useScreenAction } from "@/navigation/useScreenAction";

function describeChange(t: TFunction, previous: TripCost, current: TripCost): string {
  const { kurus } = calculateDifference(previous, current);
  if (kurus === 0) return t("result.changeNone");
  return t(kurus > 0 ? "result.changeUp" : "result.changeDown", {
    amount: formatMoney(Math.abs(kurus)),
    previous: formatMoney(getPrimaryCost(previous).totalKurus),
  });
}

interface ResultNoticesProps {
  result: CurrentResult;
  onEnterDistance: () => void;
}

export function ResultNotices({ result, onEnterDistance }: ResultNoticesProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const { calculation, recalculation } = result;

  return (
    <>
      {needsTypedDistance(calculation) && (
        <Notice
          testID="result-shared-centre"
          tone="warning"
          message={`${t("result.sharedCentre")} ${t("result.sharedCentreAdvice")}`}
          action={{ label: t("result.enterDistance"), onPress: onEnterDistance }}
        />
      )}
      {recalculation?.cost.totalKurus === calculation.cost.totalKurus && (
        <Notice
          testID="result-change"
          tone="info"
          message={describeChange(t, recalculation.original.cost, recalculation.cost)}
        />
      )}
      {result.isUnsaved && (
        <Notice
          testID="result-unsaved"
          tone="warning"
          isAnnounced
          message={t("result.unsaved")}
          action={{
            label: t("pro.upgrade"),
            onPress: () => runAction(() => router.push("/paywall")),
          }}
        />
      )}
    </>
  );
}
