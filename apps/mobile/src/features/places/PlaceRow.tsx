import type { Place } from "@yolluk/roads/places";
import { SPACING } from "@yolluk/tokens";
import { memo, type ReactNode } from "react";

import { ThemedText, Touchable } from "@/components";
import { defineStyles } from "@/theme/defineStyles";

interface PlaceRowProps {
  place: Place;
  /** Disables the row, and is shown on it. */
  disabledReason?: string;
  onSelect: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  disabledReason,
  onSelect,
}: PlaceRowProps): ReactNode {
  const styles = useStyles();
  const location = place.provinceName ?? String(place.plate).padStart(2, "0");
  const detail = disabledReason ? `${location} · ${disabledReason}` : location;
  return (
    <Touchable
      testID={`picker-row-${place.id}`}
      label={`${place.name}, ${detail}`}
      disabled={disabledReason !== undefined}
      onPress={() => onSelect(place)}
      style={styles.row}
    >
      <ThemedText
        variant={place.kind === "province" ? "emphasis" : "regular"}
        color={disabledReason ? "textSecondary" : "text"}
        style={styles.text}
      >
        {place.name}
      </ThemedText>
      <ThemedText variant="footnote" color="textSecondary" style={styles.text}>
        {detail}
      </ThemedText>
    </Touchable>
  );
});

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  text: { flexShrink: 1 },
}));
