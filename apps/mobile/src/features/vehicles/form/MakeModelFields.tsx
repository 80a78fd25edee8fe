import { normalizeSearchText } from "@yolluk/roads/places";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { VehicleFormApi } from "./formSchema";
import { FormTextField } from "./FormTextField";
import { Suggestions } from "./Suggestions";
import { useCatalog } from "./useCatalog";

const FIELD_NAMES = ["make", "model"] as const;

export function MakeModelFields({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  const [make, model] = useWatch({ control: form.control, name: FIELD_NAMES });
  const texts = { make, model };
  const lookups = useCatalog(make);
  const hints = {
    loading: t("vehicleForm.catalogLoading"),
    failed: t("vehicleForm.catalogOffline"),
    loaded: undefined,
  };

  function setText(name: "make" | "model", text: string): void {
    form.setValue(name, text, { shouldDirty: true });
    const isNewMake = name === "make" && normalizeSearchText(text) !== normalizeSearchText(make);
    if (isNewMake) form.setValue("model", "", { shouldDirty: true, shouldValidate: true });
  }

  return FIELD_NAMES.map((name) => (
    <FormTextField
      key={name}
      form={form}
      name={name}
      label={t(`vehicleForm.${name}`)}
      hint={hints[lookups[name].status]}
      autoCapitalize="words"
      onChangeText={(text) => setText(name, text)}
    >
      <Suggestions
        testID={`vehicle-${name}-option`}
        names={lookups[name].value ?? []}
        typedText={texts[name]}
        onSelect={(text) => setText(name, text)}
      />
    </FormTextField>
  ));
}
