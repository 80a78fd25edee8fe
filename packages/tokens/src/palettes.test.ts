import { describe, expect, it } from "vitest";
import { hex as getContrastRatio } from "wcag-contrast";

import { PALETTES } from "./palettes";

const SURFACES = ["screen", "card", "inset", "primaryTint"];

const TEXT_BACKGROUNDS = {
  text: SURFACES,
  textSecondary: SURFACES,
  primary: SURFACES,
  danger: [...SURFACES, "dangerTint"],
  notice: [...SURFACES, "noticeTint"],
  onPrimary: ["primary", "notice"],
  totalText: ["totalCard"],
  totalTextSecondary: ["totalCard"],
  totalFuel: ["totalCard"],
};

const GRAPHIC_BACKGROUNDS = { outline: ["screen", "card"], totalToll: ["totalCard"] };

function listPairs(backgroundsByRole) {
  return Object.entries(backgroundsByRole).flatMap(([role, backgrounds]) =>
    backgrounds.map((background) => [role, background]),
  );
}

describe.each(Object.entries(PALETTES))("%s palette", (_scheme, palette) => {
  it.each(listPairs(TEXT_BACKGROUNDS))(
    "%s text on %s has a contrast of 4.5",
    (role, background) => {
      expect(getContrastRatio(palette[role], palette[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(listPairs(GRAPHIC_BACKGROUNDS))("%s on %s has a contrast of 3", (role, background) => {
    expect(getContrastRatio(palette[role], palette[background])).toBeGreaterThanOrEqual(3);
  });
});
