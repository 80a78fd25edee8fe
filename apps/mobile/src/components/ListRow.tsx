import { RADII, SPACING, type TextVariant } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";

import { Icon } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const MIN_TITLE_WIDTH = 110;

interface RowContentProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  value?: string;
  valueTestID?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row. The value moves under the title when both do not fit on one line. */
export function RowContent(props: RowContentProps): ReactNode {
  const { title, titleVariant, subtitle, value, valueTestID, leading, trailing } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <ThemedText variant={titleVariant}>{title}</ThemedText>
          {subtitle ? (
            <ThemedText variant="footnote" color="textSecondary">
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        {value ? (
          <ThemedText testID={valueTestID} variant="emphasis" style={styles.value}>
            {value}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  testID: string;
  onPress: () => void;
}

function getRowLabel({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(", ");
}

export function ListRow({ testID, onPress, ...content }: ListRowProps): ReactNode {
  const chevron = <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <Touchable testID={testID} label={getRowLabel(content)} onPress={onPress}>
      <RowContent trailing={chevron} {...content} />
    </Touchable>
  );
}

export function RadioRow({
  testID,
  onPress,
  isSelected,
  ...content
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const radio = isSelected ? (
    <Icon name="radio-button-on" />
  ) : (
    <Icon name="radio-button-off" color="textSecondary" />
  );
  return (
    <Touchable
      testID={testID}
      role="radio"
      label={getRowLabel(content)}
      isChecked={isSelected}
      onPress={onPress}
      style={[styles.radioRow, isSelected && styles.selected]}
    >
      <RowContent leading={radio} titleVariant="emphasis" {...content} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: 50, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  radioRow: { minHeight: 58, paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  selected: { backgroundColor: palette.primaryTint },
}));
