import { applyFuelOverride, formatFuelPrice, FUEL_TYPES, NUMBER_RULES } from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, Icon, ListRow, ListSheet, RadioRow, TextField } from "@/components";
import { useDefaultPrices } from "@/data/settings";
import { VehicleSheet } from "@/features/vehicles/VehicleSheet";
import { describeNumberError } from "@/i18n/numberErrors";
import { defineStyles } from "@/theme/defineStyles";

import {
  changeSideFuel,
  createSideInput,
  type ResolvedSide,
  type SideInput,
  type SideName,
} from "./comparisonModel";
import { SideBadge } from "./SideBadge";

const FUEL_ITEMS = FUEL_TYPES.map((id) => ({ id }));

interface SideCardProps {
  side: SideName;
  input: SideInput;
  resolved: ResolvedSide;
  profiles: readonly SideInput["profile"][];
  onChange: (input: SideInput) => void;
}

function FuelSheet({
  input,
  onChange,
  onClose,
}: Pick<SideCardProps, "input" | "onChange"> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const defaultPrices = useDefaultPrices();
  return (
    <ListSheet
      testID="fuel-sheet"
      title={t("vehicleForm.fuelType")}
      items={FUEL_ITEMS}
      onClose={onClose}
      renderItem={({ id: fuelType }, closeSheet) => (
        <RadioRow
          testID={`fuel-row-${fuelType}`}
          title={t(`fuel.${fuelType}`)}
          value={formatFuelPrice(
            applyFuelOverride(input.profile, fuelType, defaultPrices).fuelPriceKurus,
          )}
          isSelected={fuelType === input.fuelType}
          onPress={() => {
            onChange(changeSideFuel(input, fuelType));
            closeSheet();
          }}
        />
      )}
    />
  );
}

export function SideCard({ side, input, resolved, profiles, onChange }: SideCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"vehicle" | "fuel" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { vehicle, consumptionError } = resolved;
  const chevron = <Icon name="chevron-down" size={16} color="textSecondary" />;

  return (
    <Card testID={`compare-column-${side}`} style={styles.card}>
      <View style={styles.badge}>
        <SideBadge side={side} />
      </View>
      <ListRow
        testID={`compare-vehicle-${side}`}
        title={vehicle.name}
        titleVariant="emphasis"
        trailing={chevron}
        onPress={() => setOpenSheet("vehicle")}
      />
      <Divider />
      <ListRow
        testID={`compare-fuel-type-${side}`}
        title={t(`fuel.${vehicle.fuelType}`)}
        subtitle={formatFuelPrice(vehicle.fuelPriceKurus)}
        trailing={chevron}
        onPress={() => setOpenSheet("fuel")}
      />
      <TextField
        testID={`compare-consumption-${side}`}
        label={`${t("vehicleForm.consumption")} (L/100\u00a0km)`}
        aria-label={`${side.toUpperCase()}: ${t("vehicleForm.consumption")}, L/100 km`}
        inputMode="decimal"
        selectTextOnFocus
        value={input.consumptionText}
        error={
          consumptionError && describeNumberError(t, consumptionError, NUMBER_RULES.consumptionL100)
        }
        onChangeText={(consumptionText) => onChange({ ...input, consumptionText })}
      />
      {openSheet === "vehicle" && (
        <VehicleSheet
          title={t("compare.sideVehicle", { side: side.toUpperCase() })}
          vehicles={profiles}
          selectedId={vehicle.id}
          onSelect={(profile) => onChange(createSideInput(profile))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "fuel" && <FuelSheet input={input} onChange={onChange} onClose={closeSheet} />}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  card: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  badge: { alignItems: "flex-start" },
}));
