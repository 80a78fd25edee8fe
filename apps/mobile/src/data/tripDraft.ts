import { tripDraftSchema, type TripDraft, type TripOptions } from "@yolluk/domain";

import { updateSettings, useSettings } from "./settings";
import { createFieldStore } from "./storage/fieldStore";
import { TRIP_KEY } from "./storage/keys";

const MAX_RECENT_PLACE_COUNT = 6;

export type TripEnd = "from" | "to";

export const {
  useFields: useTripDraft,
  loadFields: loadTripDraft,
  updateFields: updateTripDraft,
} = createFieldStore<TripDraft>(TRIP_KEY, tripDraftSchema.partial().strict(), {
  fromId: null,
  toId: null,
  roundTrip: false,
  includeTolls: true,
  commute: false,
  daysPerMonth: null,
  recentPlaceIds: [],
});

export function useDraftOptions(): TripOptions {
  const { roundTrip, includeTolls, commute, daysPerMonth } = useTripDraft();
  const defaultDays = useSettings((settings) => settings.defaultDays);
  return { roundTrip, includeTolls, commute, daysPerMonth: daysPerMonth ?? defaultDays };
}

export function getRecentPlaceIds(): string[] {
  return useTripDraft.getState().recentPlaceIds;
}

export function addRecentPlace(placeId: string): void {
  const otherIds = getRecentPlaceIds().filter((id) => id !== placeId);
  updateTripDraft({ recentPlaceIds: [placeId, ...otherIds].slice(0, MAX_RECENT_PLACE_COUNT) });
}

/** Also resets the day count on Home, so that the new default is visible there. */
export function setDefaultDays(defaultDays: number): void {
  updateSettings({ defaultDays });
  updateTripDraft({ daysPerMonth: null });
}
