import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ThemedText } from "@/components";
import type { AdSlot, BannerProps } from "@/services/adSlot";
import { usePalette } from "@/theme/themeContext";

import type { Switches } from "./switches";

const BANNER_TEXTS = {
  tr: {
    personalised: "Örnek reklam · kişiselleştirilmiş",
    generic: "Örnek reklam · kişiselleştirilmemiş",
  },
  en: { personalised: "Sample ad · personalised", generic: "Sample ad · non-personalised" },
};

function Banner({ isPersonalised }: BannerProps): ReactNode {
  const { i18n } = useTranslation();
  const texts = i18n.language === "tr" ? BANNER_TEXTS.tr : BANNER_TEXTS.en;
  return (
    <View style={{ minHeight: 50, justifyContent: "center", backgroundColor: usePalette().inset }}>
      <ThemedText variant="footnote" color="textSecondary" align="center">
        {isPersonalised ? texts.personalised : texts.generic}
      </ThemedText>
    </View>
  );
}

export function createFakeAdSlot({ ads, consent }: Switches): AdSlot {
  return {
    isAvailable: async () => ads === "available",
    requestTracking: async () => consent,
    Banner,
  };
}
