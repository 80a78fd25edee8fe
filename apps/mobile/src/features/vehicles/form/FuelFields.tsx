import { formatAmount, FUEL_TYPES, type FuelType, type Vehicle } from "@yolluk/domain";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field, SegmentedPicker } from "@/components";
import { useDefaultPrices } from "@/data/settings";
import { formatDate, getToday } from "@/i18n/dates";

import type { VehicleFormApi } from "./formSchema";
import { FormTextField } from "./FormTextField";

export function FuelFields({
  form,
  vehicle,
}: {
  form: VehicleFormApi;
  vehicle?: Vehicle;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const defaultPrices = useDefaultPrices();
  const [fuelType, priceDate] = useWatch({
    control: form.control,
    name: ["fuelType", "fuelPriceDate"],
  });
  const [isPriceTyped, setIsPriceTyped] = useState(false);

  function changeFuelType(nextFuelType: FuelType): void {
    form.setValue("fuelType", nextFuelType, { shouldDirty: true });
    if (isPriceTyped) return;
    const price = vehicle?.fuelType === nextFuelType ? vehicle : defaultPrices[nextFuelType];
    form.setValue("price", formatAmount(price.fuelPriceKurus), {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue("fuelPriceDate", price.fuelPriceDate, { shouldDirty: true });
  }

  function handlePriceInput(text: string): void {
    setIsPriceTyped(text.trim() !== "");
    form.setValue("fuelPriceDate", getToday());
  }

  return (
    <>
      <Field testID="vehicle-fuel" label={t("vehicleForm.fuelType")}>
        <SegmentedPicker
          label={t("vehicleForm.fuelType")}
          options={FUEL_TYPES.map((value) => ({
            value,
            label: t(`fuel.${value}`),
            testID: `vehicle-fuel-${value}`,
          }))}
          value={fuelType}
          onChange={changeFuelType}
        />
      </Field>
      <FormTextField
        form={form}
        name="consumption"
        label={t("vehicleForm.consumption")}
        placeholder={t("vehicleForm.consumptionPlaceholder")}
        unit="L/100 km"
        inputMode="decimal"
      />
      <FormTextField
        form={form}
        name="price"
        label={t("vehicleForm.price")}
        hint={t("home.priceDate", { date: formatDate(priceDate, i18n.language) })}
        unit="TL/L"
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={handlePriceInput}
      />
    </>
  );
}
