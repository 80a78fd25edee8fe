import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, StatusMessage } from "@/components";
import { goHome } from "@/navigation/goBack";

import { AppFrame } from "./AppFrame";

function ErrorScreen({
  onRetry,
  onGoHome,
}: {
  onRetry: () => void;
  onGoHome?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="error-screen">
      <StatusMessage
        testID="error-message"
        icon="construct-outline"
        title={t("errors.unexpectedTitle")}
        message={t("errors.unexpectedMessage")}
      >
        <Button testID="error-retry" label={t("common.retry")} onPress={onRetry} />
        {onGoHome && (
          <Button
            testID="error-home"
            variant="plain"
            label={t("common.goHome")}
            onPress={onGoHome}
          />
        )}
      </StatusMessage>
    </Screen>
  );
}

/** Replaces one screen; the navigator keeps working. */
export function ScreenErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function returnHome(): void {
    goHome();
    // The failed screen may be Home itself.
    void retry();
  }
  return <ErrorScreen onRetry={retry} onGoHome={returnHome} />;
}

/** Replaces the root layout, so it needs its own providers. */
export function LayoutErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen onRetry={retry} />
    </AppFrame>
  );
}
