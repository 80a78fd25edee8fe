import type { RoutePlanner } from "@yolluk/domain";
import { createBundledPlanner } from "@yolluk/roads";

import { useServices } from "@/services/registry";

let bundledPlanner: RoutePlanner | undefined;

/** The first call loads and indexes the road data. */
export function getRoutePlanner(): RoutePlanner {
  const { routePlanner } = useServices.getState();
  if (routePlanner) return routePlanner;
  bundledPlanner ??= createBundledPlanner();
  return bundledPlanner;
}
