import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles } from "@/theme/defineStyles";

import { Button, type ButtonProps } from "./Button";
import { FormScrollView } from "./FormScrollView";
import { Overlay } from "./Overlay";
import { ThemedText } from "./ThemedText";

interface DialogProps {
  testID: string;
  title: string;
  message?: string;
  /** Listed above Cancel. */
  actions: ButtonProps[];
  /** Replaces "Cancel". */
  closeLabel?: string;
  onClose: () => void;
  onShow?: () => void;
  /** Form fields. With them, a tap outside hides the keyboard and keeps the typed text. */
  children?: ReactNode;
}

export function Dialog({
  testID,
  title,
  message,
  actions,
  closeLabel,
  onClose,
  onShow,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const hasFields = Boolean(children);

  return (
    <Overlay label={title} onRequestClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, hasFields && styles.alignTop]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={hasFields ? Keyboard.dismiss : onClose}
        />
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { marginTop: insets.top + SPACING.xxl, marginBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <FormScrollView contentStyle={styles.content}>
            <View style={styles.group}>
              <ThemedText role="heading" variant="headline">
                {title}
              </ThemedText>
              {message ? <ThemedText color="textSecondary">{message}</ThemedText> : null}
            </View>
            {children}
            <View style={styles.group}>
              {actions.map((action) => (
                <Button key={action.testID} {...action} />
              ))}
              <Button
                testID={`${testID}-cancel`}
                variant="plain"
                label={closeLabel ?? t("common.cancel")}
                onPress={onClose}
              />
            </View>
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.scrim,
  },
  alignTop: { justifyContent: "flex-start" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.xxl,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADII.panel,
    backgroundColor: palette.card,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.md },
  group: { gap: SPACING.sm },
}));
