import { SPACING } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components";
import { flushPendingWrites } from "@/data/storage/recordStorage";
import {
  setStorageProblem,
  useStorageStatus,
  type StorageProblem,
} from "@/data/storage/storageStatus";

const PROBLEMS_BY_PRIORITY: StorageProblem[] = ["writeFailed", "newerVersion", "damaged"];

/** Shown under every screen. A failed write cannot be dismissed until it has been stored. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const problem = useStorageStatus((status) => PROBLEMS_BY_PRIORITY.find((name) => status[name]));
  if (!problem) return null;

  const isWriteFailure = problem === "writeFailed";
  const action = isWriteFailure
    ? { label: t("common.retry"), onPress: flushPendingWrites }
    : { label: t("common.dismiss"), onPress: () => setStorageProblem(problem, false) };
  return (
    <View style={{ padding: SPACING.sm }}>
      <Notice
        testID="storage-notice"
        tone={isWriteFailure ? "error" : "warning"}
        isAnnounced
        message={t(`storage.${problem}`)}
        action={action}
      />
    </View>
  );
}
