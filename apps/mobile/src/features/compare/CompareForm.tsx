import {
  areSidesDistinct,
  type Calculation,
  type RouteOption,
  type TripOptions,
  type VehicleSnapshot,
} from "@yolluk/domain";
import { SPACING } from "@yolluk/tokens";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, RadioRow, Screen, ScreenBody, ScreenHeader, Section } from "@/components";
import { useDefaultPrices } from "@/data/settings";
import { useDraftOptions } from "@/data/tripDraft";
import { findPlacePair } from "@/features/places/placePair";
import { PlacesCard } from "@/features/places/PlacesCard";
import { ShareButton } from "@/features/share/ShareButton";
import { TripOptionsCard } from "@/features/trip/TripOptionsCard";
import { useDaysInput } from "@/features/trip/useDaysInput";
import { useScreenAction } from "@/navigation/useScreenAction";
import { useLayoutWidth } from "@/theme/layoutWidth";

import { createCompareParams, useComparedPlaceIds } from "./compareParams";
import {
  createInitialInputs,
  resolveSide,
  SIDE_NAMES,
  type SideInput,
  type SideName,
} from "./comparisonModel";
import { createComparisonText } from "./comparisonText";
import { ComparisonResult } from "./ComparisonResult";
import { LpgHint } from "./LpgHint";
import { SideCard } from "./SideCard";
import { useComparison } from "./useComparison";

const MIN_TWO_COLUMN_WIDTH = 280;

interface CompareFormProps {
  /** The calculation that prefills the trip. Without it, the trip on Home does. */
  source: Calculation | undefined;
  initialProfile: VehicleSnapshot;
  profiles: readonly VehicleSnapshot[];
}

export function CompareForm({ source, initialProfile, profiles }: CompareFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const runAction = useScreenAction();
  const hasTwoColumns = useLayoutWidth() >= MIN_TWO_COLUMN_WIDTH;
  const defaultPrices = useDefaultPrices();
  const draftOptions = useDraftOptions();
  const { from, to } = useComparedPlaceIds(source);

  const [options, setOptions] = useState(source?.options ?? draftOptions);
  const [chosenOption, setChosenOption] = useState<RouteOption | null>(null);
  const [inputs, setInputs] = useState(() => createInitialInputs(initialProfile, profiles));
  const updateOptions = (changes: Partial<TripOptions>): void =>
    setOptions({ ...options, ...changes });
  const updateInput = (side: SideName, input: SideInput): void =>
    setInputs({ ...inputs, [side]: input });
  const daysInput = useDaysInput(options, updateOptions);

  const sides = {
    a: resolveSide(inputs.a, defaultPrices),
    b: resolveSide(inputs.b, defaultPrices),
  };
  const places = findPlacePair(from, to);
  const comparison = useComparison({
    places,
    options,
    chosenOption,
    source,
    a: sides.a.vehicle,
    b: sides.b.vehicle,
  });

  function getBlockingMessage(): string | undefined {
    if (!places) return t("compare.needsPlaces");
    if (sides.a.consumptionError || sides.b.consumptionError || daysInput.error)
      return t("compare.needsValidInput");
    if (!areSidesDistinct(sides.a.vehicle, sides.b.vehicle)) return t("compare.needsDifference");
    return undefined;
  }
  const blockingMessage = getBlockingMessage();

  return (
    <Screen testID="compare-screen">
      <ScreenHeader testID="compare" title={t("compare.title")}>
        {comparison && !blockingMessage && (
          <ShareButton
            testID="compare-share"
            createText={() => createComparisonText(i18n, comparison)}
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        <PlacesCard
          testID="compare"
          fromId={from}
          toId={to}
          onPick={(end) => {
            const params = { ...createCompareParams(source?.id, { from, to }), end };
            runAction(() => router.push({ pathname: "/compare/places", params }));
          }}
          onSwap={() => router.setParams(createCompareParams(source?.id, { from: to, to: from }))}
        />
        <View style={{ flexDirection: hasTwoColumns ? "row" : "column", gap: SPACING.sm }}>
          {SIDE_NAMES.map((side) => (
            <View key={side} style={hasTwoColumns && { flex: 1 }}>
              <SideCard
                side={side}
                input={inputs[side]}
                resolved={sides[side]}
                profiles={profiles}
                onChange={(input) => updateInput(side, input)}
              />
            </View>
          ))}
        </View>
        {SIDE_NAMES.map((side) => (
          <LpgHint
            key={side}
            side={side}
            input={inputs[side]}
            onChange={(input) => updateInput(side, input)}
          />
        ))}
        {blockingMessage ? (
          <Notice testID="compare-incomplete" tone="warning" message={blockingMessage} />
        ) : (
          comparison && <ComparisonResult comparison={comparison} />
        )}
        {comparison && comparison.routeOptions.length > 1 && (
          <Section title={t("result.route")}>
            <Card content="options" role="radiogroup" aria-label={t("result.route")}>
              {comparison.routeOptions.map(({ option, via }) => (
                <RadioRow
                  key={option}
                  testID={`compare-route-${option}`}
                  title={t(`routeOption.${option}`)}
                  subtitle={via.join(", ")}
                  isSelected={option === comparison.routeOption}
                  onPress={() => setChosenOption(option)}
                />
              ))}
            </Card>
          </Section>
        )}
        <Section title={t("trip.type")}>
          <TripOptionsCard
            testID="compare"
            options={options}
            daysInput={daysInput}
            onChange={updateOptions}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
