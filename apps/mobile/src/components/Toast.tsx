import { RADII, SPACING } from "@yolluk/tokens";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";

import { defineStyles } from "@/theme/defineStyles";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces any toast that is showing. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toast } = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View testID="toast" role="alert" style={[styles.toast, !action && styles.passive]}>
      <ThemedText color="totalText" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable
          testID="toast-action"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <ThemedText variant="emphasis" color="totalFuel">
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  toast: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: palette.totalCard,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
