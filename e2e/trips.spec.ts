// Whole trips on the bundled road data.
import { buildVehicle, expect, test } from "./support/fixtures";

const vehicles = [buildVehicle({ consumptionL100: 7.3, fuelPriceKurus: 59_33 })];

test.beforeEach(({ app }) => app.launchApp({ vehicles }));

for (const [fromId, toId, minKm, maxKm, toll] of [
  ["istanbul", "ankara", 435, 460, "397,00 TL"],
  ["istanbul-kadikoy", "ankara", 425, 450, "338,00 TL"],
  ["istanbul", "izmir", 470, 500, "3.003,00 TL"],
]) {
  test(`${fromId} to ${toId} has ${toll} of tolls`, async ({ app }) => {
    await app.calculateTrip(fromId, toId);
    await app.expectText("result-toll", toll);
    const distanceKm = await app.readInteger("result-distance");
    expect(distanceKm).toBeGreaterThanOrEqual(minKm);
    expect(distanceKm).toBeLessThanOrEqual(maxKm);
  });
}

test("a toll-free trip says so and has no route chooser", async ({ app }) => {
  await app.calculateTrip("antalya", "antalya-alanya");
  await app.expectText("result-sections", /No toll roads on this route/);
  await app.expectCount(/^result-route-/, 0);
});

test("places with one centre ask for a distance", async ({ app }) => {
  await app.calculateTrip("aydin", "aydin-efeler");
  await app.tapControls("result-shared-centre-action");
  await app.typeText("overrides-dialog-distance", "4,5");
  await app.tapControls("overrides-dialog-save");
  await app.expectText("result-distance", "4,5 km");
});

test("a class 5 vehicle crosses by Yavuz Sultan Selim", async ({ app }) => {
  await app.launchApp({ vehicles: [buildVehicle({ tollClass: 5 })] });
  await app.calculateTrip("istanbul", "ankara");
  await app.expectText("result-sections", /Yavuz Sultan Selim/);
});

for (const option of ["fastest", "stateTolls", "noTolls"]) {
  test(`a round trip to Bodrum for four adds up on ${option}`, async ({ app }) => {
    await app.tapControls("home-round-trip");
    await app.calculateTrip("istanbul", "mugla-bodrum");
    await app.tapControls(...Array(3).fill("result-people-increase"), `result-route-${option}`);
    await expect(app.findElement(`result-route-${option}`)).toBeChecked();

    const rowTexts = await app.findElement(/^result-section-\d+-price$/).allInnerTexts();
    const rowSum = rowTexts.reduce((sum, text) => sum + Number(text.replace(/\D/g, "")), 0);
    const total = await app.readInteger("result-total");
    expect(await app.readInteger("result-toll")).toBe(rowSum);
    expect(await app.readInteger("result-fuel")).toBe(total - rowSum);
    expect(await app.readInteger(`result-route-${option}-total`)).toBe(total);
    expect(await app.readInteger("result-per-person")).toBe(Math.ceil(total / 4));
  });
}

test.describe("a commute from Kadıköy to Gebze", () => {
  test.beforeEach(async ({ app }) => {
    await app.tapControls("home-commute");
    await app.calculateTrip("istanbul-kadikoy", "kocaeli-gebze");
  });

  test("costs exactly 22 times the day shown", async ({ app }) => {
    expect(await app.readInteger("result-monthly")).toBe(
      22 * (await app.readInteger("result-total")),
    );
  });

  test("does not depend on the one-way toggle", async ({ app }) => {
    const monthly = await app.readInteger("result-monthly");
    await app.tapControls(
      "result-back",
      "home-commute",
      "home-round-trip",
      "home-commute",
      "home-calculate",
    );
    expect(await app.readInteger("result-monthly")).toBe(monthly);
  });

  test("follows a typed distance in every dependent figure", async ({ app }) => {
    await app.tapControls("result-overrides");
    await app.typeText("overrides-dialog-distance", "55");
    await app.tapControls("overrides-dialog-save");
    await app.expectText("result-distance", "110 km");
    await app.expectText("result-litres", "8,03 L");
    await app.expectText("result-fuel", "476,42 TL");
    await app.expectText("result-working", "574,42 TL a day × 22 days 473,4 kg CO₂ a month");
    await app.expectText("result-monthly", "12.637,24 TL");
  });

  test("is one tap from the next launch", async ({ app }) => {
    const monthly = await app.readInteger("result-monthly");
    await app.openPath("/");
    await app.tapControls("home-calculate");
    expect(await app.readInteger("result-monthly")).toBe(monthly);
  });
});
