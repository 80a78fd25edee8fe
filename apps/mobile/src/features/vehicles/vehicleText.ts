import { formatConsumption, type VehicleSnapshot } from "@yolluk/domain";
import type { TFunction } from "i18next";

import { joinDetails } from "@/i18n/joinDetails";

export function describeVehicle(t: TFunction, vehicle: VehicleSnapshot): string {
  return joinDetails(
    t(`fuel.${vehicle.fuelType}`),
    formatConsumption(vehicle.consumptionL100),
    t("tollClass.name", { tollClass: vehicle.tollClass }),
  );
}
