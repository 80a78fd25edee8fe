import { FREE_LIMITS, type Vehicle } from "@yolluk/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import {
  Button,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenFooter,
  ScreenHeader,
  StatusMessage,
  ThemedText,
} from "@/components";
import { useEntitlement } from "@/data/entitlement";
import { deleteVehicle, useActiveVehicle, useVehicles } from "@/data/vehicles";
import { useScreenAction } from "@/navigation/useScreenAction";

import { useAddVehicle } from "./useAddVehicle";
import { VehicleActionsDialog } from "./VehicleActionsDialog";
import { VehicleRow } from "./VehicleRow";

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const openVehicleForm = useAddVehicle();
  const { vehicles } = useVehicles();
  const { isPro } = useEntitlement();
  const activeId = useActiveVehicle()?.id;
  const [dialogVehicle, setDialogVehicle] = useState<Vehicle | null>(null);
  const closeDialog = (): void => setDialogVehicle(null);

  const addButton = (
    <Button testID="vehicles-add" icon="add" label={t("vehicles.add")} onPress={openVehicleForm} />
  );

  return (
    <Screen testID="vehicles-screen">
      <ScreenHeader testID="vehicles" title={t("vehicles.title")} />
      {vehicles.length === 0 ? (
        <StatusMessage
          testID="vehicles-empty"
          icon="car-outline"
          title={t("vehicles.emptyTitle")}
          message={t("vehicles.emptyMessage")}
        >
          {addButton}
        </StatusMessage>
      ) : (
        <>
          <FlatList
            testID="vehicles-list"
            data={vehicles}
            renderItem={({ item }) => (
              <VehicleRow
                vehicle={item}
                isActive={item.id === activeId}
                onOpenActions={setDialogVehicle}
              />
            )}
            windowSize={5}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          />
          <ScreenFooter>
            {!isPro && (
              <ThemedText variant="footnote" color="textSecondary" align="center">
                {t("vehicles.freeLimit", { limit: FREE_LIMITS.vehicleCount })}
              </ThemedText>
            )}
            {addButton}
          </ScreenFooter>
        </>
      )}
      {dialogVehicle && (
        <VehicleActionsDialog
          vehicle={dialogVehicle}
          onEdit={() => {
            closeDialog();
            runAction(() =>
              router.push({ pathname: "/vehicles/[id]", params: { id: dialogVehicle.id } }),
            );
          }}
          onDelete={() => {
            closeDialog();
            deleteVehicle(dialogVehicle.id);
          }}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
