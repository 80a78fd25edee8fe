import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./appDriver";
import { serveExport } from "./server";

export { buildVehicle } from "@yolluk/domain/test-support";
export * from "../../apps/mobile/test-support/storedTexts";
export { expect };

/** Adds an `app` fixture, which also fails a test if the page throws an uncaught error. */
export const test = baseTest.extend({
  exportDirectory: ["dev/dist", { option: true }],
  app: async ({ page, exportDirectory }, provideFixture) => {
    const { url, server } = await serveExport(exportDirectory);
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await provideFixture(new AppDriver(page, url));
    server.close();
    expect(pageErrors).toEqual([]);
  },
});
