import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components";

import type { VehicleFormApi } from "./formSchema";

/** While mounted, asks before Back discards unsaved edits. */
export function DiscardGuard({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  const discardEdits = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      testID="discard-dialog"
      title={t("vehicleForm.discardTitle")}
      message={t("vehicleForm.discardMessage")}
      actions={[
        {
          testID: "discard-dialog-confirm",
          variant: "danger",
          label: t("vehicleForm.discard"),
          onPress: discardEdits,
        },
      ]}
      closeLabel={t("vehicleForm.keepEditing")}
      onClose={() => setBlockedAction(null)}
    />
  );
}
