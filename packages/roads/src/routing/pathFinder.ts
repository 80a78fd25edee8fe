import type { TollClass } from "@yolluk/domain/route";

import { getThroughWeight, getTollCost, MIN_COST_PER_KM } from "../network/costModel";
import { estimateKm, getNode, type Path, type RoadEdge, type RoadGraph } from "../network/graph";
import { buildPathTree, tracePath } from "../network/shortestPaths";
import type { Toll } from "../network/tolls";

export type TollFilter = (toll: Toll) => boolean;

/** Returns the best path of one trip among those whose tolls all pass `isAllowed`. */
export type PathFinder = (isAllowed: TollFilter) => Path;

export function createPathFinder(
  graph: RoadGraph,
  fromId: string,
  toId: string,
  tollClass: TollClass,
): PathFinder {
  const source = getNode(graph, fromId);
  const target = getNode(graph, toId);
  const tripKm = estimateKm(graph, source, target);

  // Computed once per node, because the searches of all three options read them.
  const remainingCosts: number[] = [];
  const throughWeights: number[] = [];
  for (let node = 0; node < graph.edgesByNode.length; node += 1) {
    const remainingKm = estimateKm(graph, node, target);
    const nearestEndKm = Math.min(remainingKm, estimateKm(graph, node, source));
    remainingCosts.push(MIN_COST_PER_KM * remainingKm);
    throughWeights.push(getThroughWeight(tripKm, nearestEndKm));
  }

  return (isAllowed) => {
    function getCost({ from, to, baseCost, throughPenalty, toll }: RoadEdge): number {
      if (toll) return isAllowed(toll) ? baseCost + getTollCost(toll, tollClass) : Infinity;
      const throughWeight = ((throughWeights[from] ?? 0) + (throughWeights[to] ?? 0)) / 2;
      return baseCost + throughWeight * throughPenalty;
    }

    const tree = buildPathTree(graph.edgesByNode, {
      source,
      target,
      getCost,
      estimateRemainingCost: (node) => remainingCosts[node] ?? 0,
    });
    const path = tracePath(tree, target);
    if (path.length === 0) throw new Error(`No route from "${fromId}" to "${toId}"`);
    return path;
  };
}
