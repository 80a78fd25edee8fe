import type { Language } from "@yolluk/domain";
import { createInstance, type i18n } from "i18next";

import { en } from "./en";
import { tr, type Strings } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

function createI18n(language: Language, strings: Strings): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: strings } },
    initAsync: false,
    // The output is never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that the settings store alone holds the current language. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  tr: createI18n("tr", tr),
  en: createI18n("en", en),
};
