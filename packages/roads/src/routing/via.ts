import { listPathSteps, type Path } from "../network/graph";
import { sumKm } from "../network/steps";

const MAX_VIA_COUNT = 3;

/** Share of a route's length from which a road is one of its main roads. */
const MIN_MAIN_ROAD_SHARE = 0.15;

/** Motorway and state road numbers. Provincial numbers such as "34-11" are not on signposts. */
const SIGNPOSTED_NUMBER = /^[OD]/;

/** A bridge or signposted road on a route. */
interface Label {
  text: string;
  km: number;
  /** Km from the start of the route to the bridge, or to the middle of the road's longest link. */
  offsetKm: number;
}

function listRoadLabels(path: Path): Label[] {
  const labels = new Map<string, Label>();
  let drivenKm = 0;
  const linkLabels = listPathSteps(path).map(({ road, link }) => {
    drivenKm += link.km;
    return { text: road.number ?? "", km: link.km, offsetKm: drivenKm - link.km / 2 };
  });
  for (const linkLabel of linkLabels.sort((left, right) => right.km - left.km)) {
    const label = labels.get(linkLabel.text);
    if (label) label.km += linkLabel.km;
    else labels.set(linkLabel.text, linkLabel);
  }
  return Array.from(labels.values()).filter((label) => SIGNPOSTED_NUMBER.test(label.text));
}

function listPrivateBridgeLabels(path: Path): Label[] {
  return path.flatMap(({ steps, toll }, edgeIndex) => {
    if (toll?.bridge?.operator !== "private") return [];
    const bridgeIndex = steps.findIndex((step) => step.link.bridge);
    const earlierSteps = [
      ...listPathSteps(path.slice(0, edgeIndex)),
      ...steps.slice(0, bridgeIndex),
    ];
    return [{ text: toll.bridge.shortName, km: 0, offsetKm: sumKm(earlierSteps) }];
  });
}

/** Returns the labels with a positive score, highest first. */
function rankLabels(labels: readonly Label[], getScore: (label: Label) => number): Label[] {
  return labels
    .filter((label) => getScore(label) > 0)
    .sort((left, right) => getScore(right) - getScore(left));
}

/**
 * Names up to three bridges and roads of `path` in travel order. Private bridges have priority,
 * then the road that most distinguishes `path` from `otherPath`, then the longest roads.
 */
export function describeVia(path: Path, otherPath: Path): string[] {
  const roads = listRoadLabels(path);
  const otherKmByText = new Map(listRoadLabels(otherPath).map(({ text, km }) => [text, km]));
  const mainRoadKm = MIN_MAIN_ROAD_SHARE * sumKm(listPathSteps(path));

  const candidates = new Set([
    ...listPrivateBridgeLabels(path),
    ...rankLabels(roads, ({ text, km }) => km - (otherKmByText.get(text) ?? 0)).slice(0, 1),
    ...rankLabels(roads, ({ km }) => km - mainRoadKm),
  ]);
  return Array.from(candidates)
    .slice(0, MAX_VIA_COUNT)
    .sort((left, right) => left.offsetKm - right.offsetKm)
    .map((label) => label.text);
}
