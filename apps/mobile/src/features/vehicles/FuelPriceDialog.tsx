import {
  formatAmount,
  NUMBER_RULES,
  toHundredths,
  type FuelPrice,
  type FuelType,
} from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NumberDialog } from "@/components";
import { getToday } from "@/i18n/dates";

interface FuelPriceDialogProps {
  message: string;
  fuelType: FuelType;
  priceKurus: number;
  /** The price is dated today, also when the user only confirms it. */
  onSave: (price: FuelPrice) => void;
  onClose: () => void;
}

export function FuelPriceDialog({
  fuelType,
  priceKurus,
  onSave,
  ...dialog
}: FuelPriceDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberDialog
      {...dialog}
      testID="price-dialog"
      title={t("home.editPrice")}
      fields={[
        {
          name: "price",
          label: t(`fuel.${fuelType}`),
          unit: "TL/L",
          rule: NUMBER_RULES.fuelPriceTL,
          initialText: formatAmount(priceKurus),
        },
      ]}
      onSave={({ price }) => {
        if (price !== undefined)
          onSave({ fuelPriceKurus: toHundredths(price), fuelPriceDate: getToday() });
      }}
    />
  );
}
