import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { toUpperCase } from "@/i18n/upperCase";
import { defineStyles } from "@/theme/defineStyles";

import { ThemedText } from "./ThemedText";

export function SectionTitle({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const { i18n } = useTranslation();
  return (
    <ThemedText role="heading" variant="overline" color="textSecondary" style={styles.title}>
      {toUpperCase(title, i18n.language)}
    </ThemedText>
  );
}

export function SectionNote({ text, testID }: { text: string; testID?: string }): ReactNode {
  return (
    <ThemedText testID={testID} variant="footnote" color="textSecondary" style={useStyles().note}>
      {text}
    </ThemedText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  section: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
  title: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
