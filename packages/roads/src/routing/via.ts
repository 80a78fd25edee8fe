import { listPathSteps, type Path } from "../network/graph";
import { sumKm } from "../network/steps";

const MAX_VIA_COUNT = 3;

/** Share of a route's length from which a road is one of its main roads. */
const MIN_MAIN_ROAD_SHARE = 0.15;

/** Motorway and state road numbers. Provincial numbers such as "34-11" are not on signposts. */
const SIGNPOSTED_NUMBER = /^[OD]/;

/** Returns the km driven on each signposted road, and 0 for each bridge, in travel order. */
function measureLabels(path: Path): Map<string, number> {
  const kmByLabel = new Map<string, number>();
  for (const { steps, toll } of path) {
    if (toll?.bridge) kmByLabel.set(toll.bridge.shortName, 0);
    for (const { road, link } of steps) {
      if (!road.number || !SIGNPOSTED_NUMBER.test(road.number)) continue;
      const previousKm = kmByLabel.get(road.number) ?? 0;
      // Re-inserting moves a road that was only touched earlier to where it is really driven.
      if (link.km > previousKm) kmByLabel.delete(road.number);
      kmByLabel.set(road.number, previousKm + link.km);
    }
  }
  return kmByLabel;
}

/** Returns the labels whose km exceed `getThresholdKm`, by descending excess. */
function rankLabels(
  kmByLabel: ReadonlyMap<string, number>,
  getThresholdKm: (label: string) => number,
): string[] {
  return Array.from(kmByLabel, ([label, km]) => ({ label, excessKm: km - getThresholdKm(label) }))
    .filter(({ excessKm }) => excessKm > 0)
    .sort((left, right) => right.excessKm - left.excessKm)
    .map(({ label }) => label);
}

/**
 * Names up to three bridges and roads of `path` in travel order. Private bridges have priority,
 * then the road that most distinguishes `path` from `cheaperPath`, then the longest roads.
 */
export function describeVia(path: Path, cheaperPath: Path): string[] {
  const kmByLabel = measureLabels(path);
  const cheaperKmByLabel = measureLabels(cheaperPath);
  const mainRoadKm = MIN_MAIN_ROAD_SHARE * sumKm(listPathSteps(path));
  const bridges = path.flatMap((edge) => edge.toll?.bridge ?? []);

  const candidates = new Set([
    ...bridges.filter((bridge) => bridge.operator === "private").map((bridge) => bridge.shortName),
    ...rankLabels(kmByLabel, (label) => cheaperKmByLabel.get(label) ?? 0).slice(0, 1),
    ...rankLabels(kmByLabel, () => mainRoadKm),
  ]);
  const selected = Array.from(candidates).slice(0, MAX_VIA_COUNT);
  return Array.from(kmByLabel.keys()).filter((label) => selected.includes(label));
}
