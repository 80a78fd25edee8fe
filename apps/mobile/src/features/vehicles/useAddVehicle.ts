import { router } from "expo-router";

import { canAddVehicle } from "@/data/vehicles";
import { useScreenAction } from "@/navigation/useScreenAction";

/** Returns a handler that opens the vehicle form, or the Paywall at the free limit. */
export function useAddVehicle(): () => void {
  const runAction = useScreenAction();
  return () =>
    runAction(async () => router.push((await canAddVehicle()) ? "/vehicles/new" : "/paywall"));
}
