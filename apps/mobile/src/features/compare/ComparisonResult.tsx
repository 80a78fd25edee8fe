import { needsTypedDistance } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, HeroCard, Notice, ThemedText } from "@/components";
import { describeTripType } from "@/features/trip/tripText";
import { joinDetails } from "@/i18n/joinDetails";

import type { Comparison } from "./comparisonModel";
import { describeComparedTariff, describeDifference } from "./comparisonText";
import { ComparisonChart } from "./ComparisonChart";
import { ComparisonTable } from "./ComparisonTable";

export function ComparisonResult({ comparison }: { comparison: Comparison }): ReactNode {
  const { t, i18n } = useTranslation();
  const { options } = comparison;
  return (
    <>
      <HeroCard>
        <ThemedText variant="footnote" color="totalTextSecondary">
          {joinDetails(
            t(options.commute ? "compare.monthlyDifference" : "compare.difference"),
            describeTripType(t, options),
          )}
        </ThemedText>
        <ThemedText testID="compare-difference" variant="headline" color="totalText">
          {describeDifference(t, comparison)}
        </ThemedText>
      </HeroCard>
      {needsTypedDistance(comparison.a) && (
        <Notice testID="compare-shared-centre" tone="warning" message={t("result.sharedCentre")} />
      )}
      <Card content="blocks" style={{ gap: SPACING.sm }}>
        <ComparisonChart comparison={comparison} />
        <ComparisonTable comparison={comparison} />
        <ThemedText variant="footnote" color="textSecondary">
          {describeComparedTariff(i18n, comparison)}
        </ThemedText>
      </Card>
    </>
  );
}
