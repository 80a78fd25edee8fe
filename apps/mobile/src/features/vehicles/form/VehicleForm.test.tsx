import { buildVehicle } from "@yolluk/domain/test-support";

import { useVehicles } from "@/data/vehicles";
import { getToday } from "@/i18n/dates";
import { createDeferred, rejectRequest } from "@test/appData";
import {
  advanceTime,
  expectAbsent,
  expectText,
  expectVisible,
  pressControl,
  renderApp,
  screen,
  typeText,
} from "@test/renderApp";
import { buildVehicles, TRIP } from "@test/storedTexts";

async function submitForm(texts = {}) {
  for (const [name, text] of Object.entries({ name: "Clio", consumption: "6,5", ...texts })) {
    await typeText(`vehicle-${name}`, text);
  }
  await pressControl("vehicle-save");
}

function getVehicles() {
  return useVehicles.getState().vehicles;
}

describe("a new vehicle", () => {
  beforeEach(() => renderApp({ url: "/vehicles/new", trip: TRIP }));

  it.each([
    ["name", "   ", "Give the vehicle a name"],
    ["name", "x".repeat(41), "at most 40 characters"],
    ["consumption", "40,01", "between 1 and 40"],
    ["price", "1.080", "A dot before three digits"],
    ["price", "1e1", "only digits"],
    ["price", "0x10", "only digits"],
    ["price", "-5", "negative"],
    ["price", "", "Enter a number"],
    ["year", "1949", "between 1950 and"],
  ])("refuses the %s %j", async (field, text, message) => {
    await submitForm({ [field]: text });
    expectText(`vehicle-${field}-error`, message);
    expect(getVehicles()).toEqual([]);
  });

  it("returns to Home with the trip intact", async () => {
    await submitForm();
    expectText("home-vehicle", "Clio");
    expect(screen.getByTestId("home-calculate")).toBeEnabled();
  });

  it("refills the price, with the default's date, when the fuel changes", async () => {
    await pressControl("vehicle-fuel-diesel");
    await submitForm();
    expect(getVehicles()).toMatchObject([{ fuelPriceKurus: 94_97, fuelPriceDate: "2026-11-08" }]);
  });

  it("keeps a typed price when the fuel changes", async () => {
    await typeText("vehicle-price", "59,33");
    await pressControl("vehicle-fuel-lpg");
    await submitForm();
    expect(getVehicles()).toMatchObject([{ fuelPriceKurus: 59_33, fuelPriceDate: getToday() }]);
  });

  it("asks before Back discards typed text", async () => {
    await typeText("vehicle-name", "Clio");
    await pressControl("vehicle-back");
    await pressControl("discard-dialog-confirm");
    expectVisible("home-screen");
  });
});

it("saves an unedited vehicle unchanged", async () => {
  const vehicles = [buildVehicle({ fuelPriceKurus: 59_33, consumptionL100: 7.35, year: 2019 })];
  await renderApp({ url: "/vehicles/vehicle-1", vehicles });
  await pressControl("vehicle-save");
  expectAbsent("vehicle-screen");
  expect(getVehicles()).toEqual(vehicles);
});

it("applies the free limit to a form opened by a link", async () => {
  await renderApp({ url: "/vehicles/new", vehicles: buildVehicles(2) });
  await submitForm();
  expectVisible("paywall-screen");
  expect(getVehicles()).toHaveLength(2);
});

describe("make and model", () => {
  function renderWithCatalog(methods) {
    const vehicleCatalog = {
      listMakes: async () => ["Fiat", "Ford"],
      listModels: async (make) => [`${make} model`],
      ...methods,
    };
    return renderApp({ url: "/vehicles/new", services: { vehicleCatalog } });
  }

  it("saves a make and model from the catalogue", async () => {
    await renderWithCatalog();
    await pressControl("vehicle-make-option-Fiat");
    await pressControl("vehicle-model-option-Fiat model");
    await submitForm();
    expect(getVehicles()).toMatchObject([{ make: "Fiat", model: "Fiat model" }]);
  });

  it("clears the model when the make changes", async () => {
    await renderWithCatalog();
    await typeText("vehicle-make", "Fiat");
    await typeText("vehicle-model", "Egea");
    await typeText("vehicle-make", "Ford");
    expect(screen.getByTestId("vehicle-model")).toHaveDisplayValue("");
  });

  it("drops a late response for an earlier make", async () => {
    const responses = { Fiat: createDeferred(), Ford: createDeferred() };
    await renderWithCatalog({ listModels: (make) => responses[make].promise });
    await typeText("vehicle-make", "fiat");
    await typeText("vehicle-make", "ford");
    responses.Ford.resolve(["Focus"]);
    responses.Fiat.resolve(["Egea"]);
    await advanceTime();
    expectVisible("vehicle-model-option-Focus");
    expectAbsent("vehicle-model-option-Egea");
  });

  it("accepts typed text while the lookup runs", async () => {
    await renderWithCatalog({ listMakes: () => createDeferred().promise });
    await submitForm({ make: "Anadol", model: "A1" });
    expect(getVehicles()).toMatchObject([{ make: "Anadol", model: "A1" }]);
  });

  it("times out after 8 seconds", async () => {
    await renderWithCatalog({ listMakes: () => createDeferred().promise });
    await advanceTime(7_000);
    expectText("vehicle-make-hint", "Loading the list");
    await advanceTime(1_000);
    expectText("vehicle-make-hint", "Offline – enter manually");
  });

  it("reports an unreachable catalogue", async () => {
    await renderWithCatalog({ listMakes: rejectRequest });
    expectText("vehicle-make-hint", "Offline – enter manually");
  });
});
