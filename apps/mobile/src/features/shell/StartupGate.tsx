import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, StatusMessage } from "@/components";
import { loadAppData } from "@/data/loadAppData";
import { useRequest } from "@/data/useRequest";
import { FONT_SOURCES } from "@/theme/fontSources";

import { AppFrame } from "./AppFrame";

function ReadErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="startup-screen">
      <StatusMessage
        testID="startup-error"
        icon="alert-circle-outline"
        title={t("storage.readFailedTitle")}
        message={t("storage.readFailedMessage")}
      >
        <Button testID="startup-retry" label={t("common.retry")} onPress={onRetry} />
      </StatusMessage>
    </Screen>
  );
}

/** Holds the splash screen until fonts and stored data are loaded. No screen renders before that. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { status, retry } = useRequest(loadAppData);
  const isSettled = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <AppFrame>{status === "failed" ? <ReadErrorScreen onRetry={retry} /> : children}</AppFrame>
  );
}
