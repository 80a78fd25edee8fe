import { reviseCalculation } from "@yolluk/domain";
import { buildCalculation, buildVehicle } from "@yolluk/domain/test-support";
import { createFixturePlanner } from "@yolluk/roads/fixture";

import { findVehicle } from "@/data/vehicles";
import {
  expectAbsent,
  expectText,
  expectVisible,
  pressControl,
  renderApp,
  screen,
  typeText,
} from "@test/renderApp";
import { TRIP } from "@test/storedTexts";

describe("with one petrol car", () => {
  const car = buildVehicle({ fuelType: "petrol", consumptionL100: 7, fuelPriceKurus: 60_00 });
  const lpg = { fuelPriceKurus: 30_00, fuelPriceDate: "2027-01-01" };

  beforeEach(() =>
    renderApp({
      url: "/compare",
      vehicles: [car],
      trip: { ...TRIP, includeTolls: false },
      settings: { defaultPrices: { lpg } },
      services: { routePlanner: createFixturePlanner() },
    }),
  );

  it("starts side B on LPG at the profile's consumption", () => {
    expectText("compare-total-a", "1.890,00 TL");
    expectText("compare-difference", "B costs 945,00 TL (50,0%) less than A");
  });

  it("applies the LPG estimate in one tap", async () => {
    await pressControl("compare-lpg-b-action");
    expectText("compare-total-b", "1.181,25 TL");
  });

  it("does not write an edit to the profile", async () => {
    await typeText("compare-consumption-a", "10");
    expectText("compare-total-a", "2.700,00 TL");
    expect(findVehicle(car.id)).toEqual(car);
  });

  it("shows no figures for an invalid consumption", async () => {
    await typeText("compare-consumption-b", "0");
    expectText("compare-consumption-b-error", "between 1 and 40");
    expectAbsent("compare-difference");
  });

  it("keeps a typed consumption when the fuel changes", async () => {
    await typeText("compare-consumption-b", "9");
    await pressControl("compare-fuel-type-b");
    await pressControl("fuel-row-diesel");
    expect(screen.getByTestId("compare-consumption-b")).toHaveDisplayValue("9");
  });

  it("drops the LPG estimate when the fuel changes", async () => {
    await pressControl("compare-lpg-b-action");
    await pressControl("compare-fuel-type-b");
    await pressControl("fuel-row-diesel");
    expect(screen.getByTestId("compare-consumption-b")).toHaveDisplayValue("7");
  });

  it("requires the sides to differ", async () => {
    await pressControl("compare-fuel-type-b");
    await pressControl("fuel-row-petrol");
    expectText("compare-incomplete", "Both sides are the same");
  });

  it("compares months for a commute", async () => {
    await pressControl("compare-commute");
    expectText("compare-total-a", "83.160,00 TL");
  });

  it("gives the chart a text equivalent", () => {
    expect(screen.getByTestId("compare-chart")).toHaveAccessibleName(
      /Total: A 1.890,00 TL, B 945,00 TL/,
    );
  });
});

describe("from a result whose vehicle was deleted", () => {
  const overrides = { distanceKm: 100, tollKurus: 7_00 };
  const source = reviseCalculation(buildCalculation(), { overrides });
  const lorry = buildVehicle({ id: "lorry", name: "Lorry", tollClass: 5 });

  beforeEach(() =>
    renderApp({ url: `/compare?id=${source.id}`, history: [source], vehicles: [lorry] }),
  );

  it("uses the snapshot for side A", () => {
    expectText("compare-vehicle-a", "Egea");
  });

  it("shares the typed distance", () => {
    expectText("compare-distance-b", "100 km typed");
  });

  it("applies the typed toll to its own class only", () => {
    expectText("compare-toll-a", "7,00 TL typed");
    expect(screen.getByTestId("compare-toll-b")).not.toHaveTextContent(/typed/);
  });

  it("drops the typed figures on another route", async () => {
    await pressControl("compare-route-noTolls");
    expect(screen.queryByText(/typed/)).toBeNull();
  });
});

it("asks for a vehicle when there is none", async () => {
  await renderApp({ url: "/compare" });
  await pressControl("compare-add-vehicle");
  expectVisible("vehicle-screen");
});
