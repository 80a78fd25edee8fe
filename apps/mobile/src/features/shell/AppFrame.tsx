import { MAX_CONTENT_WIDTH } from "@yolluk/tokens";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapBlocker } from "@/components";
import { defineStyles } from "@/theme/defineStyles";
import { useAppColorScheme } from "@/theme/themeContext";

import { AppProviders } from "./AppProviders";

function ThemedWindow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barContentStyle = useAppColorScheme() === "dark" ? "light" : "dark";
  return (
    <View style={[styles.window, { paddingBottom: insets.bottom }]}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <View style={styles.column}>{children}</View>
      <DoubleTapBlocker />
    </View>
  );
}

/** Themes the system bars, and centres the app in a column above the bottom inset. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppProviders>
      <ThemedWindow>{children}</ThemedWindow>
    </AppProviders>
  );
}

const useStyles = defineStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.screen },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
}));
