import {
  expectText,
  expectVisible,
  fireNativeEvent,
  pressControl,
  renderApp,
  screen,
} from "@test/renderApp";
import { buildVehicles } from "@test/storedTexts";

it("activates a vehicle on tap", async () => {
  await renderApp({ url: "/vehicles", vehicles: buildVehicles(2) });
  await pressControl("vehicles-row-vehicle-2");
  expect(screen.getByTestId("vehicles-row-vehicle-2")).toBeChecked();
});

describe("with one vehicle", () => {
  beforeEach(() => renderApp({ url: "/vehicles", vehicles: buildVehicles(1) }));

  it.each(["longPress", "accessibilityAction"])("offers editing on %s", async (eventName) => {
    await fireNativeEvent(screen.getByTestId("vehicles-row-vehicle-1"), eventName, {
      actionName: "openActions",
    });
    await pressControl("actions-dialog-edit");
    expect(screen.getByTestId("vehicle-name")).toHaveDisplayValue("Car 1");
  });

  describe("at the delete confirmation", () => {
    beforeEach(async () => {
      await pressControl("vehicles-actions-vehicle-1");
      await pressControl("actions-dialog-delete");
    });

    it("keeps the vehicle on Cancel", async () => {
      await pressControl("delete-dialog-cancel");
      expectVisible("vehicles-row-vehicle-1");
    });

    it("shows the empty state on Delete", async () => {
      await pressControl("delete-dialog-confirm");
      expectText("vehicles-empty", "No vehicles yet");
    });
  });
});
