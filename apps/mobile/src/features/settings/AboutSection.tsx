import { DATASET_META } from "@yolluk/roads/meta";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, RowContent, Section, SectionNote } from "@/components";
import { formatDate } from "@/i18n/dates";

import appConfig from "../../../app.json";

export function AboutSection(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Section title={t("settings.about")}>
      <Card testID="settings-about">
        <RowContent title={t("settings.version")} value={appConfig.expo.version} />
        <Divider />
        <RowContent
          title={t("settings.tariffValidFrom")}
          value={formatDate(DATASET_META.validFrom, i18n.language)}
        />
        <Divider />
        <RowContent
          title={t("settings.tariffChecked")}
          value={formatDate(DATASET_META.lastCheckedOn, i18n.language)}
        />
      </Card>
      <SectionNote text={t("settings.credits")} />
    </Section>
  );
}
