import type { Vehicle } from "@yolluk/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components";

import { describeVehicle } from "./vehicleText";

interface VehicleActionsDialogProps {
  vehicle: Vehicle;
  /** Without it, the dialog opens at the delete confirmation. */
  onEdit?: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Both steps share one modal, because iOS cannot present a modal while another is closing. */
export function VehicleActionsDialog({
  vehicle,
  onEdit,
  onDelete,
  onClose,
}: VehicleActionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteButton = { variant: "danger", label: t("common.delete") } as const;

  if (onEdit && !isConfirming) {
    return (
      <Dialog
        testID="actions-dialog"
        title={vehicle.name}
        message={describeVehicle(t, vehicle)}
        actions={[
          {
            testID: "actions-dialog-edit",
            variant: "outlined",
            label: t("common.edit"),
            onPress: onEdit,
          },
          {
            ...deleteButton,
            testID: "actions-dialog-delete",
            onPress: () => setIsConfirming(true),
          },
        ]}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      testID="delete-dialog"
      title={t("vehicles.deleteTitle")}
      message={`${vehicle.name}\n${t("vehicles.deleteMessage")}`}
      actions={[{ ...deleteButton, testID: "delete-dialog-confirm", onPress: onDelete }]}
      onClose={onClose}
    />
  );
}
