import { RADII, SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface Segment<T> {
  value: T;
  label: string;
  /** Read after the label by screen readers. */
  description?: string;
  testID: string;
}

interface SegmentedPickerProps<T> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  isDisabled?: boolean;
}

export function SegmentedPicker<T>(props: SegmentedPickerProps<T>): ReactNode {
  const { label, options, value, onChange, isDisabled } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.testID}
            testID={option.testID}
            role="radio"
            label={option.description ? `${option.label}, ${option.description}` : option.label}
            isChecked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected ? styles.selected : isDisabled && styles.disabled]}
          >
            <ThemedText
              variant={isSelected ? "emphasis" : "regular"}
              color={isSelected ? "text" : "textSecondary"}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { flexDirection: "row", borderRadius: RADII.control, backgroundColor: palette.inset },
  // The border insets the selected fill without shrinking the target.
  segment: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 3,
    borderColor: palette.inset,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: palette.card },
  disabled: { opacity: 0.5 },
}));
