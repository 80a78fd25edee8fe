import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, Icon, ListRow } from "@/components";
import { setOverrides, useCurrentResult, type CurrentResult } from "@/data/currentResult";
import { useStringParam } from "@/navigation/useStringParam";

import { OverridesDialog } from "./OverridesDialog";
import { PerPersonRow } from "./PerPersonRow";
import { ResultLayout } from "./ResultLayout";
import { ResultNotices } from "./ResultNotices";
import { RouteChooser } from "./RouteChooser";
import { SavedResultScreen } from "./SavedResultScreen";
import { TollSections } from "./TollSections";
import { TotalCard } from "./TotalCard";
import { TripStats } from "./TripStats";

function EditableResult({ result }: { result: CurrentResult }): ReactNode {
  const { t } = useTranslation();
  const [isEditingOverrides, setIsEditingOverrides] = useState(false);
  const editOverrides = (): void => setIsEditingOverrides(true);
  const { calculation } = result;

  return (
    <ResultLayout calculation={calculation} isSaved={!result.isUnsaved}>
      <TotalCard calculation={calculation} />
      <ResultNotices result={result} onEnterDistance={editOverrides} />
      <TripStats calculation={calculation} />
      <RouteChooser result={result} />
      <TollSections calculation={calculation} />
      <Card>
        {!calculation.options.commute && (
          <>
            <PerPersonRow result={result} />
            <Divider />
          </>
        )}
        <ListRow
          testID="result-overrides"
          title={t("overrides.open")}
          leading={<Icon name="create-outline" />}
          onPress={editOverrides}
        />
        {Object.keys(calculation.overrides).length > 0 && (
          <>
            <Divider />
            <ListRow
              testID="result-overrides-reset"
              title={t("overrides.reset")}
              leading={<Icon name="arrow-undo-outline" />}
              trailing={null}
              onPress={() => setOverrides(result, {})}
            />
          </>
        )}
        {isEditingOverrides && (
          <OverridesDialog result={result} onClose={() => setIsEditingOverrides(false)} />
        )}
      </Card>
    </ResultLayout>
  );
}

/** Editable for the calculation just made; read-only for any other id. */
export function ResultScreen(): ReactNode {
  const id = useStringParam("id");
  const { result } = useCurrentResult();
  return result && result.calculation.id === id ? (
    <EditableResult result={result} />
  ) : (
    <SavedResultScreen />
  );
}
