import { FREE_LIMITS } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard, Icon, ThemedText } from "@/components";

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  const benefits = [
    t("pro.benefitVehicles", { limit: FREE_LIMITS.vehicleCount }),
    t("pro.benefitHistory", { limit: FREE_LIMITS.historyEntryCount }),
    t("pro.benefitAds"),
  ];
  return (
    <HeroCard>
      <ThemedText variant="brand" color="totalText">
        {t("pro.headline")}
      </ThemedText>
      {benefits.map((benefit) => (
        <View key={benefit} style={{ flexDirection: "row", alignItems: "center", gap: SPACING.sm }}>
          <Icon name="checkmark-circle" color="totalFuel" />
          <ThemedText color="totalText" style={{ flex: 1 }}>
            {benefit}
          </ThemedText>
        </View>
      ))}
    </HeroCard>
  );
}
