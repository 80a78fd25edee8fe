import { RADII, SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, ThemedTextInput } from "@/components";
import { defineStyles } from "@/theme/defineStyles";

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Icon name="search" size={18} color="textSecondary" />
      <ThemedTextInput
        testID="picker-search"
        label={t("picker.search")}
        placeholder={t("picker.search")}
        autoFocus
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          testID="picker-clear"
          label={t("picker.clear")}
          icon="close-circle"
          size={18}
          color="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.card,
    backgroundColor: palette.card,
  },
  input: { flex: 1, minHeight: 48, outlineStyle: "solid", outlineWidth: 0 },
}));
