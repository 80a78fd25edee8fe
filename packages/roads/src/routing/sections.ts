import type { TollClass, TollSection } from "@yolluk/domain/route";

import { sumClassPrices } from "../network/fares";
import type { Path } from "../network/graph";
import { createGantryToll, type Toll } from "../network/tolls";

/** Returns the tolls of `path` in travel order, with consecutive gantries merged into one run. */
function listTolls(path: Path): Toll[] {
  const tolls: Toll[] = [];
  for (const { toll } of path) {
    if (!toll) continue;
    const lastIndex = tolls.length - 1;
    const previousGantries = tolls[lastIndex]?.gantries;
    if (previousGantries && toll.gantries) {
      tolls[lastIndex] = createGantryToll([...previousGantries, ...toll.gantries]);
    } else {
      tolls.push(toll);
    }
  }
  return tolls;
}

export function listSections(path: Path): TollSection[] {
  return listTolls(path).map((toll) => toll.section);
}

export function sumSectionPrices(sections: readonly TollSection[], tollClass: TollClass): number {
  const fares = sections.map((section) => section.pricesByClass);
  return sumClassPrices(fares, tollClass);
}
