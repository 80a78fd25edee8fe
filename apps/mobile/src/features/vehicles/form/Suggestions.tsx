import { normalizeSearchText } from "@yolluk/roads/places";
import { RADII, SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { ThemedText, Touchable } from "@/components";
import { defineStyles } from "@/theme/defineStyles";

const MAX_SUGGESTION_COUNT = 40;

interface SuggestionsProps {
  testID: string;
  names: string[];
  typedText: string;
  onSelect: (name: string) => void;
}

/** The catalogue names that match the typed text. Hidden once the text is one of them. */
export function Suggestions({ testID, names, typedText, onSelect }: SuggestionsProps): ReactNode {
  const styles = useStyles();
  const query = normalizeSearchText(typedText);
  const matches = names.filter((name) => normalizeSearchText(name).includes(query));
  if (matches.length === 0 || matches.includes(typedText)) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
        <Touchable
          key={name}
          testID={`${testID}-${name}`}
          label={name}
          onPress={() => onSelect(name)}
          style={styles.chip}
        >
          <ThemedText color="primary">{name}</ThemedText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { gap: SPACING.sm, paddingTop: SPACING.xs },
  chip: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: palette.primaryTint,
  },
}));
