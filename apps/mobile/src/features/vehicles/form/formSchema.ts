import {
  formatAmount,
  formatDecimal,
  FUEL_TYPES,
  getModelYearRule,
  isWithinTextLimit,
  MAX_TEXT_LENGTH,
  NUMBER_RULES,
  parseNumber,
  toHundredths,
  tollClassSchema,
  type DefaultPrices,
  type FuelType,
  type NumberRule,
  type TollClass,
  type Vehicle,
  type VehicleFields,
} from "@yolluk/domain";
import type { TFunction } from "i18next";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod/v3";

import { describeNumberError } from "@/i18n/numberErrors";

export type TextFieldName = "name" | "make" | "model" | "year" | "consumption" | "price";

export interface VehicleFormValues extends Record<TextFieldName, string> {
  fuelType: FuelType;
  fuelPriceDate: string;
  tollClass: TollClass;
}

export type VehicleFormApi = UseFormReturn<VehicleFormValues, unknown, VehicleFields>;

type TextSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

function createTypedNumberSchema(t: TFunction, rule: NumberRule): TextSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseNumber(text, rule);
    if (result.ok) return result.value;
    context.addIssue({ code: "custom", message: describeNumberError(t, result.error, rule) });
    return z.NEVER;
  });
}

/** A blank becomes null; any other text must pass `schema`. */
function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function createFormSchema(
  t: TFunction,
): z.ZodType<VehicleFields, z.ZodTypeDef, VehicleFormValues> {
  const textSchema = z
    .string()
    .trim()
    .refine(isWithinTextLimit, t("vehicleForm.tooLong", { max: MAX_TEXT_LENGTH }));
  return z
    .object({
      name: textSchema.refine((name) => name !== "", t("vehicleForm.nameRequired")),
      fuelType: z.enum(FUEL_TYPES),
      consumption: createTypedNumberSchema(t, NUMBER_RULES.consumptionL100),
      price: createTypedNumberSchema(t, NUMBER_RULES.fuelPriceTL),
      fuelPriceDate: z.string(),
      tollClass: tollClassSchema,
      make: allowBlank(textSchema),
      model: allowBlank(textSchema),
      year: allowBlank(createTypedNumberSchema(t, getModelYearRule(new Date()))),
    })
    .transform(({ consumption, price, ...fields }) => ({
      ...fields,
      consumptionL100: consumption,
      fuelPriceKurus: toHundredths(price),
    }));
}

export function createFormValues(
  vehicle: Vehicle | undefined,
  defaultPrices: DefaultPrices,
): VehicleFormValues {
  const { fuelPriceKurus, fuelPriceDate } = vehicle ?? defaultPrices.petrol;
  return {
    name: vehicle?.name ?? "",
    fuelType: vehicle?.fuelType ?? "petrol",
    consumption: vehicle ? formatDecimal(vehicle.consumptionL100) : "",
    price: formatAmount(fuelPriceKurus),
    fuelPriceDate,
    tollClass: vehicle?.tollClass ?? 1,
    make: vehicle?.make ?? "",
    model: vehicle?.model ?? "",
    year: vehicle?.year?.toString() ?? "",
  };
}
