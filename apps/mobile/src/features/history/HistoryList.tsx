import { FREE_LIMITS } from "@yolluk/domain";
import { router } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Notice, SCREEN_CONTENT_STYLE, Spinner, StatusMessage, ThemedText } from "@/components";
import { useEntitlement } from "@/data/entitlement";
import { listEntries, loadEntries, type HistoryFilter } from "@/data/history/listing";
import { useHistory } from "@/data/history/pages";
import { useRequest } from "@/data/useRequest";
import { useScreenAction } from "@/navigation/useScreenAction";

import { HistoryRow } from "./HistoryRow";

const LOAD_BATCH_SIZE = 25;
/** Lets the last row scroll clear of the Undo toast. */
const BOTTOM_PADDING = 88;

export function HistoryList({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const { isPro } = useEntitlement();
  const { entries, nextPage } = listEntries(useHistory().pages, filter);
  const [targetCount, setTargetCount] = useState(LOAD_BATCH_SIZE);
  const { status, retry } = useRequest(
    useCallback(() => loadEntries(filter, targetCount), [filter, targetCount]),
  );

  function openEntry(id: string): void {
    runAction(() => router.push({ pathname: "/history/[id]", params: { id } }));
  }

  if (entries.length === 0 && !nextPage) {
    return (
      <StatusMessage
        testID="history-empty"
        icon={filter === "all" ? "time-outline" : "star-outline"}
        title={t(`history.${filter}.emptyTitle`)}
        message={t(`history.${filter}.emptyMessage`)}
      />
    );
  }

  const footer = (
    <>
      {status === "failed" && (
        <Notice
          testID="history-error"
          tone="error"
          message={t("history.readFailed")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
      {status !== "failed" && nextPage && <Spinner />}
      {!nextPage && !isPro && (
        <ThemedText variant="footnote" color="textSecondary" align="center">
          {t("history.freeLimit", { limit: FREE_LIMITS.historyEntryCount })}
        </ThemedText>
      )}
    </>
  );

  return (
    <GestureHandlerRootView>
      <FlatList
        testID="history-list"
        data={entries}
        renderItem={({ item }) => <HistoryRow entry={item} onOpen={openEntry} />}
        initialNumToRender={7}
        maxToRenderPerBatch={5}
        windowSize={7}
        onEndReached={() => setTargetCount(Math.max(targetCount, entries.length) + LOAD_BATCH_SIZE)}
        ListFooterComponent={footer}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom: BOTTOM_PADDING }]}
      />
    </GestureHandlerRootView>
  );
}
