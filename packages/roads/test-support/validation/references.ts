import { isGate, parseTollPoint } from "../../src/dataset/lookup";
import type { RoadDataset } from "../../src/dataset/types";
import { listLocatedSteps, type LocatedStep } from "./locations";

function checkStep(
  dataset: RoadDataset,
  stopIds: ReadonlySet<string>,
  step: LocatedStep,
): string[] {
  const { road, link, fromStop, toStop, location } = step;
  const errors = [fromStop, toStop]
    .filter((id) => !stopIds.has(id))
    .map((id) => `Unknown stop "${id}"`);

  if (road.tollSystem && !dataset.tariffs[road.tollSystem]) {
    errors.push(`Unknown toll system "${road.tollSystem}"`);
  }
  for (const gantryId of link.gantries ?? []) {
    const { tollSystem, name } = parseTollPoint(gantryId);
    if (!dataset.tariffs[tollSystem]?.gantries?.[name]) errors.push(`Unknown gantry "${gantryId}"`);
  }
  if (link.gantries && (link.bridge ?? road.tollSystem)) {
    errors.push("Gantries are not charged on a bridge link or inside a toll system");
  }
  if (link.bridge) {
    const bridge = dataset.bridges[link.bridge];
    if (!bridge) {
      errors.push(`Unknown bridge "${link.bridge}"`);
    } else if (Boolean(bridge.fare) === Boolean(road.tollSystem)) {
      errors.push(`Bridge "${link.bridge}" needs either its own fare or a toll system, not both`);
    }
  }
  return errors.map((error) => `${location}: ${error}`);
}

function checkGates(dataset: RoadDataset, steps: readonly LocatedStep[]): string[] {
  return Object.entries(dataset.tariffs).flatMap(([tollSystem, { fares }]) => {
    const roadGates = new Set(
      steps
        .filter((step) => step.road.tollSystem === tollSystem)
        .flatMap((step) => [step.fromStop, step.toStop])
        .filter(isGate)
        .map((stopId) => parseTollPoint(stopId).name),
    );
    const pricedGates = new Set(
      Object.entries(fares).flatMap(([entry, exits]) => [entry, ...Object.keys(exits)]),
    );
    const location = `tariffs/${tollSystem}.json > fares`;
    return [
      ...[...pricedGates]
        .filter((gate) => !roadGates.has(gate))
        .map((gate) => `${location}: Unknown gate "${gate}"`),
      ...[...roadGates]
        .filter((gate) => !pricedGates.has(gate))
        .map((gate) => `${location}: Gate "${gate}" has no fare`),
    ];
  });
}

function checkPlaces({ places }: RoadDataset): string[] {
  const ids = places.map((place) => place.id);
  return ids
    .filter((id, index) => ids.indexOf(id) !== index)
    .map((id) => `places.json > ${id}: Duplicate id`);
}

function checkMeta({ meta, tariffs, bridges }: RoadDataset): string[] {
  const dates = [...Object.values(tariffs), ...Object.values(bridges)].map(
    ({ validFrom }) => validFrom,
  );
  const latestDate = dates.sort().pop();
  if (meta.validFrom !== latestDate) {
    return [`meta.json > validFrom: Expected ${latestDate}, the date of the newest tariff`];
  }
  return meta.lastCheckedOn < meta.validFrom ? ["meta.json > lastCheckedOn: Before validFrom"] : [];
}

export function findReferenceErrors(dataset: RoadDataset): string[] {
  const steps = listLocatedSteps(dataset);
  const stopIds = new Set([...dataset.places.map(({ id }) => id), ...Object.keys(dataset.stops)]);
  const usedStopIds = new Set(steps.flatMap((step) => [step.fromStop, step.toStop]));
  return [
    ...steps.flatMap((step) => checkStep(dataset, stopIds, step)),
    ...Object.keys(dataset.stops)
      .filter((id) => !usedStopIds.has(id))
      .map((id) => `stops.json > ${id}: On no road`),
    ...checkGates(dataset, steps),
    ...checkPlaces(dataset),
    ...checkMeta(dataset),
  ];
}
