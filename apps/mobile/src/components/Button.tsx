import { RADII, SPACING, type ColorRole } from "@yolluk/tokens";
import type { ReactNode } from "react";

import { defineStyles } from "@/theme/defineStyles";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const CONTENT_COLORS = {
  filled: "onPrimary",
  outlined: "primary",
  plain: "primary",
  danger: "danger",
  disabled: "textSecondary",
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  testID: string;
  label: string;
  onPress: () => void;
  variant?: "filled" | "outlined" | "plain" | "danger";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = "filled",
  icon,
  isDisabled = false,
  isBusy = false,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const appearance = isDisabled ? "disabled" : variant;
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      {...props}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance]]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <ThemedText variant="button" color={color} align="center" style={styles.label}>
        {props.label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.primary },
  outlined: { borderWidth: 1, borderColor: palette.primary },
  plain: { minHeight: 44 },
  danger: { backgroundColor: palette.dangerTint },
  disabled: { backgroundColor: palette.inset },
}));
