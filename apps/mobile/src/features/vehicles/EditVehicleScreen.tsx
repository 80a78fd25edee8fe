import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { findVehicle } from "@/data/vehicles";
import { NotFoundScreen } from "@/features/shell/NotFoundScreen";
import { useStringParam } from "@/navigation/useStringParam";

import { VehicleForm } from "./form/VehicleForm";

export function EditVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useStringParam("id") ?? "";
  // Not a subscription: the form stays mounted while it closes after a delete.
  const vehicle = useMemo(() => findVehicle(id), [id]);
  if (!vehicle)
    return (
      <NotFoundScreen title={t("vehicles.missingTitle")} message={t("vehicles.missingMessage")} />
    );
  return <VehicleForm key={id} vehicle={vehicle} />;
}
