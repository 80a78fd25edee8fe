import { countLegs, type Calculation, type TripOptions } from "@yolluk/domain";
import type { TFunction } from "i18next";

export function formatTripTitle({
  from,
  to,
  options,
}: Pick<Calculation, "from" | "to" | "options">): string {
  return `${from.name} ${countLegs(options) === 2 ? "↔" : "→"} ${to.name}`;
}

export function describeTripType(t: TFunction, options: TripOptions): string {
  if (options.commute) return t("trip.daysSummary", { count: options.daysPerMonth });
  return t(options.roundTrip ? "trip.roundTrip" : "trip.oneWay");
}

/** Marks `text` as the user's own figure when `override` is set. */
export function markIfTyped(t: TFunction, text: string, override: number | undefined): string {
  return override === undefined ? text : `${text} (${t("overrides.typed")})`;
}
