import { findPlace } from "@yolluk/roads/places";
import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, Icon, IconBadge, Notice, ThemedText, Touchable } from "@/components";
import type { TripEnd } from "@/data/tripDraft";
import { defineStyles } from "@/theme/defineStyles";

const MARKER_SIZE = 18;

interface PlaceButtonProps {
  testID: string;
  end: TripEnd;
  placeId: string | null;
  onPick: (end: TripEnd) => void;
}

function PlaceButton({ testID, end, placeId, onPick }: PlaceButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const place = placeId ? findPlace(placeId) : undefined;
  const name = place?.name ?? t("trip.choosePlace");
  return (
    <Touchable
      testID={`${testID}-${end}`}
      label={[t(`trip.${end}`), name, place?.provinceName].filter(Boolean).join(", ")}
      onPress={() => onPick(end)}
      style={styles.button}
    >
      {end === "from" ? (
        <Icon name="radio-button-on" size={MARKER_SIZE} />
      ) : (
        <Icon name="location" size={MARKER_SIZE} color="notice" />
      )}
      <View style={styles.fill}>
        <ThemedText variant="footnote" color="textSecondary">
          {t(`trip.${end}`)}
        </ThemedText>
        <ThemedText variant="headline" color={place ? "text" : "textSecondary"}>
          {name}
          {place?.provinceName ? (
            <ThemedText
              isInline
              variant="footnote"
              color="textSecondary"
            >{` ${place.provinceName}`}</ThemedText>
          ) : null}
        </ThemedText>
      </View>
    </Touchable>
  );
}

interface PlacesCardProps {
  testID: string;
  fromId: string | null;
  toId: string | null;
  onPick: (end: TripEnd) => void;
  onSwap: () => void;
}

/** The origin and destination of a trip. It reports an id that the road data lacks. */
export function PlacesCard({ testID, fromId, toId, onPick, onSwap }: PlacesCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasUnknownPlace = [fromId, toId].some((id) => id !== null && !findPlace(id));
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.fill}>
          <PlaceButton testID={testID} end="from" placeId={fromId} onPick={onPick} />
          <View style={styles.dividerInset}>
            <Divider />
          </View>
          <PlaceButton testID={testID} end="to" placeId={toId} onPick={onPick} />
        </View>
        <Touchable testID={`${testID}-swap`} label={t("trip.swap")} onPress={onSwap}>
          <IconBadge name="swap-vertical" />
        </Touchable>
      </Card>
      {hasUnknownPlace && (
        <Notice testID={`${testID}-unknown-place`} tone="error" message={t("trip.unknownPlace")} />
      )}
    </>
  );
}

const useStyles = defineStyles(() => ({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  button: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  dividerInset: { marginLeft: MARKER_SIZE + SPACING.md },
}));
