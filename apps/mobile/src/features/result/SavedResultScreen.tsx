import {
  calculatePerPersonKurus,
  formatFuelPrice,
  formatMoney,
  needsTypedDistance,
  type Calculation,
} from "@yolluk/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Divider, Icon, Notice, RowContent, Section, showToast } from "@/components";
import { recalculateEntry } from "@/data/currentResult";
import { findPlacePair } from "@/features/places/placePair";
import { describeVehicle } from "@/features/vehicles/vehicleText";
import { formatDateTime } from "@/i18n/dates";
import { joinDetails } from "@/i18n/joinDetails";
import { useScreenAction } from "@/navigation/useScreenAction";
import { useStringParam } from "@/navigation/useStringParam";

import { CalculationLoader } from "./CalculationLoader";
import { ResultLayout } from "./ResultLayout";
import { TollSections } from "./TollSections";
import { TotalCard } from "./TotalCard";
import { TripStats } from "./TripStats";

function RecalculateButton({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();

  function openRecalculation(): void {
    const updated = recalculateEntry(calculation);
    if (updated) router.push({ pathname: "/result", params: { id: updated.id } });
    else showToast({ message: t("result.unchanged") });
  }

  if (!findPlacePair(calculation.from.id, calculation.to.id)) {
    return <Notice testID="result-unknown-place" tone="error" message={t("result.unknownPlace")} />;
  }
  return (
    <Button
      testID="result-recalculate"
      label={t("result.recalculate")}
      onPress={() => runAction(openRecalculation)}
    />
  );
}

/** The inputs as they were when the entry was saved. */
function SnapshotDetails({ calculation }: { calculation: Calculation }): ReactNode {
  const { t, i18n } = useTranslation();
  const { createdAt, route, vehicle, personCount, cost } = calculation;
  return (
    <Section title={t("result.calculatedAt", { date: formatDateTime(createdAt, i18n.language) })}>
      <Card testID="result-snapshot">
        <RowContent
          title={vehicle.name}
          subtitle={joinDetails(
            describeVehicle(t, vehicle),
            formatFuelPrice(vehicle.fuelPriceKurus),
          )}
          leading={<Icon name="car-outline" />}
        />
        <Divider />
        <RowContent
          title={t(`routeOption.${route.option}`)}
          subtitle={route.via.join(", ")}
          leading={<Icon name="navigate-outline" />}
        />
        {personCount > 1 && (
          <>
            <Divider />
            <RowContent
              title={t("cost.perPerson")}
              subtitle={t("result.people", { count: personCount })}
              value={formatMoney(calculatePerPersonKurus(cost.totalKurus, personCount))}
              valueTestID="result-per-person"
              leading={<Icon name="people-outline" />}
            />
          </>
        )}
      </Card>
    </Section>
  );
}

export function SavedResultScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CalculationLoader id={useStringParam("id") ?? ""}>
      {(calculation) => (
        <ResultLayout calculation={calculation} isSaved>
          <TotalCard calculation={calculation} />
          {needsTypedDistance(calculation) && (
            <Notice
              testID="result-shared-centre"
              tone="warning"
              message={t("result.sharedCentre")}
            />
          )}
          <RecalculateButton calculation={calculation} />
          <TripStats calculation={calculation} />
          <SnapshotDetails calculation={calculation} />
          <TollSections calculation={calculation} />
        </ResultLayout>
      )}
    </CalculationLoader>
  );
}
