import { RADII, SPACING, type ColorRole } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { usePalette } from "@/theme/themeContext";

import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const MIN_MESSAGE_WIDTH = 180;

const TONES = {
  info: { color: "primary", background: "primaryTint", icon: "information-circle" },
  warning: { color: "notice", background: "noticeTint", icon: "information-circle" },
  error: { color: "danger", background: "dangerTint", icon: "alert-circle" },
} satisfies Record<string, { color: ColorRole; background: ColorRole; icon: IconName }>;

interface NoticeProps {
  testID: string;
  tone: keyof typeof TONES;
  message: string;
  /** Has screen readers read the message when it appears. Always true for an error. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ testID, tone, message, isAnnounced, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { color, background, icon } = TONES[tone];
  const isAlert = isAnnounced || tone === "error";
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      testID={testID}
      role={isAlert ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.body}>
        <ThemedText
          variant="footnote"
          color={color}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </ThemedText>
        {action && (
          <Touchable testID={`${testID}-action`} {...action} style={styles.action}>
            <ThemedText variant="emphasis" color={color}>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  action: { flexShrink: 1 },
}));
