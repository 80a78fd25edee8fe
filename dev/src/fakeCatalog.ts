import type { VehicleCatalog } from "@/services/vehicleCatalog";

import models from "./models.json";
import type { Switches } from "./switches";
import { waitMs } from "./waitMs";

const MODELS_BY_MAKE: Record<string, string[]> = models;

/** The slow latency exceeds the app's timeout. */
const LATENCY_MS = { normal: 150, slow: 12_000, unreachable: 150 };

export function createFakeCatalog(mode: Switches["catalog"]): VehicleCatalog {
  async function respondWith(names: string[]): Promise<string[]> {
    await waitMs(LATENCY_MS[mode]);
    if (mode === "unreachable") throw new Error('Catalog switch is "unreachable"');
    return names;
  }
  return {
    listMakes: () => respondWith(Object.keys(MODELS_BY_MAKE)),
    listModels: (make) => respondWith(MODELS_BY_MAKE[make] ?? []),
  };
}
