import { SPACING } from "@yolluk/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, ThemedText, Touchable } from "@/components";
import { useScreenAction } from "@/navigation/useScreenAction";
import { defineStyles } from "@/theme/defineStyles";
import { useLayoutWidth } from "@/theme/layoutWidth";

const SHORTCUTS = [
  { name: "vehicles", icon: "car-outline" },
  { name: "history", icon: "time-outline" },
  { name: "compare", icon: "bar-chart-outline" },
  { name: "settings", icon: "settings-outline" },
] as const;

const MIN_SINGLE_ROW_WIDTH = 350;

export function HomeShortcuts(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const flexBasis = useLayoutWidth() < MIN_SINGLE_ROW_WIDTH ? "40%" : "20%";
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ name, icon }) => (
        <Touchable
          key={name}
          testID={`home-${name}`}
          label={t(`${name}.title`)}
          onPress={() => runAction(() => router.push(`/${name}`))}
          style={{ flexGrow: 1, flexBasis }}
        >
          <Card style={styles.tile}>
            <Icon name={icon} size={22} />
            <ThemedText variant="footnote" align="center" style={styles.label}>
              {t(`${name}.title`)}
            </ThemedText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  label: { alignSelf: "stretch" },
  tile: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
}));
