import { router } from "expo-router";
import type { ReactNode } from "react";

import { PlacePicker } from "@/features/places/PlacePicker";
import { useStringParam } from "@/navigation/useStringParam";

import { createCompareParams, useComparedPlaceIds } from "./compareParams";

export function ComparePlaceScreen(): ReactNode {
  const sourceId = useStringParam("id");
  return (
    <PlacePicker
      placeIds={useComparedPlaceIds()}
      onChange={(placeIds) =>
        router.dismissTo({ pathname: "/compare", params: createCompareParams(sourceId, placeIds) })
      }
    />
  );
}
