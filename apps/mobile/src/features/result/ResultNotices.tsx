import { calculateDifference, formatMoney, getPrimaryCost, type TripCost } from "@yolluk/domain";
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
  const { route, overrides, cost } = result.calculation;
  return (
    <>
      {route.sharesCentre && overrides.distanceKm === undefined && (
        <Notice
          testID="result-shared-centre"
          tone="warning"
          message={t("result.sharedCentre")}
          action={{ label: t("result.enterDistance"), onPress: onEnterDistance }}
        />
      )}
      {result.original && (
        <Notice
          testID="result-change"
          tone="info"
          message={describeChange(t, result.original.cost, cost)}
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
