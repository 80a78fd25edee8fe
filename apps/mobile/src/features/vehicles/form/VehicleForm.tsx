import { zodResolver } from "@hookform/resolvers/zod";
import type { Vehicle, VehicleFields } from "@yolluk/domain";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import {
  Button,
  Card,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  Section,
} from "@/components";
import { useDefaultPrices } from "@/data/settings";
import { addVehicle, deleteVehicle, updateVehicle } from "@/data/vehicles";
import { goBack } from "@/navigation/goBack";
import { useScreenAction } from "@/navigation/useScreenAction";

import { VehicleActionsDialog } from "../VehicleActionsDialog";
import { DiscardGuard } from "./DiscardGuard";
import { createFormSchema, createFormValues, type VehicleFormApi } from "./formSchema";
import { FormTextField } from "./FormTextField";
import { FuelFields } from "./FuelFields";
import { MakeModelFields } from "./MakeModelFields";
import { TollClassField } from "./TollClassField";

/** Edits `vehicle`, or adds a vehicle when it is undefined. */
export function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const defaultPrices = useDefaultPrices();
  const form: VehicleFormApi = useForm({
    defaultValues: createFormValues(vehicle, defaultPrices),
    resolver: zodResolver(createFormSchema(t)),
  });
  const [phase, setPhase] = useState<"editing" | "confirmingDelete" | "finished">("editing");

  // Leaves after the render that unmounts DiscardGuard.
  useEffect(() => {
    if (phase === "finished") goBack();
  }, [phase]);

  async function saveFields(fields: VehicleFields): Promise<void> {
    Keyboard.dismiss();
    if (vehicle) {
      updateVehicle(vehicle.id, fields);
    } else if ((await addVehicle(fields)) === "limitReached") {
      router.push("/paywall");
      return;
    }
    setPhase("finished");
  }

  const submitForm = form.handleSubmit((fields) => runAction(() => saveFields(fields)));

  return (
    <Screen testID="vehicle-screen">
      <ScreenHeader
        testID="vehicle"
        title={t(vehicle ? "vehicleForm.editTitle" : "vehicleForm.newTitle")}
      />
      <ScreenBody>
        <Card content="blocks">
          <FormTextField
            form={form}
            name="name"
            label={t("vehicleForm.name")}
            placeholder={t("vehicleForm.namePlaceholder")}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("consumption")}
          />
          <FuelFields form={form} vehicle={vehicle} />
          <TollClassField form={form} />
        </Card>
        <Section title={t("vehicleForm.details")}>
          <Card content="blocks">
            <MakeModelFields form={form} />
            <FormTextField
              form={form}
              name="year"
              label={t("vehicleForm.year")}
              inputMode="numeric"
            />
          </Card>
        </Section>
        {vehicle && (
          <Button
            testID="vehicle-delete"
            variant="danger"
            label={t("vehicleForm.delete")}
            onPress={() => setPhase("confirmingDelete")}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button testID="vehicle-save" label={t("common.save")} onPress={submitForm} />
      </ScreenFooter>
      {phase !== "finished" && <DiscardGuard form={form} />}
      {vehicle && phase === "confirmingDelete" && (
        <VehicleActionsDialog
          vehicle={vehicle}
          onDelete={() => {
            deleteVehicle(vehicle.id);
            setPhase("finished");
          }}
          onClose={() => setPhase("editing")}
        />
      )}
    </Screen>
  );
}
