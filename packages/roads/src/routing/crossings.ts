import type { TollClass } from "@yolluk/domain/route";

import type { RoadGraph } from "../network/graph";
import type { Toll } from "../network/tolls";

export function isOpenToClass({ bridge }: Toll, tollClass: TollClass): boolean {
  return !bridge || bridge.allowedClasses.includes(tollClass);
}

/** Returns, for each bridge between Europe and Asia, the tolls of its shortest edges. */
export function listStraitCrossings(graph: RoadGraph): Toll[] {
  const edges = graph.edgesByNode.flat().filter((edge) => edge.toll?.bridge?.strait);
  return edges.flatMap(({ toll, steps }) => {
    const hasShorterEdge = edges.some(
      (other) => other.toll?.bridge === toll?.bridge && other.steps.length < steps.length,
    );
    return toll && !hasShorterEdge ? [toll] : [];
  });
}

/**
 * Selects the crossings for a route that avoids private roads. A private bridge is selected only
 * where no state bridge over the same strait is open to `tollClass`.
 */
export function selectCrossings(crossings: readonly Toll[], tollClass: TollClass): Toll[] {
  const openCrossings = crossings.filter((toll) => isOpenToClass(toll, tollClass));
  const straitsWithStateBridge = openCrossings
    .filter((toll) => toll.operator === "state")
    .map((toll) => toll.bridge?.strait);
  return openCrossings.filter(
    (toll) => toll.operator === "state" || !straitsWithStateBridge.includes(toll.bridge?.strait),
  );
}
