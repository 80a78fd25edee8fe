import { PALETTES } from "@yolluk/tokens";

import { buildVehicles, expect, test, TRIP } from "./support/fixtures";
import { findForeignColours, findOverflowingText } from "./support/pageChecks";
import { inspectEveryScreen, TOUR_DATA } from "./support/screenTour";

test("the theme follows a live change of the system's", async ({ app, page }) => {
  await app.launchApp();
  await app.expectVisible("home-screen");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect.poll(() => findForeignColours(page, PALETTES.dark)).toEqual([]);
});

for (const [theme, colorScheme] of [
  ["dark", "light"],
  ["system", "dark"],
]) {
  test(`a cold start with theme ${theme} on a ${colorScheme} system has no light frame`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await app.seedStorage({ settings: { theme } });
    await page.addInitScript(() => {
      window.paintedColours = new Set();
      requestAnimationFrame(function sampleFrame() {
        for (const element of document.querySelectorAll("body, div")) {
          if (element.offsetHeight === innerHeight)
            window.paintedColours.add(getComputedStyle(element).backgroundColor);
        }
        requestAnimationFrame(sampleFrame);
      });
    });
    await app.openPath("/");
    await app.expectVisible("home-ad");
    const colours = await page.evaluate(() => [...window.paintedColours]);
    expect(colours).toEqual(["rgb(17, 22, 20)", "rgba(0, 0, 0, 0)"]);
  });
}

test("the overflow check reports text that cannot wrap", async ({ app, page }) => {
  await app.launchApp(TOUR_DATA);
  await app.expectVisible("home-screen");
  await page.addStyleTag({ content: "div { white-space: nowrap !important }" });
  expect(await findOverflowingText(page)).toContain(`"${TOUR_DATA.vehicles[0].name}" overflows`);
});

for (const language of ["tr", "en"]) {
  test(`no text overflows at 320 points in ${language}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchApp({ ...TOUR_DATA, settings: { language } });
    expect(await inspectEveryScreen(app, findOverflowingText)).toEqual([]);
  });
}

test("Calculate is in view at launch on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp(TOUR_DATA);
  await app.expectVisible("home-ad");
  await expect(app.findElement("home-calculate")).toBeInViewport({ ratio: 1 });
});

test("turning commute on brings the days field into view on a small phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp({ vehicles: buildVehicles(1), trip: TRIP });
  await app.expectVisible("home-ad");
  await app.tapControls("home-commute");
  await expect(app.findElement("home-days")).toBeInViewport({ ratio: 1 });
});

test("a focused field and its error stay in view when the viewport shrinks", async ({
  app,
  page,
}) => {
  await app.launchApp({ path: "/vehicles/new" });
  await app.submitVehicleForm({ price: "0" });
  await expect(app.findElement("vehicle-price")).toBeFocused();
  await page.setViewportSize({ width: 390, height: 320 });
  await expect(app.findElement("vehicle-price-error")).toBeInViewport({ ratio: 1 });
  await expect(app.findElement("vehicle-price")).toBeInViewport({ ratio: 1 });
});

test.describe("on a Turkish device", () => {
  test.use({ locale: "tr-TR" });

  test("the app starts in Turkish", async ({ app }) => {
    await app.launchApp();
    await app.expectText("home-calculate", "Hesapla");
  });
});
