import { formatMoney, getPrimaryCost } from "@yolluk/domain";
import { RADII, SPACING } from "@yolluk/tokens";
import { memo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Card, Icon, IconButton, showToast, ThemedText, Touchable } from "@/components";
import { deleteEntry, insertEntry } from "@/data/history/entries";
import type { HistoryEntry } from "@/data/history/pages";
import { describeTripType, formatTripTitle } from "@/features/trip/tripText";
import { formatDateTime } from "@/i18n/dates";
import { joinDetails } from "@/i18n/joinDetails";
import { defineStyles } from "@/theme/defineStyles";

import { FavouriteButton } from "./FavouriteButton";

const DELETE_SWIPE_DISTANCE = 96;

interface HistoryRowProps {
  entry: HistoryEntry;
  onOpen: (id: string) => void;
}

export const HistoryRow = memo(function HistoryRow({ entry, onOpen }: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  // With a mouse, the end of a swipe also fires onPress.
  const isSwiping = useRef(false);

  const title = formatTripTitle(entry);
  const details = joinDetails(entry.vehicle.name, describeTripType(t, entry.options));
  const date = formatDateTime(entry.createdAt, i18n.language);
  const total = formatMoney(getPrimaryCost(entry.cost).totalKurus);

  function deleteWithUndo(): void {
    void deleteEntry(entry);
    showToast({
      message: t("history.deleted"),
      action: { label: t("history.undo"), onPress: () => insertEntry(entry) },
    });
  }

  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.deleteBackground}>
          <Icon name="trash" size={22} color="danger" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={deleteWithUndo}
    >
      <Card content="options" style={styles.card}>
        <Touchable
          testID={`history-row-${entry.id}`}
          label={[title, total, details, date].join(", ")}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={deleteWithUndo}
          onPress={() => {
            if (!isSwiping.current) onOpen(entry.id);
          }}
          style={styles.main}
        >
          <ThemedText variant="emphasis">{title}</ThemedText>
          <ThemedText variant="footnote" color="textSecondary">
            {details}
          </ThemedText>
          <View style={styles.footer}>
            <ThemedText variant="button" color="primary">
              {total}
            </ThemedText>
            <ThemedText variant="footnote" color="textSecondary" style={styles.date}>
              {date}
            </ThemedText>
          </View>
        </Touchable>
        <View>
          <FavouriteButton testID={`history-favourite-${entry.id}`} calculation={entry} />
          <IconButton
            testID={`history-delete-${entry.id}`}
            label={`${title}: ${t("common.delete")}`}
            icon="trash-outline"
            size={20}
            color="textSecondary"
            onPress={deleteWithUndo}
          />
        </View>
      </Card>
    </ReanimatedSwipeable>
  );
});

const useStyles = defineStyles((palette) => ({
  // No shadow: the swipe container clips it.
  card: { flexDirection: "row", alignItems: "center", boxShadow: "none" },
  main: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  date: { flexShrink: 1 },
  deleteBackground: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: palette.dangerTint,
  },
}));
