import { RADII, SPACING, type ColorRole } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ThemedText } from "@/components";
import { usePalette } from "@/theme/themeContext";

import type { SideName } from "./comparisonModel";

export const SIDE_COLORS: Record<SideName, ColorRole> = { a: "primary", b: "notice" };

export function SideBadge({ side }: { side: SideName }): ReactNode {
  const backgroundColor = usePalette()[SIDE_COLORS[side]];
  return (
    <View style={{ minWidth: SPACING.xl, padding: 2, borderRadius: RADII.pill, backgroundColor }}>
      <ThemedText variant="overline" color="onPrimary" align="center" maxFontSizeMultiplier={1.2}>
        {side.toUpperCase()}
      </ThemedText>
    </View>
  );
}
