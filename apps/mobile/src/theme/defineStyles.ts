import { PALETTES, type Palette } from "@yolluk/tokens";
import { StyleSheet } from "react-native";

import { useAppColorScheme } from "./themeContext";

/** Builds a style sheet for each palette and returns a hook that selects the current one. */
export function defineStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (palette: Palette) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets = {
    light: StyleSheet.create<T>(buildStyles(PALETTES.light)),
    dark: StyleSheet.create<T>(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): T {
    return sheets[useAppColorScheme()];
  };
}
