import type { RouteOption, TollClass } from "@yolluk/domain/route";

import { listPathSteps, type Path } from "../network/graph";
import { sumKm, sumMinutes } from "../network/steps";
import type { Toll } from "../network/tolls";
import { isOpenToClass } from "./crossings";
import type { PathFinder, TollFilter } from "./pathFinder";
import { listSections, sumSectionPrices } from "./sections";

/** Options that coincide share one `Path` object. */
export type PathsByOption = Readonly<Record<RouteOption, Path>>;

/** `fastest` is suggested when it saves at least this much driving over `stateTolls`. */
const MIN_SUGGESTED_SAVING_MINUTES = 30;

/** A route that avoids private roads crosses the Dardanelles if that saves more than this. */
const MIN_DARDANELLES_SAVING_KM = 100;

function isPathAllowed(path: Path, isAllowed: TollFilter): boolean {
  return path.every(({ toll }) => !toll || isAllowed(toll));
}

function avoidsDardanelles(toll: Toll): boolean {
  return toll.bridge?.strait !== "dardanelles";
}

function chooseStrait(dardanellesPath: Path, bosphorusPath: Path, tollClass: TollClass): Path {
  const savedKm = sumKm(listPathSteps(bosphorusPath)) - sumKm(listPathSteps(dardanellesPath));
  const savedTL =
    sumSectionPrices(listSections(bosphorusPath), tollClass) -
    sumSectionPrices(listSections(dardanellesPath), tollClass);
  return savedKm > MIN_DARDANELLES_SAVING_KM || savedTL > 0 ? dardanellesPath : bosphorusPath;
}

/** @param crossings The bridge tolls that every option may pay; empty within one continent. */
export function findOptionPaths(
  findPath: PathFinder,
  tollClass: TollClass,
  crossings: readonly Toll[],
): PathsByOption {
  const isCrossing: TollFilter = (toll) => crossings.includes(toll);
  const isStateToll: TollFilter = (toll) =>
    toll.bridge ? isCrossing(toll) : toll.operator === "state";

  /** Skips the search when `widerPath`, the best under a wider filter, also passes this one. */
  function restrictPath(widerPath: Path, isAllowed: TollFilter): Path {
    return isPathAllowed(widerPath, isAllowed) ? widerPath : findPath(isAllowed);
  }

  function applyDardanellesRule(path: Path, isAllowed: TollFilter): Path {
    if (isPathAllowed(path, avoidsDardanelles)) return path;
    const bosphorusPath = findPath((toll) => isAllowed(toll) && avoidsDardanelles(toll));
    return chooseStrait(path, bosphorusPath, tollClass);
  }

  const fastest = findPath((toll) => isOpenToClass(toll, tollClass));
  const stateTolls = restrictPath(fastest, isStateToll);
  const noTolls = restrictPath(stateTolls, isCrossing);
  return {
    fastest,
    stateTolls: applyDardanellesRule(stateTolls, isStateToll),
    noTolls: applyDardanellesRule(noTolls, isCrossing),
  };
}

export function chooseSuggestedOption({ fastest, stateTolls }: PathsByOption): RouteOption {
  const savedMinutes = sumMinutes(listPathSteps(stateTolls)) - sumMinutes(listPathSteps(fastest));
  return savedMinutes >= MIN_SUGGESTED_SAVING_MINUTES ? "fastest" : "stateTolls";
}
