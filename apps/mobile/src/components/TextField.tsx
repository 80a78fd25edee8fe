import { RADII, SPACING } from "@yolluk/tokens";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

import { Field, type FieldProps } from "./Field";
import { ThemedText } from "./ThemedText";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

export interface TextFieldProps extends ThemedTextInputProps, Pick<FieldProps, "hint" | "error"> {
  unit?: string;
  /** Rendered under the input, and kept clear of the keyboard with it. */
  children?: ReactNode;
}

export function TextField({ unit, hint, error, children, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      testID={input.testID}
      label={input.label}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <ThemedTextInput
          {...input}
          label={unit ? `${input.label}, ${unit}` : input.label}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
        />
        {unit ? (
          <ThemedText variant="footnote" color="textSecondary" style={styles.unit} aria-hidden>
            {unit}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </Field>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: { flex: 1, paddingHorizontal: SPACING.md, outlineStyle: "solid", outlineWidth: 0 },
  unit: { paddingRight: SPACING.md },
}));
