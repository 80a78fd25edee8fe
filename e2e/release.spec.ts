// Runs against the release export, which has no stand-ins.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "./support/fixtures";

const EXPORT_DIRECTORY = "apps/mobile/dist";

test.use({ exportDirectory: EXPORT_DIRECTORY });

function readBundles(exportDirectory, platform) {
  const directory = join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .map((name) => readFileSync(join(directory, name), "latin1"))
    .join("");
}

/** One string from each stand-in, from the switch panel and from its storage. */
const DEV_MARKERS = [
  "Billing switch is",
  "Catalog switch is",
  "Tourneo Courier",
  "Developer switches",
  "yolluk-dev/",
  "createFakeAdSlot",
  "createFixturePlanner",
];

function listDevMarkers(bundle) {
  return DEV_MARKERS.filter((marker) => bundle.includes(marker));
}

test("the dev export contains every dev marker", () => {
  expect(listDevMarkers(readBundles("dev/dist", "web"))).toEqual(DEV_MARKERS);
});

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} release contains the app and nothing from dev/`, () => {
    const bundle = readBundles(EXPORT_DIRECTORY, platform);
    expect(bundle.includes("home-calculate")).toBe(true);
    expect(listDevMarkers(bundle)).toEqual([]);
  });
}

test.describe("the native configuration", () => {
  let nativeConfig;

  test.beforeAll(() => {
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
    const output = execSync("npx expo config --type introspect --json", {
      cwd: "apps/mobile",
      env,
    });
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test("requests no Android permission", () => {
    const permissions = nativeConfig.android.manifest.manifest["uses-permission"];
    expect(permissions.filter(({ $ }) => $["tools:node"] !== "remove")).toEqual([]);
  });

  test("requests no iOS permission", () => {
    expect(
      Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ).toEqual([]);
  });

  test("raises the Android storage limit", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });
});

async function completeFirstCalculation(app) {
  await app.tapControls("home-vehicle");
  await app.submitVehicleForm();
  await app.calculateTrip("istanbul", "ankara");
  await app.expectText("result-toll", "397,00 TL");
}

test("a whole calculation makes no request outside the app's origin", async ({ app, page }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await app.launchApp();
  await completeFirstCalculation(app);
  expect([...origins]).toEqual([app.origin]);
});

test("a whole calculation works offline", async ({ app, context }) => {
  await app.launchApp();
  await app.expectVisible("home-screen");
  await context.setOffline(true);
  await completeFirstCalculation(app);
});

test("the Paywall reports the store as unavailable", async ({ app }) => {
  await app.launchApp({ path: "/paywall" });
  await app.expectText("paywall-unavailable", /Store unavailable, try later/);
});

test("Home has no ad and no dev panel", async ({ app }) => {
  await app.launchApp();
  await app.tapControls("home-commute");
  await app.expectCount(/^(home-ad|dev-open)$/, 0);
});

test("the vehicle form takes a typed make and model", async ({ app }) => {
  await app.launchApp({ path: "/vehicles" });
  await app.tapControls("vehicles-add");
  await app.expectText("vehicle-make-hint", "Offline – enter manually");
  await app.typeText("vehicle-make", "Anadol");
  await app.typeText("vehicle-model", "A1");
  await app.submitVehicleForm();
  await app.expectText(/^vehicles-row-/, /Anadol A1/);
});
