// The product's twelve acceptance checks. Checks 3 to 5 run on the fixture road network, check 10
// on the browser's share interface, and check 11 on the billing stand-in.
import { PALETTES } from "@yolluk/tokens";

import { buildHistory, buildVehicle, buildVehicles, expect, test, TRIP } from "./support/fixtures";
import { findForeignColours } from "./support/pageChecks";
import { inspectEveryScreen, TOUR_DATA } from "./support/screenTour";

const FIXTURE_ROADS = { switches: { roads: "fixture" } };
const READY = { vehicles: [buildVehicle()], trip: TRIP };

test("1. First launch", async ({ app }) => {
  await app.launchApp();
  await app.expectText("home-vehicle", /Add a vehicle/);
  await expect(app.findElement("home-calculate")).toBeDisabled();
  await app.tapControls("home-history");
  await app.expectText("history-empty", /No calculations yet/);
});

test("2. Add a vehicle", async ({ app }) => {
  await app.launchApp();
  await app.tapControls("home-vehicle");
  await app.submitVehicleForm({ consumption: "0.5" });
  await app.expectText("vehicle-consumption-error", "Must be between 1 and 40.");
  await app.openPath("/vehicles");
  await app.expectVisible("vehicles-empty");
});

test("3. Trip result", async ({ app }) => {
  await app.launchApp(FIXTURE_ROADS);
  await app.tapControls("home-tolls", "home-vehicle");
  await app.submitVehicleForm({ consumption: "6", price: "40" });
  await app.calculateTrip("istanbul", "ankara");
  await app.expectText("result-distance", "450 km");
  await app.expectText("result-litres", "27 L");
  await app.expectText("result-total", "1.080,00 TL");
  await app.expectText("result-per-km", "2,40 TL/km");
  await app.expectText("result-co2", "72,4 kg");
});

test("4. Round trip with tolls", async ({ app }) => {
  await app.launchApp({ ...FIXTURE_ROADS, ...READY });
  await app.tapControls("home-round-trip", "home-calculate");
  await app.expectText("result-toll", "300,00 TL");
  await app.expectText("result-total", "2.460,00 TL");
});

test("5. Commute", async ({ app }) => {
  await app.launchApp({ ...FIXTURE_ROADS, vehicles: [buildVehicle({ consumptionL100: 5 })] });
  await app.calculateTrip("ankara", "kirikkale");
  await app.expectText("result-total", "100,00 TL");
  await app.tapControls("result-back", "home-commute");
  await app.typeText("home-days", "20");
  await app.tapControls("home-calculate");
  await app.expectText("result-monthly", "4.000,00 TL");
});

test("6. Vehicle limit", async ({ app }) => {
  await app.launchApp({ vehicles: buildVehicles(2) });
  await app.tapControls("home-vehicles", "vehicles-add");
  await app.expectVisible("paywall-screen");
});

test("7. History limit", async ({ app }) => {
  await app.launchApp({ ...READY, history: buildHistory(20) });
  await app.tapControls("home-calculate");
  await expect.poll(() => app.listStoredEntryIds()).not.toContain("entry-0");
  expect(await app.listStoredEntryIds()).toHaveLength(20);
});

test("8. Favourites", async ({ app }) => {
  await app.launchApp({ ...READY, history: buildHistory(20), path: "/history/entry-0" });
  await app.tapControls("result-favourite", "result-back", "home-calculate", "result-back");
  await app.tapControls("home-history", "history-filter-favourites");
  await app.expectCount(/^history-row-/, 1);
  await app.expectVisible("history-row-entry-0");
  expect(await app.listStoredEntryIds()).not.toContain("entry-1");
});

test("9. Compare", async ({ app }) => {
  const vehicles = [buildVehicle(), buildVehicle({ id: "van", name: "Van", consumptionL100: 9 })];
  await app.launchApp({ ...FIXTURE_ROADS, trip: TRIP, vehicles });
  await app.tapControls("home-compare");
  await app.expectText("compare-column-a", /Egea/);
  await app.expectText("compare-column-b", /Van/);
  await expect(app.findElement("compare-chart").locator("svg rect")).toHaveCount(6);
  await app.expectText("compare-difference", "B costs 540,00 TL (43,9%) more than A.");
});

test("10. Share", async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
    };
  });
  await app.launchApp({ ...FIXTURE_ROADS, ...READY });
  await app.tapControls("home-calculate", "result-share");
  expect((await page.evaluate(() => window.sharedText)).split("\n")).toEqual(
    expect.arrayContaining([
      "İstanbul → Ankara",
      "Vehicle: Egea (Diesel, 6 L/100 km, 40,00 TL/L)",
      "Fuel: 1.080,00 TL (27 L)",
      "Tolls: 150,00 TL",
      "CO₂: 72,4 kg",
      "Total: 1.230,00 TL",
      expect.stringContaining("Tariffs last checked"),
    ]),
  );
});

test("11. Pro purchase", async ({ app }) => {
  await app.launchApp({ vehicles: buildVehicles(2) });
  await app.expectVisible("home-ad");
  await app.tapControls(
    "home-vehicles",
    "vehicles-add",
    "paywall-product-pro_lifetime",
    "paywall-buy",
  );
  await app.tapControls("vehicles-add");
  await app.submitVehicleForm();
  await app.expectCount(/^vehicles-row-/, 3);
  await app.tapControls("vehicles-back");
  await app.expectVisible("home-screen");
  await app.expectCount("home-ad", 0);

  await app.tapControls("dev-open", "dev-reinstall");
  await app.expectVisible("home-ad");
  await app.tapControls("home-settings", "settings-restore");
  await app.expectText("settings-pro-status", /Pro is active/);
});

for (const [theme, systemScheme] of [
  ["dark", "light"],
  ["light", "dark"],
]) {
  test(`12. Dark mode: the app ${theme} on a ${systemScheme} system`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme: systemScheme });
    await app.launchApp(TOUR_DATA);
    await app.tapControls("home-settings", `settings-theme-${theme}`, "settings-back");
    expect(await inspectEveryScreen(app, () => findForeignColours(page, PALETTES[theme]))).toEqual(
      [],
    );
  });
}
