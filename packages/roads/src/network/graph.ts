import { getEntry, isGate } from "../dataset/lookup";
import type { Position, RoadDataset } from "../dataset/types";
import { getDrivingCost, type DrivingCost } from "./costModel";
import type { Edge } from "./shortestPaths";
import { listDirectedSteps, type DirectedStep, type Step } from "./steps";
import { listTickets, type Ticket } from "./tickets";
import { createTicketToll, findStepToll, reverseSection, type Toll } from "./tolls";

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
  nodesByStop: Map<string, number>;
  positionsByNode: Position[];
  edgesByNode: RoadEdge[][];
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

function createNodes({ places, stops }: RoadDataset): RoadGraph {
  const graph: RoadGraph = { nodesByStop: new Map(), positionsByNode: [], edgesByNode: [] };
  function addNode(position: Position): void {
    graph.positionsByNode.push(position);
    graph.edgesByNode.push([]);
  }
  function addStop(stopId: string, position: Position): void {
    graph.nodesByStop.set(stopId, graph.positionsByNode.length);
    addNode(position);
    if (isGate(stopId)) addNode(position);
  }
  for (const place of places) addStop(place.id, { lat: place.lat, lon: place.lon });
  for (const stopId of Object.keys(stops)) addStop(stopId, getEntry(stops, stopId));
  return graph;
}

function addEdge(graph: RoadGraph, edge: RoadEdge): void {
  graph.edgesByNode[edge.from]?.push(edge);
}

function addStep(graph: RoadGraph, step: DirectedStep, toll: Toll | undefined): void {
  const from = getExitNode(graph, step.fromStop);
  const to = getNode(graph, step.toStop);
  const steps = [step];
  const { baseCost, throughPenalty } = getDrivingCost(steps);
  addEdge(graph, { from, to, baseCost, throughPenalty, steps, toll });
}

/** Adds `ticket` in both directions. */
function addTicket(graph: RoadGraph, { fromStop, toStop, steps }: Ticket, toll: Toll): void {
  const { baseCost, throughPenalty } = getDrivingCost(steps);
  addEdge(graph, {
    from: getNode(graph, fromStop),
    to: getExitNode(graph, toStop),
    baseCost,
    throughPenalty,
    steps,
    toll,
  });
  addEdge(graph, {
    from: getNode(graph, toStop),
    to: getExitNode(graph, fromStop),
    baseCost,
    throughPenalty,
    steps: [...steps].reverse(),
    toll: { ...toll, section: reverseSection(toll.section) },
  });
}

export function buildGraph(dataset: RoadDataset): RoadGraph {
  const graph = createNodes(dataset);
  const roads = Object.values(dataset.roads).flat();
  const tollRoads = roads.filter((road) => road.tollSystem);

  for (const step of listDirectedSteps(roads.filter((road) => !road.tollSystem))) {
    addStep(graph, step, findStepToll(dataset, step));
  }
  for (const [tollSystem, tariff] of Object.entries(dataset.tariffs)) {
    const systemRoads = tollRoads.filter((road) => road.tollSystem === tollSystem);
    for (const ticket of listTickets(tariff, systemRoads)) {
      addTicket(graph, ticket, createTicketToll(dataset, tariff, ticket));
    }
  }
  return graph;
}
