import { SPACING } from "@yolluk/tokens";
import { createContext, useRef, type ReactNode } from "react";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";

/** Registers the focused field, and returns the function that unregisters it. */
export const FocusedFieldContext = createContext<((field: View) => () => void) | null>(null);

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused `Field`, error included, inside the viewport. The enclosing
 * `KeyboardAvoidingView` shrinks that viewport when the keyboard opens.
 */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function revealFocusedField(): void {
    if (!content.current || viewport.current.height === 0) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.lg - viewport.current.height;
      const maxOffset = top - SPACING.sm;
      const offset = Math.max(0, Math.min(Math.max(viewport.current.top, minOffset), maxOffset));
      if (offset !== viewport.current.top)
        scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }

  function registerField(field: View): () => void {
    focusedField.current = field;
    revealFocusedField();
    return () => {
      if (focusedField.current === field) focusedField.current = null;
    };
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={registerField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
