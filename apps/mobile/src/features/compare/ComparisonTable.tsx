import {
  formatCo2,
  formatDistance,
  formatMoney,
  getPrimaryCost,
  type PricedSide,
} from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ThemedText } from "@/components";
import { markIfTyped } from "@/features/trip/tripText";
import { defineStyles } from "@/theme/defineStyles";

import { SIDE_NAMES, type Comparison } from "./comparisonModel";
import { COST_PARTS } from "./ComparisonChart";
import { SideBadge } from "./SideBadge";

interface TableRow {
  name: string;
  label: string;
  formatValue: (side: PricedSide) => string;
}

export function ComparisonTable({ comparison }: { comparison: Comparison }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { commute, includeTolls } = comparison.options;

  const rows: TableRow[] = [
    ...COST_PARTS.map(({ name, field, labelKey }): TableRow => ({
      name,
      label: t(name === "toll" && !includeTolls ? "result.tollsNotIncluded" : labelKey),
      formatValue: ({ cost, overrides }) => {
        const override = name === "toll" && includeTolls ? overrides.tollKurus : undefined;
        return markIfTyped(t, formatMoney(getPrimaryCost(cost)[field]), override);
      },
    })),
    {
      name: "co2",
      label: t("cost.co2"),
      formatValue: ({ cost }) => formatCo2(getPrimaryCost(cost).co2Kg),
    },
    {
      name: "distance",
      label: t(commute ? "cost.dailyDistance" : "cost.distance"),
      formatValue: ({ cost, overrides }) =>
        markIfTyped(t, formatDistance(cost.distanceKm), overrides.distanceKm),
    },
  ];

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={styles.values}>
          {SIDE_NAMES.map((side) => (
            <View key={side} style={styles.heading}>
              <SideBadge side={side} />
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ name, label, formatValue }) => (
        <View key={name} accessible style={[styles.row, styles.ruled]}>
          <ThemedText variant="footnote" color="textSecondary" style={styles.label}>
            {label}
          </ThemedText>
          <View style={styles.values}>
            {SIDE_NAMES.map((side) => (
              <ThemedText
                key={side}
                testID={`compare-${name}-${side}`}
                variant={name === "total" ? "emphasis" : "regular"}
                align="right"
                style={styles.value}
              >
                {formatValue(comparison[side])}
              </ThemedText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  // On a narrow screen the values wrap under the label.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: SPACING.sm,
  },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  label: { flexGrow: 1, flexBasis: 70 },
  values: { flexGrow: 1, flexBasis: 226, flexDirection: "row" },
  value: { flex: 1 },
  heading: { flex: 1, alignItems: "flex-end" },
}));
