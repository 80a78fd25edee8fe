import { normalizeSearchText } from "@yolluk/roads/places";
import pTimeout from "p-timeout";
import { useCallback } from "react";

import { useRequest, type Request } from "@/data/useRequest";
import { useServices } from "@/services/registry";

const CATALOG_TIMEOUT_MS = 8_000;

/** @param response Undefined when the app has no catalogue. */
async function awaitCatalog(response: Promise<string[]> | undefined): Promise<string[]> {
  if (!response) throw new Error("services.vehicleCatalog is not set");
  return pTimeout(response, { milliseconds: CATALOG_TIMEOUT_MS });
}

/** Looks up the makes, and the models once `typedMake` names one of them. */
export function useCatalog(typedMake: string): Record<"make" | "model", Request<string[]>> {
  const catalog = useServices((services) => services.vehicleCatalog);
  const loadMakes = useCallback(() => awaitCatalog(catalog?.listMakes()), [catalog]);
  const makes = useRequest(loadMakes);
  const make = makes.value?.find(
    (name) => normalizeSearchText(name) === normalizeSearchText(typedMake),
  );
  return { make: makes, model: useModels(make) };
}

function useModels(make: string | undefined): Request<string[]> {
  const catalog = useServices((services) => services.vehicleCatalog);
  const loadModels = useCallback(
    async () => (make === undefined ? [] : awaitCatalog(catalog?.listModels(make))),
    [catalog, make],
  );
  return useRequest(loadModels);
}
