import type { Calculation } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, ScreenHeader, StatusMessage } from "@/components";
import { useActiveVehicle, useVehicles } from "@/data/vehicles";
import { CalculationLoader } from "@/features/result/CalculationLoader";
import { useAddVehicle } from "@/features/vehicles/useAddVehicle";
import { useStringParam } from "@/navigation/useStringParam";

import { CompareForm } from "./CompareForm";

function CompareContent({ source }: { source?: Calculation }): ReactNode {
  const { t } = useTranslation();
  const openVehicleForm = useAddVehicle();
  const { vehicles } = useVehicles();
  const activeVehicle = useActiveVehicle();

  // The snapshot stands in for a vehicle that has since been deleted.
  const isSourceDeleted = source && !vehicles.some(({ id }) => id === source.vehicle.id);
  const profiles = isSourceDeleted ? [source.vehicle, ...vehicles] : vehicles;
  const initialProfile = profiles.find(({ id }) => id === source?.vehicle.id) ?? activeVehicle;

  if (initialProfile)
    return <CompareForm source={source} initialProfile={initialProfile} profiles={profiles} />;
  return (
    <Screen testID="compare-screen">
      <ScreenHeader testID="compare" title={t("compare.title")} />
      <StatusMessage
        testID="compare-empty"
        icon="bar-chart-outline"
        title={t("vehicles.emptyTitle")}
        message={t("compare.needsVehicle")}
      >
        <Button
          testID="compare-add-vehicle"
          icon="add"
          label={t("vehicles.add")}
          onPress={openVehicleForm}
        />
      </StatusMessage>
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  const sourceId = useStringParam("id");
  if (!sourceId) return <CompareContent />;
  return (
    <CalculationLoader id={sourceId}>
      {(source) => <CompareContent key={source.id} source={source} />}
    </CalculationLoader>
  );
}
