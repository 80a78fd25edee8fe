import { SPACING } from "@yolluk/tokens";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View, type TextInput } from "react-native";

import { Button, Screen, ScreenBody, ScreenFooter, ThemedText } from "@/components";
import { calculateTrip } from "@/data/currentResult";
import { updateTripDraft, useDraftOptions, useTripDraft } from "@/data/tripDraft";
import { useActiveVehicle } from "@/data/vehicles";
import { findPlacePair } from "@/features/places/placePair";
import { PlacesCard } from "@/features/places/PlacesCard";
import { AdBanner } from "@/features/pro/AdBanner";
import { useScreenAction } from "@/navigation/useScreenAction";

import { ActiveVehicleCard } from "./ActiveVehicleCard";
import { HomeShortcuts } from "./HomeShortcuts";
import { TripOptionsCard } from "./TripOptionsCard";
import { useDaysInput } from "./useDaysInput";
import { useRoutePrefetch } from "./useRoutePrefetch";

/** Below this window height, Calculate would start outside the viewport. */
const MIN_UNPINNED_HEIGHT = 780;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const { fromId, toId } = useTripDraft();
  const places = findPlacePair(fromId, toId);
  const vehicle = useActiveVehicle();
  const options = useDraftOptions();
  const daysInput = useDaysInput(options, updateTripDraft);
  const daysInputRef = useRef<TextInput>(null);
  const { height, fontScale } = useWindowDimensions();
  const isCalculatePinned = height / fontScale < MIN_UNPINNED_HEIGHT;

  useRoutePrefetch(places, vehicle?.tollClass);

  function openResult(): void {
    if (!places || !vehicle) return;
    if (daysInput.error) {
      daysInputRef.current?.focus();
      return;
    }
    runAction(() => {
      Keyboard.dismiss();
      const { id } = calculateTrip({ ...places, options, vehicle });
      router.push({ pathname: "/result", params: { id } });
    });
  }

  const calculateButton = (
    <Button
      testID="home-calculate"
      label={t("home.calculate")}
      isDisabled={!places || !vehicle}
      onPress={openResult}
    />
  );

  return (
    <Screen testID="home-screen">
      <ScreenBody>
        <View style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.xs }}>
          <ThemedText role="heading" variant="brand">
            Yolluk
          </ThemedText>
          <ThemedText variant="footnote" color="textSecondary">
            {t("home.tagline")}
          </ThemedText>
        </View>
        <PlacesCard
          testID="home"
          fromId={fromId}
          toId={toId}
          onPick={(end) => runAction(() => router.push({ pathname: "/places", params: { end } }))}
          onSwap={() => updateTripDraft({ fromId: toId, toId: fromId })}
        />
        <ActiveVehicleCard vehicle={vehicle} />
        <TripOptionsCard
          testID="home"
          options={options}
          daysInput={daysInput}
          daysInputRef={daysInputRef}
          onChange={updateTripDraft}
        />
        {!isCalculatePinned && calculateButton}
        <HomeShortcuts />
      </ScreenBody>
      {isCalculatePinned && <ScreenFooter>{calculateButton}</ScreenFooter>}
      <AdBanner />
    </Screen>
  );
}
