import {
  formatCo2,
  formatCostPerKm,
  formatDistance,
  formatLitres,
  formatMoney,
  type Calculation,
} from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, RowContent, Section, ThemedText } from "@/components";
import { defineStyles } from "@/theme/defineStyles";
import { useLayoutWidth } from "@/theme/layoutWidth";

const MIN_SINGLE_ROW_WIDTH = 375;

function StatGrid({ calculation }: { calculation: Calculation }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useLayoutWidth() < MIN_SINGLE_ROW_WIDTH;
  const { cost, overrides } = calculation;
  const distanceLabel = t(
    overrides.distanceKm === undefined ? "cost.distance" : "overrides.typedDistance",
  );
  const stats = [
    { name: "distance", label: distanceLabel, value: formatDistance(cost.distanceKm) },
    { name: "litres", label: t("cost.fuel"), value: formatLitres(cost.litres) },
    { name: "per-km", label: t("cost.fuelPerKm"), value: formatCostPerKm(cost.fuelPerKmKurus) },
    { name: "co2", label: t("cost.co2"), value: formatCo2(cost.co2Kg) },
  ];
  return (
    <Card style={styles.grid}>
      {stats.map(({ name, label, value }) => (
        <View key={name} accessible style={[styles.stat, isNarrow && styles.halfWidth]}>
          <ThemedText testID={`result-${name}`} variant="emphasis" align="center">
            {value}
          </ThemedText>
          <ThemedText variant="footnote" color="textSecondary" align="center">
            {label}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
}

/** The trip's figures; for a commute, one day's. */
export function TripStats({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const { cost } = calculation;
  if (!cost.monthly) return <StatGrid calculation={calculation} />;
  return (
    <Section title={t("result.oneDay")}>
      <StatGrid calculation={calculation} />
      <Card>
        <RowContent
          title={t("cost.fuel")}
          value={formatMoney(cost.fuelKurus)}
          valueTestID="result-fuel"
        />
        <Divider />
        <RowContent
          title={t("cost.tolls")}
          value={formatMoney(cost.tollKurus)}
          valueTestID="result-toll"
        />
        <Divider />
        <RowContent
          title={t("cost.dailyTotal")}
          titleVariant="emphasis"
          value={formatMoney(cost.totalKurus)}
          valueTestID="result-total"
        />
      </Card>
    </Section>
  );
}

const useStyles = defineStyles(() => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  stat: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  halfWidth: { minWidth: "50%" },
}));
