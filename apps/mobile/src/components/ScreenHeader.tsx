import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/navigation/goBack";
import { useScreenAction } from "@/navigation/useScreenAction";
import { defineStyles } from "@/theme/defineStyles";

import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

/** The header does not scroll, so large text must leave room for the content. */
const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  /** Prefix of the `-back`, `-title` and `-subtitle` test ids. */
  testID: string;
  title: string;
  subtitle?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ testID, title, subtitle, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const runAction = useScreenAction();
  return (
    <View style={styles.header}>
      <IconButton
        testID={`${testID}-back`}
        label={t("common.back")}
        icon="chevron-back"
        color="primary"
        size={24}
        onPress={() => runAction(goBack)}
      />
      <View style={styles.titles}>
        <ThemedText
          testID={`${testID}-title`}
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            testID={`${testID}-subtitle`}
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
}));
