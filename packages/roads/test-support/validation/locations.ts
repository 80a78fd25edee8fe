import type { Road, RoadDataset } from "../../src/dataset/types";
import { isForwardStep, listDirectedSteps, type DirectedStep } from "../../src/network/steps";

interface LocatedRoad {
  filePath: string;
  /** File and entry, for an error message. */
  location: string;
  road: Road;
}

export interface LocatedStep extends DirectedStep {
  location: string;
}

export function listLocatedRoads(dataset: RoadDataset): LocatedRoad[] {
  return Object.entries(dataset.roads).flatMap(([fileName, roads]) => {
    const filePath = `roads/${fileName}.json`;
    return roads.map((road) => ({ filePath, location: `${filePath} > ${road.start}`, road }));
  });
}

/** Returns each link once, in the direction in which it is written. */
export function listLocatedSteps(dataset: RoadDataset): LocatedStep[] {
  return listLocatedRoads(dataset)
    .filter(({ road }) => Array.isArray(road.links))
    .flatMap(({ filePath, road }) =>
      listDirectedSteps([road])
        .filter(isForwardStep)
        .map((step) => ({ ...step, location: `${filePath} > ${step.fromStop} to ${step.toStop}` })),
    );
}
