import { createDefaultSettings, settingsSchema } from "@yolluk/domain";
import { getLocales } from "expo-localization";

import { createFieldStore } from "./storage/fieldStore";
import { SETTINGS_KEY } from "./storage/keys";

export const {
  useFields: useSettings,
  loadFields: loadSettings,
  updateFields: updateSettings,
} = createFieldStore(
  SETTINGS_KEY,
  settingsSchema.partial().strict(),
  createDefaultSettings(getLocales()[0].languageCode),
);
