import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, StatusMessage } from "@/components";
import { goHome } from "@/navigation/goBack";

/** For an unknown path. With a title and message, for a link to a record that does not exist. */
export function NotFoundScreen({
  title,
  message,
}: {
  title?: string;
  message?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="not-found-screen">
      <StatusMessage
        testID="not-found-message"
        icon="trail-sign-outline"
        title={title ?? t("errors.notFoundTitle")}
        message={message ?? t("errors.notFoundMessage")}
      >
        <Button testID="not-found-home" label={t("common.goHome")} onPress={goHome} />
      </StatusMessage>
    </Screen>
  );
}
