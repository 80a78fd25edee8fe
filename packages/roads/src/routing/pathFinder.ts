import { getThroughWeight, MIN_COST_PER_KM } from "../network/costModel";
import { estimateKm, getNode, type Path, type RoadGraph } from "../network/graph";
import { buildPathTree, tracePath } from "../network/shortestPaths";
import type { Toll } from "../network/tolls";

export type TollFilter = (toll: Toll) => boolean;

/** Returns the best path of one trip among those whose tolls all pass `isAllowed`. */
export type PathFinder = (isAllowed: TollFilter) => Path;

export function createPathFinder(graph: RoadGraph, fromId: string, toId: string): PathFinder {
  const source = getNode(graph, fromId);
  const target = getNode(graph, toId);
  const throughWeight = getThroughWeight(estimateKm(graph, source, target));

  return (isAllowed) => {
    const tree = buildPathTree(graph.edgesByNode, {
      source,
      target,
      getCost: ({ toll, baseCost, throughCost }) =>
        toll && !isAllowed(toll) ? Infinity : baseCost + throughWeight * throughCost,
      estimateRemainingCost: (node) => MIN_COST_PER_KM * estimateKm(graph, node, target),
    });
    const path = tracePath(tree, target);
    if (path.length === 0) throw new Error(`No route from "${fromId}" to "${toId}"`);
    return path;
  };
}
