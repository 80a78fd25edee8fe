import { createFixturePlanner } from "@yolluk/roads/fixture";
import { useMemo, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useRequest } from "@/data/useRequest";
import { AppProviders } from "@/features/shell/AppProviders";
import { Root } from "@/Root";
import type { Services } from "@/services/registry";

import { DevPanel } from "./DevPanel";
import { createFakeAdSlot } from "./fakeAdSlot";
import { createFakeBilling } from "./fakeBilling";
import { createFakeCatalog } from "./fakeCatalog";
import { loadSwitches, useSwitches, type Switches } from "./switches";

function createServices(switches: Switches): Services {
  return {
    billing: createFakeBilling(switches.billing),
    vehicleCatalog: createFakeCatalog(switches.catalog),
    adSlot: createFakeAdSlot(switches),
    routePlanner: switches.roads === "fixture" ? createFixturePlanner() : undefined,
  };
}

export function DevRoot(): ReactNode {
  const { status } = useRequest(loadSwitches);
  const switches = useSwitches();
  const services = useMemo(() => createServices(switches), [switches]);
  if (status === "loading") return null;
  return (
    <SafeAreaProvider>
      <Root services={services} />
      <AppProviders>
        <DevPanel />
      </AppProviders>
    </SafeAreaProvider>
  );
}
