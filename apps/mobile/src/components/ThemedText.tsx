import { TEXT_VARIANTS, type ColorRole, type TextVariant } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { usePalette } from "@/theme/themeContext";

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "center" | "right";
  /** For a span inside larger text. Its own line height would clip that text on a phone. */
  isInline?: boolean;
}

export function ThemedText({
  variant = "regular",
  color = "text",
  align,
  isInline,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const palette = usePalette();
  const { maxScale, lineHeight, ...font } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        font,
        !isInline && { lineHeight },
        { color: palette[color], textAlign: align },
        style,
      ]}
    />
  );
}
