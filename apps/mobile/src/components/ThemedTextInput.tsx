import { FONT_FAMILIES, MIN_TARGET_SIZE, TEXT_VARIANTS } from "@yolluk/tokens";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { useAppColorScheme, usePalette } from "@/theme/themeContext";

export interface ThemedTextInputProps extends TextInputProps {
  testID: string;
  /** Accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

export function ThemedTextInput({ label, style, ...props }: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      cursorColor={palette.primary}
      keyboardAppearance={useAppColorScheme()}
      maxFontSizeMultiplier={TEXT_VARIANTS.button.maxScale}
      placeholderTextColor={palette.textSecondary}
      returnKeyType="done"
      // iOS adds this button to keypads that have no return key.
      inputAccessoryViewButtonLabel={t("common.dismiss")}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    padding: 0,
    color: palette.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.button.fontSize,
  },
}));
