import { RADII } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

import { IconButton } from "./IconButton";

interface StepperProps {
  testID: string;
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
  /** Displays or edits the value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  testID,
  label,
  value,
  range,
  onChange,
  children,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        testID={`${testID}-decrease`}
        label={`${label}: ${t("common.decrease")}`}
        icon="remove"
        isRepeatable
        color="primary"
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        testID={`${testID}-increase`}
        label={`${label}: ${t("common.increase")}`}
        icon="add"
        isRepeatable
        color="primary"
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    backgroundColor: palette.inset,
  },
}));
