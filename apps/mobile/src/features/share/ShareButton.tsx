import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { IconButton, showToast } from "@/components";
import { useScreenAction } from "@/navigation/useScreenAction";

import { shareText } from "./shareText";

export function ShareButton({
  testID,
  createText,
}: {
  testID: string;
  createText: () => string;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();

  async function shareMessage(): Promise<void> {
    const outcome = await shareText(createText());
    if (outcome !== "presented") showToast({ message: t(`share.${outcome}`) });
  }

  return (
    <IconButton
      testID={testID}
      label={t("share.action")}
      icon={Platform.OS === "android" ? "share-social-outline" : "share-outline"}
      onPress={() => runAction(shareMessage)}
    />
  );
}
