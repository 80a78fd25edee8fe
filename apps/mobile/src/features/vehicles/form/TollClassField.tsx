import { TOLL_CLASSES } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field, SegmentedPicker } from "@/components";

import type { VehicleFormApi } from "./formSchema";

export function TollClassField({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  const tollClass = useWatch({ control: form.control, name: "tollClass" });
  return (
    <Field
      testID="vehicle-class"
      label={t("vehicleForm.tollClass")}
      hint={`${t(`tollClass.${tollClass}`)}. ${t("vehicleForm.trailerHint")}`}
    >
      <SegmentedPicker
        label={t("vehicleForm.tollClass")}
        options={TOLL_CLASSES.map((value) => ({
          value,
          label: String(value),
          description: t(`tollClass.${value}`),
          testID: `vehicle-class-${value}`,
        }))}
        value={tollClass}
        onChange={(value) => form.setValue("tollClass", value, { shouldDirty: true })}
      />
    </Field>
  );
}
