import { buildHistory, buildVehicles, expect, test, TRIP } from "./support/fixtures";

const DATA = { vehicles: buildVehicles(2), trip: TRIP, history: buildHistory(8) };

test.describe("a double tap", () => {
  async function tapTwice(app, testID) {
    await app.findElement(testID).dblclick({ delay: 40 });
  }

  test("on Calculate gives one Result and one entry", async ({ app }) => {
    await app.launchApp(DATA);
    await tapTwice(app, "home-calculate");
    await app.tapControls("result-back");
    await app.expectVisible("home-screen");
    expect(await app.listStoredEntryIds()).toHaveLength(9);
  });

  test("on History does not open the row that appears under it", async ({ app }) => {
    await app.launchApp(DATA);
    await tapTwice(app, "home-history");
    await app.tapControls("history-back");
    await app.expectVisible("home-screen");
  });

  test("on Delete removes one entry", async ({ app }) => {
    await app.launchApp({ ...DATA, path: "/history" });
    await tapTwice(app, "history-delete-entry-7");
    expect(await app.listStoredEntryIds()).toHaveLength(7);
  });

  test("on Save adds one vehicle", async ({ app }) => {
    await app.launchApp({ path: "/vehicles", vehicles: buildVehicles(1) });
    await app.tapControls("vehicles-add");
    await app.typeText("vehicle-name", "Clio");
    await app.typeText("vehicle-consumption", "6");
    await tapTwice(app, "vehicle-save");
    await app.expectCount(/^vehicles-row-/, 2);
  });

  test("on a stepper counts twice", async ({ app }) => {
    await app.launchApp({ trip: { commute: true } });
    await tapTwice(app, "home-days-increase");
    await expect(app.findElement("home-days")).toHaveValue("24");
  });
});

test("a swipe deletes a history entry, and Undo restores it", async ({ app, page }) => {
  await app.launchApp({ ...DATA, path: "/history" });
  const row = await app.findElement("history-row-entry-7").boundingBox();
  await page.mouse.move(row.x + row.width - 10, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 10, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await app.expectVisible("toast-action");
  expect(await app.listStoredEntryIds()).not.toContain("entry-7");
  await app.tapControls("toast-action");
  await app.expectVisible("history-row-entry-7");
});

test("scrolling History reaches the oldest page", async ({ app }) => {
  await app.launchApp({ history: buildHistory(110), path: "/history" });
  await expect(async () => {
    await app.findElement("history-list").evaluate((list) => list.scrollBy(0, 5000));
    expect(await app.findElement("history-row-entry-0").count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test("a long press on a vehicle offers edit and delete", async ({ app }) => {
  await app.launchApp({ ...DATA, path: "/vehicles" });
  await app.findElement("vehicles-row-vehicle-2").click({ delay: 700 });
  await app.expectText("actions-dialog", /Car 2/);
});

test.describe("the vehicle sheet", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp(DATA);
    await app.tapControls("home-vehicle");
  });

  test("switches the vehicle and closes", async ({ app }) => {
    await app.tapControls("switcher-row-vehicle-2");
    await app.expectCount("switcher-sheet", 0);
    await app.expectText("home-vehicle", /Car 2/);
  });

  test("closes on a tap outside", async ({ app, page }) => {
    await app.findElement("switcher-row-vehicle-2").hover();
    await page.mouse.click(200, 50);
    await app.expectCount("switcher-sheet", 0);
  });

  test("applies the free limit", async ({ app }) => {
    await app.tapControls("switcher-add");
    await app.expectVisible("paywall-screen");
  });
});

test("Share copies the text where there is no share sheet", async ({ app, context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => {
    navigator.share = undefined;
  });
  await app.launchApp({ ...DATA, path: "/history/entry-0" });
  await app.tapControls("result-share");
  await app.expectText("toast", "Copied to the clipboard");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("İstanbul → Ankara");
});
