import { RADII, SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

interface CardProps extends ViewProps {
  /** Selects the padding: for list rows, for radio rows, or for stacked blocks. */
  content?: "rows" | "options" | "blocks";
}

export function Card({ content = "rows", style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[content], style]} />;
}

/** The dark green card that carries a screen's main figure or message. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().hero}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles((palette) => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: palette.card,
    boxShadow: `0 1px 6px ${palette.shadow}`,
  },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  options: { padding: SPACING.xs },
  blocks: { padding: SPACING.lg, gap: SPACING.lg },
  hero: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: palette.totalCard,
  },
  divider: { height: 1, backgroundColor: palette.line },
}));
