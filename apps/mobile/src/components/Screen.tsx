import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles } from "@/theme/defineStyles";

import { FormScrollView } from "./FormScrollView";

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
};

/** The root of every screen. It handles the top inset and the keyboard; `AppFrame`, the bottom inset. */
export function Screen({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android needs "padding" too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen that is not a virtualised list. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return <FormScrollView contentStyle={SCREEN_CONTENT_STYLE}>{children}</FormScrollView>;
}

/** Keeps a screen's main button in view, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.screen },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
