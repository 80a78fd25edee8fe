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
import { useWindowDimensions, View } from "react-native";

import { ThemedText } from "@/components";
import { defineStyles } from "@/theme/defineStyles";

import { SIDE_NAMES, type Comparison } from "./comparisonModel";
import { COST_PARTS } from "./ComparisonChart";
import { SideBadge } from "./SideBadge";

interface TableRow {
  name: string;
  label: string;
  formatValue: (side: PricedSide) => string;
  isTyped?: (side: PricedSide) => boolean;
}

export function ComparisonTable({ comparison }: { comparison: Comparison }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { commute, includeTolls } = comparison.options;

  const valuesStyle = [styles.values, { flexBasis: 226 * useWindowDimensions().fontScale }];

  const rows: TableRow[] = [
    ...COST_PARTS.map(({ name, field, labelKey }): TableRow => ({
      name,
      label: t(name === "toll" && !includeTolls ? "result.tollsNotIncluded" : labelKey),
      formatValue: ({ cost }) => formatMoney(getPrimaryCost(cost)[field]),
      isTyped: ({ overrides }) =>
        name === "toll" && includeTolls && overrides.tollKurus !== undefined,
    })),
    {
      name: "co2",
      label: t("cost.co2"),
      formatValue: ({ cost }) => formatCo2(getPrimaryCost(cost).co2Kg),
    },
    {
      name: "distance",
      label: t(commute ? "cost.dailyDistance" : "cost.distance"),
      formatValue: ({ cost }) => formatDistance(cost.distanceKm),
      isTyped: ({ overrides }) => overrides.distanceKm !== undefined,
    },
  ];

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={valuesStyle}>
          {SIDE_NAMES.map((side) => (
            <View key={side} style={styles.heading}>
              <SideBadge side={side} />
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ name, label, formatValue, isTyped }) => (
        <View key={name} accessible style={[styles.row, styles.ruled]}>
          <ThemedText variant="footnote" color="textSecondary" style={styles.label}>
            {label}
          </ThemedText>
          <View style={valuesStyle}>
            {SIDE_NAMES.map((side) => (
              <ThemedText
                key={side}
                testID={`compare-${name}-${side}`}
                variant={name === "total" ? "emphasis" : "regular"}
                align="right"
                maxFontSizeMultiplier={1.4}
                style={styles.value}
              >
                {formatValue(comparison[side])}
                {isTyped?.(comparison[side]) && (
                  <ThemedText
                    isInline
                    variant="footnote"
                    color="textSecondary"
                  >{`\n${t("overrides.typed")}`}</ThemedText>
                )}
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
  values: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
  value: { flex: 1, minWidth: 0 },
  heading: { flex: 1, alignItems: "flex-end" },
}));
