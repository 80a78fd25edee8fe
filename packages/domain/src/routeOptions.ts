import { dequal } from "dequal/lite";
import { z } from "zod/v3";

import { toHundredths } from "./arithmetic";
import {
  getClassPrice,
  ROUTE_OPTIONS,
  type RouteLeg,
  type RouteOption,
  type RouteSet,
  type TollClass,
  type TollSection,
} from "./route";

/** A one-way charge. A tuple, because these rows are the bulk of a stored history. */
export type TollRow = [name: string, priceKurus: number, ...gates: string[]];

const tollRowSchema: z.ZodType<TollRow> = z
  .tuple([z.string(), z.number().int().nonnegative()])
  .rest(z.string());

/** A one-way route, priced for one toll class. */
export const routeSnapshotSchema = z.object({
  option: z.enum(ROUTE_OPTIONS),
  distanceKm: z.number().int().positive(),
  sharesCentre: z.boolean(),
  via: z.array(z.string()),
  tolls: z.array(tollRowSchema),
});
export type RouteSnapshot = z.infer<typeof routeSnapshotSchema>;

function createTollRow(section: TollSection, tollClass: TollClass): TollRow {
  const priceTL = getClassPrice(section.pricesByClass, tollClass);
  return [section.name, toHundredths(priceTL), ...section.gates];
}

export function createRouteSnapshot(
  routes: RouteSet,
  option: RouteOption,
  tollClass: TollClass,
): RouteSnapshot {
  const { distanceKm, sharesCentre, via, tollSections } = routes[option];
  const tolls = tollSections.map((section) => createTollRow(section, tollClass));
  return { option, distanceKm, sharesCentre, via: [...via], tolls };
}

export function sumTolls(tolls: readonly TollRow[]): number {
  return tolls.reduce((sum, [, priceKurus]) => sum + priceKurus, 0);
}

function isSameRoute(a: RouteLeg, b: RouteLeg): boolean {
  return a.distanceKm === b.distanceKm && dequal(a.tollSections, b.tollSections);
}

/** Of options that coincide, the first in this list names the route. */
const LABEL_PRIORITY: readonly RouteOption[] = ["fastest", "noTolls", "stateTolls"];

/** Returns the option under which `option` is listed. Options coincide only if they do in every set. */
export function getCanonicalOption(
  routeSets: readonly RouteSet[],
  option: RouteOption,
): RouteOption {
  const canonicalOption = LABEL_PRIORITY.find((candidate) =>
    routeSets.every((routes) => isSameRoute(routes[candidate], routes[option])),
  );
  return canonicalOption ?? option;
}

export function listDistinctOptions(routeSets: readonly RouteSet[]): RouteOption[] {
  return ROUTE_OPTIONS.filter((option) => getCanonicalOption(routeSets, option) === option);
}
