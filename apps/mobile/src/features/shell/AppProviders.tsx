import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { useSettings } from "@/data/settings";
import { I18N_INSTANCES } from "@/i18n/setup";
import { ColorSchemeContext } from "@/theme/themeContext";

/** Provides the colour scheme and the language that the settings select. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ColorSchemeContext value={preference === "system" ? systemScheme : preference}>
      <I18nextProvider i18n={I18N_INSTANCES[language]}>{children}</I18nextProvider>
    </ColorSchemeContext>
  );
}
