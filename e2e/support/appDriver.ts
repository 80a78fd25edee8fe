import { expect } from "@playwright/test";
import { findPlace } from "@yolluk/roads/places";

import { buildStoredTexts } from "../../apps/mobile/test-support/storedTexts";

/** Drives the app through its test ids, as a user would. */
export class AppDriver {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  /** Fills the device storage, and the dev entry's switches, without starting the app. */
  async seedStorage({ switches = {}, ...data }) {
    const texts = { ...buildStoredTexts(data), "yolluk-dev/switches": JSON.stringify(switches) };
    await this.page.goto(`${this.origin}/metadata.json`);
    await this.page.evaluate((entries) => {
      Object.assign(localStorage, entries);
    }, texts);
  }

  async launchApp({ path = "/", ...data } = {}) {
    await this.seedStorage(data);
    await this.openPath(path);
  }

  async openPath(path) {
    await this.page.goto(`${this.origin}${path}`);
  }

  /** Earlier screens of the stack stay in the DOM, hidden. */
  findElement(testID) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  async tapControls(...testIDs) {
    for (const testID of testIDs) await this.findElement(testID).first().click();
  }

  async typeText(testID, text) {
    await this.findElement(testID).fill(text);
  }

  async expectText(testID, text) {
    await expect(this.findElement(testID)).toHaveText(text);
  }

  async expectVisible(testID) {
    await expect(this.findElement(testID)).toBeVisible();
  }

  async expectCount(testID, count) {
    await expect(this.findElement(testID)).toHaveCount(count);
  }

  /** Reads the digits of a figure: kuruş for an amount, kilometres for a whole distance. */
  async readInteger(testID) {
    return Number((await this.findElement(testID).innerText()).replace(/\D/g, ""));
  }

  async pickPlace(controlID, placeId) {
    await this.tapControls(controlID);
    await this.typeText("picker-search", findPlace(placeId).name);
    await this.tapControls(`picker-row-${placeId}`);
  }

  async calculateTrip(fromId, toId) {
    await this.pickPlace("home-from", fromId);
    await this.pickPlace("home-to", toId);
    await this.tapControls("home-calculate");
  }

  async submitVehicleForm({ name = "Egea", consumption = "6", price = "40" } = {}) {
    await this.typeText("vehicle-name", name);
    await this.tapControls("vehicle-fuel-diesel");
    await this.typeText("vehicle-consumption", consumption);
    await this.typeText("vehicle-price", price);
    await this.tapControls("vehicle-save");
  }

  listStoredEntryIds() {
    return this.page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith("yolluk/history/"))
        .flatMap((key) => JSON.parse(localStorage[key]).records.map(({ id }) => id)),
    );
  }
}
