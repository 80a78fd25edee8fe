import { formatFuelPrice, FUEL_TYPES, type FuelType } from "@yolluk/domain";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, ListRow, Section, SectionNote } from "@/components";
import { setDefaultPrice, useDefaultPrices } from "@/data/settings";
import { FuelPriceDialog } from "@/features/vehicles/FuelPriceDialog";
import { formatDate } from "@/i18n/dates";

export function DefaultPricesSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const prices = useDefaultPrices();
  const [editedFuel, setEditedFuel] = useState<FuelType | null>(null);
  return (
    <Section title={t("settings.defaultPrices")}>
      <Card>
        {FUEL_TYPES.map((fuelType, index) => (
          <Fragment key={fuelType}>
            {index > 0 && <Divider />}
            <ListRow
              testID={`settings-price-${fuelType}`}
              title={t(`fuel.${fuelType}`)}
              subtitle={formatDate(prices[fuelType].fuelPriceDate, i18n.language)}
              value={formatFuelPrice(prices[fuelType].fuelPriceKurus)}
              onPress={() => setEditedFuel(fuelType)}
            />
          </Fragment>
        ))}
        {editedFuel && (
          <FuelPriceDialog
            message={t("settings.defaultPricesHint")}
            fuelType={editedFuel}
            priceKurus={prices[editedFuel].fuelPriceKurus}
            onSave={(price) => setDefaultPrice(editedFuel, price)}
            onClose={() => setEditedFuel(null)}
          />
        )}
      </Card>
      <SectionNote text={t("settings.defaultPricesHint")} />
    </Section>
  );
}
