import { countLegs, formatMoney, sumTolls, type Calculation } from "@yolluk/domain";
import { RADII } from "@yolluk/tokens";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Notice, RowContent, Section, SectionNote } from "@/components";
import { describeTariff, isTollOutdated } from "@/features/trip/tariffText";
import { defineStyles } from "@/theme/defineStyles";

interface TollLine {
  name: string;
  detail: string;
  oneWayKurus: number;
}

/** A typed toll replaces the sections, so that the lines still add up to the toll total. */
function listTollLines(t: TFunction, { route, overrides }: Calculation): TollLine[] {
  if (overrides.tollKurus === undefined) {
    return route.tolls.map(([name, oneWayKurus, ...gates]) => ({
      name,
      oneWayKurus,
      detail: gates.join(" – "),
    }));
  }

  return [{ name: t("overrides.typedToll"), oneWayKurus: overrides.tollKurus, detail: "" }];
}

function TimelineMarker({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[styles.connector, isFirst && styles.hidden]} />
      <View style={styles.dot} />
      <View style={[styles.connector, isLast && styles.hidden]} />
    </View>
  );
}

function TollLines({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  const { options, route } = calculation;
  const lines = listTollLines(t, calculation);
  const legCount = countLegs(options);

  if (!options.includeTolls) {
    return (
      <RowContent
        title={t("result.tollsNotIncluded")}
        subtitle={route.tolls.length === 0 ? t("result.noTollRoads") : undefined}
        leading={<Icon name="remove-circle-outline" color="textSecondary" />}
      />
    );
  }
  if (lines.length === 0) {
    return (
      <RowContent
        title={t("result.noTollRoads")}
        leading={<Icon name="checkmark-circle-outline" />}
      />
    );
  }
  return lines.map(({ name, detail, oneWayKurus }, index) => (
    <View key={index} testID={`result-section-${index}`} accessible>
      <RowContent
        title={name}
        subtitle={legCount === 2 ? `${detail}\n${formatMoney(oneWayKurus)} × 2`.trim() : detail}
        value={formatMoney(oneWayKurus * legCount)}
        valueTestID={`result-section-${index}-price`}
        leading={<TimelineMarker isFirst={index === 0} isLast={index === lines.length - 1} />}
      />
    </View>
  ));
}

export function TollSections({ calculation }: { calculation: Calculation }): ReactNode {
  const { t, i18n } = useTranslation();
  const { route, overrides } = calculation;
  const isOutdated = isTollOutdated(calculation.tariff, calculation);
  const tariffText = describeTariff(i18n, calculation.tariff, isOutdated);
  return (
    <Section title={t("cost.tolls")}>
      <Card testID="result-sections">
        <TollLines calculation={calculation} />
      </Card>
      {overrides.tollKurus !== undefined && (
        <SectionNote
          text={t("overrides.tariffToll", { amount: formatMoney(sumTolls(route.tolls)) })}
        />
      )}
      {isOutdated ? (
        <Notice testID="result-tariff" tone="warning" message={tariffText} />
      ) : (
        <SectionNote testID="result-tariff" text={tariffText} />
      )}
    </Section>
  );
}

const useStyles = defineStyles((palette) => ({
  marker: { alignSelf: "stretch", alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: palette.line },
  hidden: { opacity: 0 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: palette.notice },
}));
