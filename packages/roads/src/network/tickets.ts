import { isGate, parseTollPoint } from "../dataset/lookup";
import type { Fare, Road, Tariff } from "../dataset/types";
import { findFare } from "./fares";
import { buildPathTree, tracePath } from "./shortestPaths";
import { listDirectedSteps, type Step } from "./steps";

/** A drive from an entry gate to an exit gate of one toll system. */
export interface Ticket {
  fromStop: string;
  toStop: string;
  /** Entry and exit gate names. */
  gates: readonly string[];
  fare: Fare;
  steps: readonly Step[];
}

/** Returns one direction of each pair of gates on `roads` that `tariff` prices. */
export function listTickets(tariff: Tariff, roads: readonly Road[]): Ticket[] {
  const steps = listDirectedSteps(roads);
  const stopIds = Array.from(new Set(steps.map((step) => step.fromStop)));
  const edgesByNode = stopIds.map((stopId, node) =>
    steps
      .filter((step) => step.fromStop === stopId)
      .map((step) => ({ from: node, to: stopIds.indexOf(step.toStop), step })),
  );
  const gates = stopIds.flatMap((stopId, node) =>
    isGate(stopId) ? [{ stopId, node, name: parseTollPoint(stopId).name }] : [],
  );

  const tickets: Ticket[] = [];
  for (const [entryIndex, entry] of gates.entries()) {
    const tree = buildPathTree(edgesByNode, {
      source: entry.node,
      getCost: (edge) => edge.step.link.km,
    });
    for (const exit of gates.slice(entryIndex + 1)) {
      const fare = findFare(tariff, entry.name, exit.name);
      if (!fare || !tree[exit.node]) continue;
      tickets.push({
        fromStop: entry.stopId,
        toStop: exit.stopId,
        gates: [entry.name, exit.name],
        fare,
        steps: tracePath(tree, exit.node).map((edge) => edge.step),
      });
    }
  }
  return tickets;
}
