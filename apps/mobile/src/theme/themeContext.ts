import { PALETTES, type ColorScheme, type Palette } from "@yolluk/tokens";
import { createContext, useContext } from "react";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
