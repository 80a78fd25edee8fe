import { LANGUAGES, THEME_PREFERENCES } from "@yolluk/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Field, Screen, ScreenBody, ScreenHeader, SegmentedPicker } from "@/components";
import { updateSettings, useSettings } from "@/data/settings";

import { AboutSection } from "./AboutSection";
import { DefaultDaysSection } from "./DefaultDaysSection";
import { DefaultPricesSection } from "./DefaultPricesSection";
import { ProSection } from "./ProSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Screen testID="settings-screen">
      <ScreenHeader testID="settings" title={t("settings.title")} />
      <ScreenBody>
        <Card content="blocks">
          <Field testID="settings-theme" label={t("settings.theme")}>
            <SegmentedPicker
              label={t("settings.theme")}
              options={THEME_PREFERENCES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
                testID: `settings-theme-${value}`,
              }))}
              value={settings.theme}
              onChange={(theme) => updateSettings({ theme })}
            />
          </Field>
          <Field testID="settings-language" label={t("settings.language")}>
            <SegmentedPicker
              label={t("settings.language")}
              options={LANGUAGES.map((value) => ({
                value,
                label: t(`settings.languages.${value}`),
                testID: `settings-language-${value}`,
              }))}
              value={settings.language}
              onChange={(language) => updateSettings({ language })}
            />
          </Field>
        </Card>
        <DefaultDaysSection />
        <DefaultPricesSection />
        <ProSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
