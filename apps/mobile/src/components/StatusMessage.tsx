import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

import { IconBadge, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface StatusMessageProps {
  testID: string;
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function StatusMessage({
  testID,
  icon,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView testID={testID} contentContainerStyle={styles.container}>
      <IconBadge name={icon} size={72} />
      <View style={styles.group}>
        <ThemedText role="heading" variant="headline" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      <View style={styles.group}>{children}</View>
    </ScrollView>
  );
}

const useStyles = defineStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.xxl,
  },
  group: { alignSelf: "stretch", gap: SPACING.sm },
}));
