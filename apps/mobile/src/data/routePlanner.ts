import type { RoutePlanner } from "@yolluk/domain";
import { createBundledPlanner } from "@yolluk/roads";
import memoizeOne from "memoize-one";

import { useServices } from "@/services/registry";

const getBundledPlanner = memoizeOne((): RoutePlanner => {
  const { meta, findRoutes } = createBundledPlanner();
  return { meta, findRoutes: memoizeOne(findRoutes) };
});

/** The first call indexes the road data. The latest search is cached, so Home can run it early. */
export function getRoutePlanner(): RoutePlanner {
  return useServices.getState().routePlanner ?? getBundledPlanner();
}
