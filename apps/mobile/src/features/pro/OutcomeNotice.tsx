import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components";

import type { StoreOutcome } from "./useStoreOperations";

export function OutcomeNotice({
  testID,
  outcome,
}: {
  testID: string;
  outcome: StoreOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const tone = outcome === "refused" || outcome === "unavailable" ? "error" : "info";
  return <Notice testID={testID} tone={tone} isAnnounced message={t(`pro.outcome.${outcome}`)} />;
}
