import type { ColorRole } from "@yolluk/tokens";
import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  testID: string;
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  color = "text",
  size = 22,
  isDisabled,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} disabled={isDisabled} style={{ alignItems: "center" }}>
      <Icon name={icon} size={size} color={isDisabled ? "outline" : color} />
    </Touchable>
  );
}
