import type { ReactNode } from "react";

import { updateTripDraft, useTripDraft } from "@/data/tripDraft";
import { PlacePicker, type PlaceIds } from "@/features/places/PlacePicker";
import { goBack } from "@/navigation/goBack";

function savePlaces({ from, to }: PlaceIds): void {
  updateTripDraft({ fromId: from, toId: to });
  goBack();
}

export function TripPlaceScreen(): ReactNode {
  const { fromId, toId } = useTripDraft();
  return <PlacePicker placeIds={{ from: fromId, to: toId }} onChange={savePlaces} />;
}
