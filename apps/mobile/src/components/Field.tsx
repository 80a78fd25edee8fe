import { SPACING } from "@yolluk/tokens";
import { useContext, useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";

import { FocusedFieldContext } from "./FormScrollView";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

export interface FieldProps {
  /** Prefix of the `-error` and `-hint` test ids. */
  testID: string;
  label?: string;
  hint?: string;
  error?: string;
  /** While true, the whole field is kept clear of the keyboard. */
  isFocused?: boolean;
  /** Scrolls the field into view when it appears. */
  isRevealedOnMount?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  testID,
  label,
  hint,
  error,
  isFocused,
  isRevealedOnMount,
  children,
}: FieldProps): ReactNode {
  const container = useRef<View>(null);
  const registerField = useContext(FocusedFieldContext);
  useAnnouncement(error);

  useEffect(() => {
    if (isFocused && container.current) return registerField?.(container.current);
  }, [isFocused, registerField]);

  useEffect(() => {
    if (!isRevealedOnMount || !container.current) return;
    const unregisterField = registerField?.(container.current);
    unregisterField?.();
  }, [isRevealedOnMount, registerField]);

  return (
    <View ref={container} collapsable={false} style={{ gap: SPACING.xs }}>
      {label ? (
        <ThemedText variant="footnote" color="textSecondary">
          {label}
        </ThemedText>
      ) : null}
      {children}
      {error ? (
        <ThemedText testID={`${testID}-error`} role="alert" variant="footnote" color="danger">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText testID={`${testID}-hint`} variant="footnote" color="textSecondary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}
