export type ColorScheme = "light" | "dark";

const lightPalette = {
  screen: "#F7F5EF",
  card: "#FFFFFF",
  inset: "#ECE9E0",
  line: "#DDD9CE",
  /** Boundary of inputs and of switches that are off. */
  outline: "#838C86",
  text: "#1B2420",
  textSecondary: "#59635D",
  primary: "#0B6B47",
  onPrimary: "#FFFFFF",
  primaryTint: "#E3F1E9",
  notice: "#8F5400",
  noticeTint: "#FCF0D9",
  danger: "#B3261E",
  dangerTint: "#FBE9E7",
  totalCard: "#0B4A33",
  totalText: "#FFFFFF",
  totalTextSecondary: "#BFDDCE",
  totalFuel: "#7FDDB0",
  totalToll: "#F5BE5B",
  scrim: "#0A0E0CA3",
  shadow: "#1B242014",
};

export type ColorRole = keyof typeof lightPalette;
export type Palette = Record<ColorRole, string>;

const darkPalette: Palette = {
  screen: "#111614",
  card: "#1B221F",
  inset: "#262F2B",
  line: "#323C37",
  outline: "#75827B",
  text: "#ECF1ED",
  textSecondary: "#A3AFA8",
  primary: "#5CCB98",
  onPrimary: "#08231A",
  primaryTint: "#193328",
  notice: "#F0BC62",
  noticeTint: "#33280F",
  danger: "#F2A09A",
  dangerTint: "#3A1E1C",
  totalCard: "#153A2B",
  totalText: "#ECF1ED",
  totalTextSecondary: "#A9CBBA",
  totalFuel: "#5CCB98",
  totalToll: "#F0BC62",
  scrim: "#000000B8",
  shadow: "#00000000",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
