import { z } from "zod/v3";

import { createKurusSchema, createNumberSchema, NUMBER_RULES } from "./numberRules";

export const tripOptionsSchema = z.object({
  /** The toggle's own value. A commute is a round trip regardless; see `countLegs`. */
  roundTrip: z.boolean(),
  includeTolls: z.boolean(),
  commute: z.boolean(),
  daysPerMonth: createNumberSchema(NUMBER_RULES.daysPerMonth),
});
export type TripOptions = z.infer<typeof tripOptionsSchema>;

/** One-way figures that the user typed to replace the route's. */
export const routeOverridesSchema = z.object({
  distanceKm: createNumberSchema(NUMBER_RULES.distanceKm).optional(),
  tollKurus: createKurusSchema(NUMBER_RULES.tollTL).optional(),
});
export type RouteOverrides = z.infer<typeof routeOverridesSchema>;

/** The trip form on Home, kept across restarts. */
export const tripDraftSchema = tripOptionsSchema.extend({
  fromId: z.string().nullable(),
  toId: z.string().nullable(),
  /** Null follows `Settings.defaultDays`. */
  daysPerMonth: tripOptionsSchema.shape.daysPerMonth.nullable(),
  /** Most recent first. */
  recentPlaceIds: z.array(z.string()),
});
export type TripDraft = z.infer<typeof tripDraftSchema>;

export function countLegs(options: Pick<TripOptions, "roundTrip" | "commute">): 1 | 2 {
  return options.roundTrip || options.commute ? 2 : 1;
}
