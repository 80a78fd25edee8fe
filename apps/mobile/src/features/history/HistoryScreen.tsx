import { SPACING } from "@yolluk/tokens";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hideToast, Screen, ScreenHeader, SegmentedPicker } from "@/components";
import { HISTORY_FILTERS, type HistoryFilter } from "@/data/history/listing";

import { HistoryList } from "./HistoryList";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>("all");
  // The Undo toast would cover Calculate on Home.
  useEffect(() => hideToast, []);

  return (
    <Screen testID="history-screen">
      <ScreenHeader testID="history" title={t("history.title")} />
      <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <SegmentedPicker
          label={t("history.filter")}
          options={HISTORY_FILTERS.map((value) => ({
            value,
            label: t(`history.${value}.label`),
            testID: `history-filter-${value}`,
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <HistoryList key={filter} filter={filter} />
    </Screen>
  );
}
