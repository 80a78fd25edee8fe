import type { ColorRole } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/theme/themeContext";

export function Spinner({ color = "primary" }: { color?: ColorRole }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t("common.loading")} color={usePalette()[color]} />;
}
