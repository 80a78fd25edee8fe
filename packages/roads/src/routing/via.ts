import { listPathSteps, type Path } from "../network/graph";
import { sumKm, type Step } from "../network/steps";

const MAX_VIA_COUNT = 3;

/** Share of a route's length from which a road is one of its main roads. */
const MIN_MAIN_ROAD_SHARE = 0.15;

/** A bridge or named road on a route. */
interface Label {
  text: string;
  km: number;
  /** Km from the start of the route to the bridge, or to the middle of the road's longest link. */
  offsetKm: number;
}

/** Returns "" for a road with no name or number, and for a bridge, which has its own label. */
function getRoadText({ road, link }: Step): string {
  return link.bridge ? "" : (road.viaName ?? road.number ?? "");
}

function listTollRoadTexts(path: Path): string[] {
  return listPathSteps(path.filter((edge) => edge.toll)).map(getRoadText);
}

function listRoadLabels(path: Path): Label[] {
  let drivenKm = 0;
  const linkLabels = listPathSteps(path).map((step) => {
    drivenKm += step.link.km;
    return { text: getRoadText(step), km: step.link.km, offsetKm: drivenKm - step.link.km / 2 };
  });
  const labelsByText = new Map<string, Label>();
  for (const linkLabel of linkLabels.sort((left, right) => right.km - left.km)) {
    const label = labelsByText.get(linkLabel.text);
    if (label) label.km += linkLabel.km;
    else labelsByText.set(linkLabel.text, linkLabel);
  }
  return Array.from(labelsByText.values()).filter((label) => label.text !== "");
}

function listPrivateBridgeLabels(path: Path): Label[] {
  return path.flatMap(({ steps, toll }, edgeIndex) => {
    if (toll?.bridge?.operator !== "private") return [];
    const bridgeIndex = steps.findIndex((step) => step.link.bridge);
    const offsetKm =
      sumKm(listPathSteps(path.slice(0, edgeIndex))) + sumKm(steps.slice(0, bridgeIndex));
    return [{ text: toll.bridge.shortName, km: 0, offsetKm }];
  });
}

/**
 * Names up to three bridges and roads of `path` in travel order. Private bridges have priority,
 * then the longest toll road that `otherPath` does not pay for, then the longest roads.
 */
export function describeVia(path: Path, otherPath: Path): string[] {
  const tollTexts = listTollRoadTexts(path);
  const otherTollTexts = listTollRoadTexts(otherPath);
  // Naming the free end of a road that only `otherPath` pays for would make the two look alike.
  const roads = listRoadLabels(path)
    .filter(({ text }) => tollTexts.includes(text) || !otherTollTexts.includes(text))
    .sort((left, right) => right.km - left.km);
  const ownTollRoads = roads.filter(
    ({ text }) => tollTexts.includes(text) && !otherTollTexts.includes(text),
  );
  const mainRoadKm = MIN_MAIN_ROAD_SHARE * sumKm(listPathSteps(path));

  const candidates = new Set([
    ...listPrivateBridgeLabels(path),
    ...ownTollRoads.slice(0, 1),
    ...roads.filter(({ km }) => km >= mainRoadKm),
  ]);
  return Array.from(candidates)
    .slice(0, MAX_VIA_COUNT)
    .sort((left, right) => left.offsetKm - right.offsetKm)
    .map((label) => label.text);
}
