import type { Calculation } from "@yolluk/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, ScreenBody, ScreenHeader } from "@/components";
import { FavouriteButton } from "@/features/history/FavouriteButton";
import { createResultText } from "@/features/share/resultText";
import { ShareButton } from "@/features/share/ShareButton";
import { describeTripType, formatTripTitle } from "@/features/trip/tripText";
import { joinDetails } from "@/i18n/joinDetails";
import { useScreenAction } from "@/navigation/useScreenAction";

interface ResultLayoutProps {
  calculation: Calculation;
  /** A result that is not in history cannot be a favourite. */
  isSaved: boolean;
  children: ReactNode;
}

/** What the editable and the read-only Result share: the header, its actions and Compare. */
export function ResultLayout({ calculation, isSaved, children }: ResultLayoutProps): ReactNode {
  const { t, i18n } = useTranslation();
  const runAction = useScreenAction();
  const { id, options, vehicle } = calculation;
  return (
    <Screen testID="result-screen">
      <ScreenHeader
        testID="result"
        title={formatTripTitle(calculation)}
        subtitle={joinDetails(
          describeTripType(t, options),
          vehicle.name,
          t(`fuel.${vehicle.fuelType}`),
        )}
      >
        {isSaved && <FavouriteButton testID="result-favourite" calculation={calculation} />}
        <ShareButton testID="result-share" createText={() => createResultText(i18n, calculation)} />
      </ScreenHeader>
      <ScreenBody>
        {children}
        <Button
          testID="result-compare"
          variant="outlined"
          label={t("result.compare")}
          onPress={() => runAction(() => router.push({ pathname: "/compare", params: { id } }))}
        />
      </ScreenBody>
    </Screen>
  );
}
