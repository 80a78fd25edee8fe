import type { ThemePreference } from "@yolluk/domain";
import type { ColorScheme } from "@yolluk/tokens";

/** Themes the page behind the app. `public/index.html` styles this attribute. */
export function applyPlatformTheme(_preference: ThemePreference, scheme: ColorScheme): void {
  document.documentElement.dataset.theme = scheme;
}
