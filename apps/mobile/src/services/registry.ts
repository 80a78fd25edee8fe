import type { RoutePlanner } from "@yolluk/domain";
import { create } from "zustand";

import type { AdSlot } from "./adSlot";
import type { Billing } from "./billing";
import type { VehicleCatalog } from "./vehicleCatalog";

/** What an entry point passes to the app. A missing service shows its unavailable state. */
export interface Services {
  billing?: Billing;
  vehicleCatalog?: VehicleCatalog;
  adSlot?: AdSlot;
  /** Defaults to the bundled road data. */
  routePlanner?: RoutePlanner;
}

/** A store rather than a context, because store actions outside React also read it. */
export const useServices = create<Services>(() => ({}));
