import { formatFuelPrice, type Vehicle } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, IconButton, ThemedText, Touchable } from "@/components";
import { activateVehicle } from "@/data/vehicles";
import { joinDetails } from "@/i18n/joinDetails";
import { defineStyles } from "@/theme/defineStyles";

import { describeVehicle } from "./vehicleText";

interface VehicleRowProps {
  vehicle: Vehicle;
  isActive: boolean;
  onOpenActions: (vehicle: Vehicle) => void;
}

export const VehicleRow = memo(function VehicleRow({
  vehicle,
  isActive,
  onOpenActions,
}: VehicleRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const description = describeVehicle(t, vehicle);
  const model = [vehicle.make, vehicle.model, vehicle.year].filter(Boolean).join(" ");
  const details = joinDetails(formatFuelPrice(vehicle.fuelPriceKurus), model);
  const openActions = (): void => onOpenActions(vehicle);

  return (
    <Card content="options" style={[styles.card, isActive && styles.active]}>
      <Touchable
        testID={`vehicles-row-${vehicle.id}`}
        role="radio"
        label={`${vehicle.name}, ${description}, ${details}`}
        isChecked={isActive}
        onPress={() => activateVehicle(vehicle.id)}
        onLongPress={openActions}
        accessibilityActions={[{ name: "openActions", label: t("vehicles.actions") }]}
        onAccessibilityAction={openActions}
        style={styles.main}
      >
        {isActive ? (
          <Icon name="checkmark-circle" size={24} />
        ) : (
          <Icon name="ellipse-outline" size={24} color="textSecondary" />
        )}
        <View style={styles.text}>
          <ThemedText variant="emphasis">
            {vehicle.name}
            {isActive && (
              <ThemedText
                isInline
                variant="footnote"
                color="primary"
              >{`  ${t("vehicles.active")}`}</ThemedText>
            )}
          </ThemedText>
          <ThemedText
            variant="footnote"
            color="textSecondary"
          >{`${description}\n${details}`}</ThemedText>
        </View>
      </Touchable>
      <IconButton
        testID={`vehicles-actions-${vehicle.id}`}
        label={`${vehicle.name}: ${t("vehicles.actions")}`}
        icon="ellipsis-horizontal"
        color="textSecondary"
        onPress={openActions}
      />
    </Card>
  );
});

const useStyles = defineStyles((palette) => ({
  card: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderColor: palette.card },
  active: { borderColor: palette.primary },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
}));
