import {
  BUNDLED_PRICES,
  createDefaultSettings,
  settingsSchema,
  type DefaultPrices,
  type FuelPrice,
  type FuelType,
} from "@yolluk/domain";
import { getLocales } from "expo-localization";

import { createFieldStore } from "./storage/fieldStore";
import { SETTINGS_KEY } from "./storage/keys";

export const {
  useFields: useSettings,
  loadFields: loadSettings,
  updateFields: updateSettings,
} = createFieldStore(
  SETTINGS_KEY,
  settingsSchema.partial().strict(),
  createDefaultSettings(getLocales()[0].languageCode),
);

export function useDefaultPrices(): DefaultPrices {
  return { ...BUNDLED_PRICES, ...useSettings((settings) => settings.defaultPrices) };
}

export function setDefaultPrice(fuelType: FuelType, price: FuelPrice): void {
  updateSettings({ defaultPrices: { ...useSettings.getState().defaultPrices, [fuelType]: price } });
}
