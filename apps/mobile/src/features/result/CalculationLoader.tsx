import type { Calculation } from "@yolluk/domain";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, Screen, ScreenBody, ScreenHeader, Spinner } from "@/components";
import { useCurrentResult } from "@/data/currentResult";
import { findEntry, loadEntry } from "@/data/history/entries";
import { useHistory } from "@/data/history/pages";
import { useRequest } from "@/data/useRequest";
import { NotFoundScreen } from "@/features/shell/NotFoundScreen";

/** Mounted only while the entry is not in memory. */
function EntrySearch({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { status, retry } = useRequest(useCallback(() => loadEntry(id), [id]));

  if (status === "loaded")
    return <NotFoundScreen title={t("result.missingTitle")} message={t("result.missingMessage")} />;
  return (
    <Screen testID="entry-loading-screen">
      <ScreenHeader testID="entry-loading" title={t("result.title")} />
      <ScreenBody>
        {status === "loading" ? (
          <Spinner />
        ) : (
          <Notice
            testID="entry-loading-error"
            tone="error"
            message={t("history.readFailed")}
            action={{ label: t("common.retry"), onPress: retry }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

interface CalculationLoaderProps {
  id: string;
  children: (calculation: Calculation) => ReactNode;
}

/** Resolves an id to the current result or a history entry, and shows the states in between. */
export function CalculationLoader({ id, children }: CalculationLoaderProps): ReactNode {
  const current = useCurrentResult(({ result }) => result?.calculation);
  const entry = useHistory(({ pages }) => findEntry(pages, id));
  const calculation = current?.id === id ? current : entry;
  return calculation ? children(calculation) : <EntrySearch id={id} />;
}
