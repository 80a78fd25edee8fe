import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/server";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    launchOptions: { executablePath: findChromium() },
  },
});
