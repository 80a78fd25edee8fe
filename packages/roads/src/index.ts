import type { RoutePlanner } from "@yolluk/domain/route";

import { BUNDLED_DATASET } from "./dataset/bundled";
import { createPlanner } from "./routing/planner";

export { UnknownPlaceError } from "./routing/errors";

/** Indexes the bundled roads and tariffs. Call it once and keep the planner. */
export function createBundledPlanner(): RoutePlanner {
  return createPlanner(BUNDLED_DATASET);
}
