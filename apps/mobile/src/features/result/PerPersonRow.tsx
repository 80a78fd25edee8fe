import { calculatePerPersonKurus, formatMoney, NUMBER_RULES } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Stepper, ThemedText } from "@/components";
import { reviseResult, type CurrentResult } from "@/data/currentResult";
import { defineStyles } from "@/theme/defineStyles";

export function PerPersonRow({ result }: { result: CurrentResult }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cost, personCount } = result.calculation;
  return (
    <View style={styles.row}>
      <Icon name="people-outline" />
      <View accessible style={styles.figure}>
        <ThemedText>{t("cost.perPerson")}</ThemedText>
        <ThemedText testID="result-per-person" variant="emphasis">
          {formatMoney(calculatePerPersonKurus(cost.totalKurus, personCount))}
        </ThemedText>
      </View>
      <Stepper
        testID="result-people"
        label={t("result.personCount")}
        value={personCount}
        range={NUMBER_RULES.personCount}
        onChange={(count) => reviseResult(result, { personCount: count })}
      >
        <ThemedText testID="result-people" variant="emphasis" align="center" style={styles.count}>
          {personCount}
        </ThemedText>
      </Stepper>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  figure: { flexGrow: 1 },
  count: { minWidth: SPACING.xl },
}));
