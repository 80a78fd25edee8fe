import type { VehicleSnapshot } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, ListSheet, RadioRow } from "@/components";

import { describeVehicle } from "./vehicleText";

interface VehicleSheetProps {
  title: string;
  vehicles: readonly VehicleSnapshot[];
  selectedId: string;
  onSelect: (vehicle: VehicleSnapshot) => void;
  /** Adds an "Add a vehicle" row. */
  onAdd?: () => void;
  onClose: () => void;
}

export function VehicleSheet({
  title,
  vehicles,
  selectedId,
  onSelect,
  onAdd,
  onClose,
}: VehicleSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSheet
      testID="switcher-sheet"
      title={title}
      items={vehicles}
      onClose={onClose}
      renderItem={(vehicle, closeSheet) => (
        <RadioRow
          testID={`switcher-row-${vehicle.id}`}
          title={vehicle.name}
          subtitle={describeVehicle(t, vehicle)}
          isSelected={vehicle.id === selectedId}
          onPress={() => {
            onSelect(vehicle);
            closeSheet();
          }}
        />
      )}
    >
      {onAdd && (
        <ListRow
          testID="switcher-add"
          title={t("vehicles.add")}
          leading={<Icon name="add-circle-outline" />}
          trailing={null}
          onPress={() => {
            onClose();
            onAdd();
          }}
        />
      )}
    </ListSheet>
  );
}
