import Ionicons from "@expo/vector-icons/Ionicons";
import { MIN_TARGET_SIZE, RADII, type ColorRole } from "@yolluk/tokens";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { usePalette } from "@/theme/themeContext";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

/** An icon on a tinted disc whose diameter is `size`. */
export function IconBadge({ name, size = MIN_TARGET_SIZE }: Omit<IconProps, "color">): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.primaryTint,
  },
}));
