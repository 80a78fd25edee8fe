import { MIN_TARGET_SIZE } from "@yolluk/tokens";
import type { ReactNode } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { playSelectionHaptic } from "@/theme/haptics";

import { blockSecondTap } from "./DoubleTapBlocker";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  testID: string;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "switch";
  /** State of a radio or switch. */
  isChecked?: boolean;
  /** For a button that is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a minimum target, a pressed state and an accessible name. */
export function Touchable({
  label,
  onPress,
  role = "button",
  isChecked,
  isRepeatable,
  style,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();

  function handlePress(event: GestureResponderEvent): void {
    if (role !== "button") playSelectionHaptic();
    else if (!isRepeatable) blockSecondTap(event);
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = defineStyles(() => ({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
}));
