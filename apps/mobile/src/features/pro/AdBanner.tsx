import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { prepareAds } from "@/data/ads";
import { useEntitlement } from "@/data/entitlement";
import { useSettings } from "@/data/settings";
import { useServices } from "@/services/registry";

/** Shown on the free tier once the tracking question has been asked. */
export function AdBanner(): ReactNode {
  const adSlot = useServices((services) => services.adSlot);
  const consent = useSettings((settings) => settings.trackingConsent);
  const { isPro } = useEntitlement();
  const [isReady, setIsReady] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (adSlot && !isPro) prepareAds(adSlot).then(setIsReady, () => setIsReady(false));
    }, [adSlot, isPro]),
  );

  if (!adSlot || isPro || !isReady) return null;
  return (
    <View testID="home-ad">
      <adSlot.Banner isPersonalised={consent === "granted"} />
    </View>
  );
}
