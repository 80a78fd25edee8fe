import {
  formatAmount,
  formatCo2,
  formatMoney,
  getPrimaryCost,
  type Calculation,
} from "@yolluk/domain";
import { RADII, SPACING, TEXT_VARIANTS } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { HeroCard, ThemedText } from "@/components";
import { defineStyles } from "@/theme/defineStyles";

/** Mean glyph width of an amount in Inter Bold, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
/** The gutters, the card's padding and the unit. */
const RESERVED_WIDTH = 2 * (SPACING.lg + SPACING.xl) + 36;

/** Shrinks a long amount so that it stays on one line. */
function TotalFigure({ testID, kurus }: { testID: string; kurus: number }): ReactNode {
  const amount = formatAmount(kurus);
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const fontSize = Math.min(
    TEXT_VARIANTS.figure.fontSize,
    availableWidth / (amount.length * GLYPH_WIDTH_RATIO),
  );
  return (
    <ThemedText testID={testID} variant="figure" color="totalText" style={{ fontSize }}>
      {`${amount} `}
      <ThemedText variant="headline" color="totalText" isInline maxFontSizeMultiplier={1}>
        TL
      </ThemedText>
    </ThemedText>
  );
}

export function TotalCard({ calculation }: { calculation: Calculation }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cost, options } = calculation;
  const { totalKurus, fuelKurus, tollKurus, co2Kg } = getPrimaryCost(cost);
  const parts = [
    { name: "fuel", label: t("cost.fuel"), kurus: fuelKurus },
    { name: "toll", label: t("cost.tolls"), kurus: tollKurus },
  ] as const;

  return (
    <HeroCard>
      <View>
        <ThemedText variant="footnote" color="totalTextSecondary">
          {t(cost.monthly ? "cost.monthlyTotal" : "cost.tripTotal")}
        </ThemedText>
        <TotalFigure testID={cost.monthly ? "result-monthly" : "result-total"} kurus={totalKurus} />
        {cost.monthly && (
          <ThemedText testID="result-working" variant="footnote" color="totalTextSecondary">
            {t("result.monthlyWorking", {
              daily: formatMoney(cost.totalKurus),
              count: options.daysPerMonth,
              co2: formatCo2(co2Kg),
            })}
          </ThemedText>
        )}
      </View>
      <View style={styles.bar}>
        {parts.map(({ name, kurus }) =>
          kurus > 0 ? (
            <View key={name} style={[styles.swatch, styles[name], { flexGrow: kurus }]} />
          ) : null,
        )}
      </View>
      <View style={styles.legend}>
        {parts.map(({ name, label, kurus }) => (
          <View key={name} accessible style={name === "toll" && styles.trailingPart}>
            <View style={styles.legendLabel}>
              <View style={[styles.swatch, styles[name]]} />
              <ThemedText variant="footnote" color="totalTextSecondary">
                {label}
              </ThemedText>
            </View>
            <ThemedText
              testID={cost.monthly ? `result-monthly-${name}` : `result-${name}`}
              variant="emphasis"
              color="totalText"
            >
              {formatMoney(kurus)}
            </ThemedText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { flexDirection: "row", gap: 2, paddingTop: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
  fuel: { backgroundColor: palette.totalFuel },
  toll: { backgroundColor: palette.totalToll },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  legendLabel: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  trailingPart: { flexGrow: 1, alignItems: "flex-end" },
}));
