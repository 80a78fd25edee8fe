import type { ReactNode } from "react";

import { VehicleForm } from "./form/VehicleForm";

export function NewVehicleScreen(): ReactNode {
  return <VehicleForm />;
}
