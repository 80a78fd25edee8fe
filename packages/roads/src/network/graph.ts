import { isGate } from "../dataset/lookup";
import type { RoadDataset } from "../dataset/types";
import { getDrivingCost, type DrivingCost } from "./costModel";
import type { Edge } from "./shortestPaths";
import { listSteps, type Step } from "./steps";
import { listTickets } from "./tickets";
import { createTicketToll, findStepToll, type Toll } from "./tolls";

/** One step of a road that needs no ticket, or one whole ticket. */
export interface RoadEdge extends Edge, DrivingCost {
  steps: readonly Step[];
  toll: Toll | undefined;
}

export type Path = readonly RoadEdge[];

/**
 * A gate is two consecutive nodes, its entry and its exit. Roads lead to the entry and tickets to
 * the exit, so a route can neither pass a gate without a ticket nor split a ticket at one.
 */
export interface RoadGraph {
  nodesByStop: ReadonlyMap<string, number>;
  positionsByNode: readonly Position[];
  edgesByNode: readonly (readonly RoadEdge[])[];
}

interface Position {
  lat: number;
  lon: number;
}

const KM_PER_LATITUDE_DEGREE = 111;
/** At Turkey's northern edge, where a degree of longitude is shortest. */
const KM_PER_LONGITUDE_DEGREE = 82;

export function getNode({ nodesByStop }: RoadGraph, stopId: string): number {
  const node = nodesByStop.get(stopId);
  if (node === undefined) throw new Error(`Road data has no stop "${stopId}"`);
  return node;
}

function getExitNode(graph: RoadGraph, stopId: string): number {
  return getNode(graph, stopId) + (isGate(stopId) ? 1 : 0);
}

/** Returns a lower bound of the straight-line km between two nodes. */
export function estimateKm({ positionsByNode }: RoadGraph, from: number, to: number): number {
  const start = positionsByNode[from];
  const end = positionsByNode[to];
  if (!start || !end) return 0;
  return Math.hypot(
    (start.lat - end.lat) * KM_PER_LATITUDE_DEGREE,
    (start.lon - end.lon) * KM_PER_LONGITUDE_DEGREE,
  );
}

export function listPathSteps(path: Path): Step[] {
  return path.flatMap((edge) => edge.steps);
}

export function buildGraph(dataset: RoadDataset): RoadGraph {
  const nodesByStop = new Map<string, number>();
  const positionsByNode: Position[] = [];
  function addStop(stopId: string, position: Position): void {
    nodesByStop.set(stopId, positionsByNode.length);
    positionsByNode.push(position);
    if (isGate(stopId)) positionsByNode.push(position);
  }
  for (const { id, lat, lon } of dataset.places) addStop(id, { lat, lon });
  for (const [stopId, [lat = 0, lon = 0]] of Object.entries(dataset.stops)) {
    addStop(stopId, { lat, lon });
  }

  const edgesByNode = positionsByNode.map((): RoadEdge[] => []);
  const graph = { nodesByStop, positionsByNode, edgesByNode };
  function addEdge(from: number, to: number, steps: readonly Step[], toll?: Toll): void {
    const { baseCost, throughPenalty } = getDrivingCost(steps);
    edgesByNode[from]?.push({ from, to, baseCost, throughPenalty, steps, toll });
  }

  const roads = Object.values(dataset.roads).flat();
  for (const step of listSteps(roads.filter((road) => !road.tollSystem))) {
    const toll = findStepToll(dataset, step);
    addEdge(getExitNode(graph, step.fromStop), getNode(graph, step.toStop), [step], toll);
  }
  for (const [tollSystem, tariff] of Object.entries(dataset.tariffs)) {
    const tollRoads = roads.filter((road) => road.tollSystem === tollSystem);
    for (const ticket of listTickets(tariff, tollRoads)) {
      const { fromStop, toStop, steps } = ticket;
      const toll = createTicketToll(dataset, tariff, ticket);
      addEdge(getNode(graph, fromStop), getExitNode(graph, toStop), steps, toll);
    }
  }
  return graph;
}
