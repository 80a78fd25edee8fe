import type { Calculation } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components";
import { setFavourite } from "@/data/currentResult";
import { playSelectionHaptic } from "@/theme/haptics";

export function FavouriteButton({
  testID,
  calculation,
}: {
  testID: string;
  calculation: Calculation;
}): ReactNode {
  const { t } = useTranslation();
  const { id, favourite } = calculation;
  return (
    <IconButton
      testID={testID}
      label={t(favourite ? "result.removeFavourite" : "result.addFavourite")}
      icon={favourite ? "star" : "star-outline"}
      color={favourite ? "notice" : "text"}
      onPress={() => {
        playSelectionHaptic();
        setFavourite(id, !favourite);
      }}
    />
  );
}
