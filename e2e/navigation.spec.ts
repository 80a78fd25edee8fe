import { buildHistory, buildVehicles, expect, test, TRIP } from "./support/fixtures";

const DATA = { vehicles: buildVehicles(1), trip: TRIP, history: buildHistory(30) };

for (const [path, screenName] of [
  ["/places?end=to", "picker"],
  ["/places?end=sideways&end=1", "picker"],
  ["/result?id=entry-0", "result"],
  ["/history", "history"],
  ["/history/entry-29", "result"],
  ["/vehicles", "vehicles"],
  ["/vehicles/new", "vehicle"],
  ["/vehicles/vehicle-1", "vehicle"],
  ["/compare", "compare"],
  ["/compare?id=entry-0", "compare"],
  ["/compare?from=van&to=van", "compare"],
  ["/compare?from=__proto__&to=%E0%A4%A", "compare"],
  ["/compare/places", "picker"],
  ["/paywall", "paywall"],
  ["/settings?x=1", "settings"],
]) {
  test(`${path} survives a direct link, a reload and Back`, async ({ app, page }) => {
    await app.launchApp({ ...DATA, path });
    await app.expectVisible(`${screenName}-screen`);
    await page.reload();
    await app.tapControls(`${screenName}-back`);
    await app.expectVisible("home-screen");
  });
}

for (const path of [
  "/nowhere",
  "/_sitemap",
  "/result",
  "/result?id=x&id=y",
  "/history/x",
  "/vehicles/x",
  "/compare?id=x",
]) {
  test(`${path} is reported as not found, with a way Home`, async ({ app }) => {
    await app.launchApp({ ...DATA, path });
    await app.tapControls("not-found-home");
    await app.expectVisible("home-screen");
  });
}

test("a link with an unknown place names the cause", async ({ app }) => {
  await app.launchApp({ ...DATA, path: "/compare?from=atlantis&to=van" });
  await app.expectText("compare-unknown-place", /not in the road data/);
});

test("choosing a place in Compare keeps its edits and leaves Home unchanged", async ({ app }) => {
  await app.launchApp(DATA);
  await app.tapControls("home-compare");
  await app.typeText("compare-consumption-b", "9");
  await app.pickPlace("compare-to", "van");
  await app.expectText("compare-to", /Van/);
  await expect(app.findElement("compare-consumption-b")).toHaveValue("9");
  await app.tapControls("compare-back");
  await app.expectText("home-to", /Ankara/);
});

test("reloading a Result adds no entry", async ({ app, page }) => {
  await app.launchApp({ ...DATA, history: [] });
  await app.tapControls("home-calculate");
  await page.waitForURL(/result/);
  await page.reload();
  await app.expectVisible("result-total");
  expect(await app.listStoredEntryIds()).toHaveLength(1);
});
