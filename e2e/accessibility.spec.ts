import { expect, test } from "./support/fixtures";
import { findAxeViolations, findSmallTargets } from "./support/pageChecks";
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
