import { formatFuelPrice, type Vehicle } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, Icon, IconBadge, ListRow, ThemedText, Touchable } from "@/components";
import { activateVehicle, updateVehicle, useVehicles } from "@/data/vehicles";
import { FuelPriceDialog } from "@/features/vehicles/FuelPriceDialog";
import { useAddVehicle } from "@/features/vehicles/useAddVehicle";
import { describeVehicle } from "@/features/vehicles/vehicleText";
import { VehicleSheet } from "@/features/vehicles/VehicleSheet";
import { formatDate } from "@/i18n/dates";
import { defineStyles } from "@/theme/defineStyles";

function FuelPriceRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const price = formatFuelPrice(vehicle.fuelPriceKurus);
  const date = t("home.priceDate", { date: formatDate(vehicle.fuelPriceDate, i18n.language) });
  return (
    <>
      <Divider />
      <Touchable
        testID="home-price"
        label={`${t("home.editPrice")}, ${price}, ${date}`}
        onPress={() => setIsEditing(true)}
        style={styles.priceRow}
      >
        <View style={styles.priceText}>
          <ThemedText variant="emphasis">{price}</ThemedText>
          <ThemedText variant="footnote" color="textSecondary" style={styles.priceDate}>
            {date}
          </ThemedText>
        </View>
        <Icon name="pencil" size={18} />
      </Touchable>
      {isEditing && (
        <FuelPriceDialog
          message={vehicle.name}
          fuelType={vehicle.fuelType}
          priceKurus={vehicle.fuelPriceKurus}
          onSave={(fuelPrice) => updateVehicle(vehicle.id, fuelPrice)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function ActiveVehicleCard({ vehicle }: { vehicle: Vehicle | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { vehicles } = useVehicles();
  const openVehicleForm = useAddVehicle();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Card>
      <View style={styles.vehicleRow}>
        <ListRow
          testID="home-vehicle"
          title={vehicle?.name ?? t("vehicles.add")}
          titleVariant="emphasis"
          subtitle={vehicle && describeVehicle(t, vehicle)}
          leading={<IconBadge name="car-sport" />}
          trailing={
            vehicle ? (
              <Icon name="chevron-down" size={18} color="textSecondary" />
            ) : (
              <Icon name="add" />
            )
          }
          onPress={vehicle ? () => setIsSwitching(true) : openVehicleForm}
        />
      </View>
      {vehicle && <FuelPriceRow vehicle={vehicle} />}
      {vehicle && isSwitching && (
        <VehicleSheet
          title={t("vehicles.choose")}
          vehicles={vehicles}
          selectedId={vehicle.id}
          onSelect={({ id }) => activateVehicle(id)}
          onAdd={openVehicleForm}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  vehicleRow: { paddingVertical: SPACING.xs },
  priceRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  priceText: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  priceDate: { flexShrink: 1 },
}));
