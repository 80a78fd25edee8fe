import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useLayoutEffect, type ReactNode } from "react";

import { useServices, type Services } from "@/services/registry";

// StartupGate hides it once the stored theme is known.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context("./app", true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactNode {
  useLayoutEffect(() => useServices.setState(services, true), [services]);
  return <ExpoRoot context={routeContext} />;
}
