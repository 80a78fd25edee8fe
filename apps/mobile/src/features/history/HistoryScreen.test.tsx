import { buildCalculation, buildVehicle } from "@yolluk/domain/test-support";
import { createFixturePlanner } from "@yolluk/roads/fixture";

import { resetDevice } from "@test/appData";
import { device } from "@test/deviceStorage";
import {
  expectAbsent,
  expectText,
  expectVisible,
  fireNativeEvent,
  mountApp,
  pressControl,
  renderApp,
  screen,
} from "@test/renderApp";
import { buildHistory } from "@test/storedTexts";

it("deletes through a screen-reader action, with Undo", async () => {
  await renderApp({ url: "/history", history: buildHistory(1) });
  await fireNativeEvent(screen.getByTestId("history-row-entry-0"), "accessibilityAction", {
    actionName: "delete",
  });
  expectText("history-empty", "No calculations yet");
  await pressControl("toast-action");
  expectVisible("history-row-entry-0");
});

it("offers Retry when an older page cannot be read", async () => {
  await resetDevice({ history: buildHistory(26) });
  device.unreadableKeys = ["yolluk/history/0"];
  await mountApp("/history");
  device.unreadableKeys = [];
  await pressControl("history-error-action");
  expectVisible("history-row-entry-24");
});

describe("a saved result", () => {
  const entry = buildCalculation({ options: { includeTolls: false } });

  function renderEntry(vehicleFields, entryFields) {
    return renderApp({
      url: `/history/${entry.id}`,
      history: [{ ...entry, ...entryFields }],
      vehicles: [buildVehicle(vehicleFields)],
      services: { routePlanner: createFixturePlanner() },
    });
  }

  it("keeps its figures and cannot be edited", async () => {
    await renderEntry({ fuelPriceKurus: 50_00 });
    expectText("result-total", "1.080,00 TL");
    expectAbsent("result-overrides");
  });

  it("shows the change after Recalculate", async () => {
    await renderEntry({ fuelPriceKurus: 50_00 });
    await pressControl("result-recalculate");
    expectText("result-total", "1.350,00 TL");
    expectText("result-change", "270,00 TL more");
  });

  it("stops showing the change once another route is chosen", async () => {
    await renderEntry({ fuelPriceKurus: 50_00 });
    await pressControl("result-recalculate");
    await pressControl("result-route-noTolls");
    expectAbsent("result-change");
  });

  it("warns that a shared centre counts as 1 km", async () => {
    await renderEntry({}, { route: { ...entry.route, sharesCentre: true } });
    expectVisible("result-shared-centre");
  });

  it("says when Recalculate changes nothing", async () => {
    await renderEntry();
    await pressControl("result-recalculate");
    expectText("toast", "Nothing has changed");
  });

  it("explains why a trip with an unknown place cannot be recalculated", async () => {
    await renderEntry({}, { to: { id: "atlantis", name: "Atlantis" } });
    expectText("result-unknown-place", "not in the road data");
  });
});
