/** A 4-point grid. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADII = { control: 10, card: 14, panel: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Width of the app's column in a wide window. */
export const MAX_CONTENT_WIDTH = 480;

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Cap on the system font scale. */
  maxScale: number;
}

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  figure: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.5, maxScale: 1 },
  brand: { fontFamily: bold, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  headline: { fontFamily: semibold, fontSize: 18, lineHeight: 24, maxScale: 1.6 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22, maxScale: 1.8 },
  emphasis: { fontFamily: semibold, fontSize: 15, lineHeight: 22, maxScale: 2 },
  regular: { fontFamily: regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  overline: { fontFamily: semibold, fontSize: 11, lineHeight: 16, letterSpacing: 0.5, maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
