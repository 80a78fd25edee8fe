import { z } from "zod/v3";

import { createKurusSchema, createNumberSchema, MIN_MODEL_YEAR, NUMBER_RULES } from "./numberRules";
import { TOLL_CLASSES, type TollClass } from "./route";

export const FUEL_TYPES = ["petrol", "diesel", "lpg"] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** Limit of a name, make or model, in Unicode code points. */
export const MAX_TEXT_LENGTH = 40;

export function isWithinTextLimit(text: string): boolean {
  return Array.from(text).length <= MAX_TEXT_LENGTH;
}

const textSchema = z.string().min(1).refine(isWithinTextLimit);

export const tollClassSchema = z.custom<TollClass>((value) => TOLL_CLASSES.includes(value));

export const fuelPriceSchema = z.object({
  fuelPriceKurus: createKurusSchema(NUMBER_RULES.fuelPriceTL),
  /** Local date on which the price was observed, `YYYY-MM-DD`. */
  fuelPriceDate: z.string().date(),
});
export type FuelPrice = z.infer<typeof fuelPriceSchema>;

/** The vehicle fields that a calculation depends on. */
export const vehicleSnapshotSchema = z.object({
  id: z.string().min(1),
  name: textSchema,
  fuelType: z.enum(FUEL_TYPES),
  consumptionL100: createNumberSchema(NUMBER_RULES.consumptionL100),
  fuelPriceKurus: fuelPriceSchema.shape.fuelPriceKurus,
  tollClass: tollClassSchema,
});
export type VehicleSnapshot = z.infer<typeof vehicleSnapshotSchema>;

export const vehicleSchema = vehicleSnapshotSchema.merge(fuelPriceSchema).extend({
  make: textSchema.nullable(),
  model: textSchema.nullable(),
  // No upper bound: a stored vehicle must stay readable if the device clock moves back.
  year: z.number().int().min(MIN_MODEL_YEAR).nullable(),
  createdAt: z.string().datetime(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleFields = Omit<Vehicle, "id" | "createdAt">;

export function createVehicleSnapshot(vehicle: VehicleSnapshot): VehicleSnapshot {
  const { id, name, fuelType, consumptionL100, fuelPriceKurus, tollClass } = vehicle;
  return { id, name, fuelType, consumptionL100, fuelPriceKurus, tollClass };
}
