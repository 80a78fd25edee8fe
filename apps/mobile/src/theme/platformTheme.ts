import type { ThemePreference } from "@yolluk/domain";
import { PALETTES, type ColorScheme } from "@yolluk/tokens";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Themes what the system draws: the keyboard, the share sheet and the window background. */
export function applyPlatformTheme(preference: ThemePreference, scheme: ColorScheme): void {
  Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  void setBackgroundColorAsync(PALETTES[scheme].screen);
}
