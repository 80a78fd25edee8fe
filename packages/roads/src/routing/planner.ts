import type { RouteLeg, RoutePlanner, RouteSet, TollClass } from "@yolluk/domain/route";

import type { RoadDataset } from "../dataset/types";
import { buildGraph, listPathSteps, type Path } from "../network/graph";
import { sumKm } from "../network/steps";
import { reverseSection } from "../network/tolls";
import type { PlaceRecord } from "../places/catalog";
import { listStraitCrossings, selectCrossings } from "./crossings";
import { UnknownPlaceError } from "./errors";
import { chooseSuggestedOption, findOptionPaths } from "./options";
import { createPathFinder } from "./pathFinder";
import { listSections } from "./sections";
import { describeVia } from "./via";

function reverseLeg(leg: RouteLeg): RouteLeg {
  return {
    ...leg,
    fromCityId: leg.toCityId,
    toCityId: leg.fromCityId,
    via: [...leg.via].reverse(),
    tollSections: leg.tollSections.map(reverseSection).reverse(),
  };
}

function reverseRoutes({ suggested, fastest, stateTolls, noTolls }: RouteSet): RouteSet {
  return {
    suggested,
    fastest: reverseLeg(fastest),
    stateTolls: reverseLeg(stateTolls),
    noTolls: reverseLeg(noTolls),
  };
}

/** Indexes `dataset`, which is assumed to be valid. */
export function createPlanner(dataset: RoadDataset): RoutePlanner {
  const graph = buildGraph(dataset);
  const straitCrossings = listStraitCrossings(graph);

  function getPlace(placeId: string): PlaceRecord {
    const place = dataset.places.find(({ id }) => id === placeId);
    if (!place) throw new UnknownPlaceError(placeId);
    return place;
  }

  function planRoutes(from: PlaceRecord, to: PlaceRecord, tollClass: TollClass): RouteSet {
    const crossings =
      from.continent === to.continent ? [] : selectCrossings(straitCrossings, tollClass);
    const findPath = createPathFinder(graph, from.id, to.id, tollClass);
    const paths = findOptionPaths(findPath, tollClass, crossings);

    function createLeg(path: Path): RouteLeg {
      const otherPath = [paths.stateTolls, paths.noTolls, paths.fastest].find(
        (other) => other !== path,
      );
      const roundedKm = Math.round(sumKm(listPathSteps(path)));
      return {
        fromCityId: from.id,
        toCityId: to.id,
        distanceKm: Math.max(1, roundedKm),
        sharesCentre: roundedKm === 0,
        via: describeVia(path, otherPath ?? path),
        tollSections: listSections(path),
      };
    }

    return {
      suggested: chooseSuggestedOption(paths),
      fastest: createLeg(paths.fastest),
      stateTolls: createLeg(paths.stateTolls),
      noTolls: createLeg(paths.noTolls),
    };
  }

  function findRoutes(fromId: string, toId: string, tollClass: TollClass): RouteSet {
    const from = getPlace(fromId);
    const to = getPlace(toId);
    if (from === to) throw new Error(`Origin and destination are both "${fromId}"`);
    // Searching in one fixed direction makes ties resolve identically both ways.
    return fromId < toId
      ? planRoutes(from, to, tollClass)
      : reverseRoutes(planRoutes(to, from, tollClass));
  }

  return { meta: dataset.meta, findRoutes };
}
