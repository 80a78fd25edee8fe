import { getEntry, isGate, parseTollPoint } from "../../src/dataset/lookup";
import type { RoadDataset } from "../../src/dataset/types";
import { getStraightLineKm } from "../geometry";
import { listLocatedSteps, type LocatedStep } from "./locations";

/** A town's centre can lie this far from the road junction that stands for it, at both ends. */
const POSITION_TOLERANCE_KM = 1;

/** Gates closer than this can share one interchange and its approach road. */
const SHARED_APPROACH_KM = 5;

type MeasureKm = (fromStop: string, toStop: string) => number;

/** Returns the stops that `steps` connect to `startStop`, including itself. */
function findConnectedStops(steps: readonly LocatedStep[], startStop: string): Set<string> {
  const neighbors = new Map<string, string[]>();
  for (const { fromStop, toStop } of steps) {
    neighbors.set(fromStop, [...(neighbors.get(fromStop) ?? []), toStop]);
    neighbors.set(toStop, [...(neighbors.get(toStop) ?? []), fromStop]);
  }
  // Iterating a Set also visits the stops added during the loop.
  const connectedStops = new Set([startStop]);
  for (const stopId of connectedStops) {
    neighbors.get(stopId)?.forEach((neighbor) => connectedStops.add(neighbor));
  }
  return connectedStops;
}

function checkLengths(steps: readonly LocatedStep[], measureKm: MeasureKm): string[] {
  return steps.flatMap(({ location, link, fromStop, toStop }) => {
    const straightKm = measureKm(fromStop, toStop);
    if (link.km >= straightKm - POSITION_TOLERANCE_KM) return [];
    return [
      `${location}: ${link.km} km is shorter than the straight line, ${straightKm.toFixed(1)} km`,
    ];
  });
}

/** Toll-free roads must join every place of a continent, and no place of the other. */
function checkContinents({ places }: RoadDataset, freeSteps: readonly LocatedStep[]): string[] {
  const placesByPopulation = [...places].sort((left, right) => right.population - left.population);
  return ["europe", "asia"].flatMap((continent) => {
    const largest = placesByPopulation.find((place) => place.continent === continent);
    if (!largest) return [];
    const connectedStops = findConnectedStops(freeSteps, largest.id);
    return places.flatMap((place) => {
      const isConnected = connectedStops.has(place.id);
      if (isConnected === (place.continent === continent)) return [];
      const error = isConnected ? "Changes continent without a bridge" : "No toll-free road";
      return [`places.json > ${place.id}: ${error} to ${largest.id}`];
    });
  });
}

function checkTollRoads(dataset: RoadDataset, steps: readonly LocatedStep[]): string[] {
  return Object.keys(dataset.tariffs).flatMap((tollSystem) => {
    const systemSteps = steps.filter((step) => step.road.tollSystem === tollSystem);
    const connectedStops = findConnectedStops(systemSteps, systemSteps[0]?.fromStop ?? "");
    return systemSteps
      .filter((step) => !connectedStops.has(step.fromStop))
      .map((step) => `${step.location}: Not connected to the rest of toll system "${tollSystem}"`);
  });
}

/** A free motorway between two gates of one system is a tolled stretch driven for nothing. */
function checkFreeMotorways(
  dataset: RoadDataset,
  freeSteps: readonly LocatedStep[],
  measureKm: MeasureKm,
): string[] {
  const motorwaySteps = freeSteps.filter((step) => step.road.category === "motorway");
  return Object.keys(dataset.stops)
    .filter(isGate)
    .flatMap((gate) =>
      [...findConnectedStops(motorwaySteps, gate)]
        .filter((other) => other > gate && other.startsWith(`${parseTollPoint(gate).tollSystem}:`))
        .filter((other) => measureKm(gate, other) > SHARED_APPROACH_KM)
        .map((other) => `roads/ > ${gate} to ${other}: Joined by a motorway with no tollSystem`),
    );
}

export function findNetworkErrors(dataset: RoadDataset): string[] {
  const placesById = Object.fromEntries(dataset.places.map((place) => [place.id, place]));
  const positions = { ...dataset.stops, ...placesById };
  const measureKm: MeasureKm = (fromStop, toStop) =>
    getStraightLineKm(getEntry(positions, fromStop), getEntry(positions, toStop));

  const steps = listLocatedSteps(dataset);
  const freeSteps = steps.filter(
    ({ road, link }) => !road.tollSystem && !link.bridge && !link.gantries,
  );
  return [
    ...checkLengths(steps, measureKm),
    ...checkContinents(dataset, freeSteps),
    ...checkTollRoads(dataset, steps),
    ...checkFreeMotorways(dataset, freeSteps, measureKm),
  ];
}
