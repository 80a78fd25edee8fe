import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from "expo-router";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { AppState, Platform, View } from "react-native";

import { ToastHost } from "@/components";
import { refreshEntitlement } from "@/data/entitlement";
import { useSettings } from "@/data/settings";
import { useServices } from "@/services/registry";
import { applyPlatformTheme } from "@/theme/platformTheme";
import { useIsMotionReduced } from "@/theme/reducedMotion";
import { useAppColorScheme, usePalette } from "@/theme/themeContext";

import { StartupGate } from "./StartupGate";
import { StorageNotice } from "./StorageNotice";

/** Checks Pro at launch and on each return to the foreground. */
function useEntitlementRefresh(): void {
  const billing = useServices((services) => services.billing);
  useEffect(() => {
    void refreshEntitlement();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshEntitlement();
    });
    return () => subscription.remove();
  }, [billing]);
}

function usePlatformSettings(): void {
  const preference = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const scheme = useAppColorScheme();
  useLayoutEffect(() => applyPlatformTheme(preference, scheme), [preference, scheme]);
  useLayoutEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}

/** The navigator paints this theme's background during transitions. */
function useNavigationTheme(): Theme {
  const { screen, text, line, primary } = usePalette();
  const base = useAppColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: screen, card: screen, border: line, text, primary };
  return { ...base, colors };
}

function AppStack(): ReactNode {
  useEntitlementRefresh();
  usePlatformSettings();
  const animation = useIsMotionReduced() ? "none" : "default";
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <View style={{ flex: 1 }}>
        <Stack screenOptions={{ headerShown: false, animation }} />
        <ToastHost />
      </View>
      <StorageNotice />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  return (
    <StartupGate>
      <AppStack />
    </StartupGate>
  );
}
