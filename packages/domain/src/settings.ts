import { z } from "zod/v3";

import { createNumberSchema, NUMBER_RULES } from "./numberRules";
import { FUEL_TYPES, fuelPriceSchema, type FuelPrice, type FuelType } from "./vehicle";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

const trackingConsentSchema = z.enum(["granted", "refused"]);
export type TrackingConsent = z.infer<typeof trackingConsentSchema>;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGES),
  defaultDays: createNumberSchema(NUMBER_RULES.daysPerMonth),
  /** Only the prices that the user changed; the others follow `BUNDLED_PRICES`. */
  defaultPrices: z.record(z.enum(FUEL_TYPES), fuelPriceSchema),
  activeVehicleId: z.string().nullable(),
  /** Null until the user has been asked. */
  trackingConsent: trackingConsentSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type DefaultPrices = Record<FuelType, FuelPrice>;

/** İstanbul pump prices: petrol and diesel from Opet, LPG from Petrol Ofisi. */
export const BUNDLED_PRICES: DefaultPrices = {
  petrol: { fuelPriceKurus: 74_37, fuelPriceDate: "2026-11-08" },
  diesel: { fuelPriceKurus: 94_97, fuelPriceDate: "2026-11-08" },
  lpg: { fuelPriceKurus: 50_70, fuelPriceDate: "2026-11-08" },
};

export function createDefaultSettings(deviceLanguageCode: string | null): Settings {
  return {
    theme: "system",
    language: deviceLanguageCode === "tr" ? "tr" : "en",
    defaultDays: 22,
    defaultPrices: {},
    activeVehicleId: null,
    trackingConsent: null,
  };
}
