import { buildVehicle } from "@yolluk/domain/test-support";
import { createFixturePlanner } from "@yolluk/roads/fixture";
import { Share } from "react-native";

import {
  expectAbsent,
  expectText,
  expectVisible,
  pressControl,
  renderApp,
  screen,
  typeText,
} from "@test/renderApp";
import { buildHistory, TRIP } from "@test/storedTexts";

async function renderResult({ trip, vehicle, ...data } = {}) {
  await renderApp({
    vehicles: [buildVehicle(vehicle)],
    trip: { ...TRIP, ...trip },
    services: { routePlanner: createFixturePlanner() },
    ...data,
  });
  await pressControl("home-calculate");
}

async function typeOverride(field, text) {
  await pressControl("result-overrides");
  await typeText(`overrides-dialog-${field}`, text);
  await pressControl("overrides-dialog-save");
}

async function captureSharedText(controlID, action = Share.sharedAction) {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action });
  await pressControl(controlID);
  return shareSpy.mock.lastCall[0].message;
}

it("lists each section of a round trip once, with × 2", async () => {
  await renderResult({ trip: { roundTrip: true } });
  expectText("result-section-0", "100,00 TL × 2");
  expectText("result-section-0-price", "200,00 TL");
  expectAbsent("result-section-2");
});

it("does not call a tolled route toll-free when tolls are off", async () => {
  await renderResult({ trip: { includeTolls: false } });
  expectText("result-sections", "Tolls not included");
  expect(screen.queryByText("No toll roads on this route")).toBeNull();
});

it.each([
  [true, "Tariffs last checked: 1 January 2020. Prices may have risen since."],
  [false, "Tariffs last checked: 1 January 2020"],
])("warns of old tariffs only on a tolled result (tolls: %s)", async (includeTolls, expected) => {
  const planner = createFixturePlanner();
  const routePlanner = { ...planner, meta: { ...planner.meta, lastCheckedOn: "2020-01-01" } };
  await renderResult({ trip: { includeTolls }, services: { routePlanner } });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe("typed figures", () => {
  beforeEach(() => renderResult());

  it("replaces the sections with a typed toll", async () => {
    await typeOverride("toll", "1.170,50");
    expectText("result-section-0", "Your toll");
    expectText("result-total", "2.250,50 TL");
  });

  it("returns to the route's figures", async () => {
    await typeOverride("distance", "100");
    await pressControl("result-overrides-reset");
    expectText("result-distance", "450 km");
  });

  it.each([
    ["distance", "0", "between 1 and 5.000"],
    ["distance", "5.001", "between 1 and 5.000"],
    ["toll", "50.000,01", "between 0 and 50.000"],
  ])("refuses the %s %s", async (field, text, message) => {
    await typeOverride(field, text);
    expectText(`overrides-dialog-${field}-error`, message);
  });
});

describe("sharing", () => {
  const name = "Babam'ın <Doblo> & {{x}} $t(y)";

  it("keeps a vehicle name unchanged on screen and in the result text", async () => {
    await renderResult({ vehicle: { name } });
    expectText("result-subtitle", name);
    expect(await captureSharedText("result-share")).toContain(`Vehicle: ${name} (`);
  });

  it("keeps a vehicle name unchanged in the comparison text", async () => {
    await renderResult({ vehicle: { name } });
    await pressControl("result-compare");
    expect(await captureSharedText("compare-share")).toContain(`B: ${name} (`);
  });

  it("includes the month of a commute", async () => {
    await renderResult({ trip: { commute: true, daysPerMonth: 10 } });
    expect(await captureSharedText("result-share")).toContain("Monthly cost: 24.600,00 TL");
  });

  it("includes the per-person figure", async () => {
    await renderResult();
    await pressControl("result-people-increase");
    expect(await captureSharedText("result-share")).toContain("Per person: 615,00 TL (2 people)");
  });

  it("shows no message when the sheet is dismissed", async () => {
    await renderResult();
    await captureSharedText("result-share", Share.dismissedAction);
    expectAbsent("toast");
  });
});

describe("when the free history holds only favourites", () => {
  beforeEach(() => renderResult({ history: buildHistory(20, () => true) }));

  it("offers Pro", async () => {
    await pressControl("result-unsaved-action");
    expectVisible("paywall-screen");
  });

  it("still shares", async () => {
    expect(await captureSharedText("result-share")).toContain("Total: 1.230,00 TL");
  });

  it("still compares", async () => {
    await pressControl("result-compare");
    expectText("compare-total-a", "1.230,00 TL");
  });
});

describe("between places that share a centre", () => {
  beforeEach(() => renderResult({ trip: { fromId: "aydin", toId: "aydin-efeler" }, services: {} }));

  it("warns in the shared text", async () => {
    expect(await captureSharedText("result-share")).toContain("share a centre");
  });

  it("warns in Compare", async () => {
    await pressControl("result-compare");
    expectVisible("compare-shared-centre");
  });
});
