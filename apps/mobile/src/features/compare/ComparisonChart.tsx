import { formatMoney, getPrimaryCost } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Divider, ThemedText } from "@/components";
import { usePalette } from "@/theme/themeContext";

import { SIDE_NAMES, type Comparison } from "./comparisonModel";
import { SIDE_COLORS } from "./SideBadge";

export const COST_PARTS = [
  { name: "fuel", field: "fuelKurus", labelKey: "cost.fuel" },
  { name: "toll", field: "tollKurus", labelKey: "cost.tolls" },
  { name: "total", field: "totalKurus", labelKey: "cost.total" },
] as const;

const CHART_HEIGHT = 120;
// Horizontal sizes are percentages of the chart's width.
const GROUP_WIDTH = 100 / COST_PARTS.length;
const BAR_WIDTH = 9;
const BAR_GAP = 1;
const BAR_OFFSETS = { a: -BAR_WIDTH - BAR_GAP / 2, b: BAR_GAP / 2 };

/** Names each bar of a group, so that the chart does not rely on colour. */
function BarLabels(): ReactNode {
  const width = `${((BAR_WIDTH + BAR_GAP) / GROUP_WIDTH) * 100}%` as const;
  return (
    <View style={{ flex: 1, flexDirection: "row", justifyContent: "center" }}>
      {SIDE_NAMES.map((side) => (
        <ThemedText
          key={side}
          variant="overline"
          color={SIDE_COLORS[side]}
          align="center"
          style={{ width }}
        >
          {side.toUpperCase()}
        </ThemedText>
      ))}
    </View>
  );
}

export function ComparisonChart({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const costs = { a: getPrimaryCost(comparison.a.cost), b: getPrimaryCost(comparison.b.cost) };
  const maxKurus = Math.max(costs.a.totalKurus, costs.b.totalKurus);
  const textEquivalent = COST_PARTS.map(
    ({ field, labelKey }) =>
      `${t(labelKey)}: A ${formatMoney(costs.a[field])}, B ${formatMoney(costs.b[field])}`,
  ).join(". ");

  return (
    <View testID="compare-chart" accessible role="img" aria-label={textEquivalent}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {COST_PARTS.flatMap(({ field }, groupIndex) =>
          SIDE_NAMES.map((side) => {
            const height = (costs[side][field] / maxKurus) * CHART_HEIGHT;
            return (
              <Rect
                key={`${field}-${side}`}
                x={`${(groupIndex + 0.5) * GROUP_WIDTH + BAR_OFFSETS[side]}%`}
                y={CHART_HEIGHT - height}
                width={`${BAR_WIDTH}%`}
                height={height}
                rx={3}
                fill={palette[SIDE_COLORS[side]]}
              />
            );
          }),
        )}
      </Svg>
      <Divider />
      <View style={{ flexDirection: "row", paddingTop: SPACING.xs }}>
        {COST_PARTS.map(({ name }) => (
          <BarLabels key={name} />
        ))}
      </View>
      <View style={{ flexDirection: "row" }}>
        {COST_PARTS.map(({ labelKey }) => (
          <ThemedText
            key={labelKey}
            variant="footnote"
            color="textSecondary"
            align="center"
            style={{ flex: 1 }}
          >
            {t(labelKey)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}
