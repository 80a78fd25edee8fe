import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useLayoutEffect, type ReactNode } from "react";

import { useServices, type Services } from "@/services/registry";
import { FONT_SOURCES } from "@/theme/fontSources";

// StartupGate hides it once the stored theme is known.
void SplashScreen.preventAutoHideAsync();

// Loads the fonts while the router starts. StartupGate awaits the same load and handles a failure.
loadAsync(FONT_SOURCES).catch(() => undefined);

const routeContext = require.context("./app", true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactNode {
  useLayoutEffect(() => useServices.setState(services, true), [services]);
  return <ExpoRoot context={routeContext} />;
}
