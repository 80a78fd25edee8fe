import { TEXT_VARIANTS } from "@yolluk/tokens";

import { expect, test } from "./support/fixtures";
import { findAxeViolations, findOverflowingText, findSmallTargets } from "./support/pageChecks";
import { inspectEveryScreen, TOUR_DATA } from "./support/screenTour";

for (const settings of [
  { theme: "light", language: "tr" },
  { theme: "dark", language: "en" },
]) {
  test(`axe finds nothing serious in ${settings.theme}`, async ({ app }) => {
    await app.launchApp({ ...TOUR_DATA, settings });
    expect(await inspectEveryScreen(app, findAxeViolations)).toEqual([]);
  });
}

test("every target is at least 44 points", async ({ app }) => {
  await app.launchApp(TOUR_DATA);
  expect(await inspectEveryScreen(app, findSmallTargets)).toEqual([]);
});

/** A browser has no system font scale, so this enlarges each text to its variant's cap. */
async function findLargeTextOverflow(page) {
  await page.evaluate((variants) => {
    for (const { style } of document.querySelectorAll("[style*='Inter_']")) {
      const variant = variants.find(({ fontSize }) => style.fontSize === `${fontSize}px`);
      if (!variant) continue;
      // In rem, so that a second pass does not match it again.
      style.fontSize = `${(variant.fontSize * variant.maxScale) / 16}rem`;
      style.lineHeight = `${variant.lineHeight * variant.maxScale}px`;
    }
  }, Object.values(TEXT_VARIANTS));
  return findOverflowingText(page);
}

test("no text overflows at the largest font scale", async ({ app }) => {
  await app.launchApp({ ...TOUR_DATA, settings: { language: "tr" } });
  expect(await inspectEveryScreen(app, findLargeTextOverflow)).toEqual([]);
});

for (const [reducedMotion, expectedCount] of [
  ["no-preference", 1],
  ["reduce", 0],
]) {
  test(`a dialog opens with ${expectedCount} animations when motion is ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.addInitScript(() => {
      window.animationCount = 0;
      addEventListener("animationstart", () => window.animationCount++);
    });
    await app.launchApp(TOUR_DATA);
    await app.tapControls("home-price", "price-dialog-cancel");
    expect(await page.evaluate(() => window.animationCount)).toBe(expectedCount);
  });
}
