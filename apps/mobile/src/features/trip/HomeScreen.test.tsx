import { Modal } from "react-native";

import { useTripDraft } from "@/data/tripDraft";
import { findVehicle } from "@/data/vehicles";
import { getToday } from "@/i18n/dates";
import {
  expectAbsent,
  expectText,
  expectVisible,
  fireNativeEvent,
  pressControl,
  renderApp,
  screen,
  typeText,
} from "@test/renderApp";
import { buildVehicles, TRIP } from "@test/storedTexts";

const READY = { vehicles: buildVehicles(2), trip: TRIP };

it.each([
  ["a vehicle", { trip: TRIP }],
  ["a destination", { ...READY, trip: { fromId: "istanbul" } }],
  ["two different places", { ...READY, trip: { fromId: "van", toId: "van" } }],
])("disables Calculate without %s", async (_missing, data) => {
  await renderApp(data);
  expect(screen.getByTestId("home-calculate")).toBeDisabled();
});

it("reports a stored place that the road data lacks", async () => {
  await renderApp({ ...READY, trip: { fromId: "atlantis", toId: "van" } });
  expectText("home-unknown-place", "not in the road data");
});

it("swaps the two places", async () => {
  await renderApp(READY);
  await pressControl("home-swap");
  expectText("home-from", "Ankara");
  expectText("home-to", "İstanbul");
});

it("locks the toggle on round trip during a commute, then restores it", async () => {
  await renderApp(READY);
  await pressControl("home-commute");
  expect(screen.getByTestId("home-round-trip")).toBeChecked();
  expect(screen.getByTestId("home-one-way")).toBeDisabled();
  await pressControl("home-commute");
  expect(screen.getByTestId("home-one-way")).toBeChecked();
});

it.each([
  ["0", "between 1 and 31"],
  ["32", "between 1 and 31"],
  ["2,5", "whole number"],
])("refuses %s days inline", async (text, message) => {
  await renderApp({ ...READY, trip: { ...TRIP, commute: true } });
  await typeText("home-days", text);
  await pressControl("home-calculate");
  expectText("home-days-error", message);
  expectAbsent("result-screen");
});

it("does not keep the valid prefix of a refused day count", async () => {
  await renderApp({ ...READY, trip: { commute: true } });
  await typeText("home-days", "3");
  await typeText("home-days", "32");
  expect(useTripDraft.getState().daysPerMonth).toBe(22);
});

it("ignores invalid days once commute is off", async () => {
  await renderApp({ ...READY, trip: { ...TRIP, commute: true } });
  await typeText("home-days", "0");
  await pressControl("home-commute");
  await pressControl("home-calculate");
  expectVisible("result-screen");
});

it("takes a new default day count from Settings", async () => {
  await renderApp({ ...READY, trip: { commute: true, daysPerMonth: 5 } });
  await pressControl("home-settings");
  await pressControl("settings-days");
  await typeText("days-dialog-days", "18");
  await pressControl("days-dialog-save");
  await pressControl("settings-back");
  expect(screen.getByTestId("home-days")).toHaveDisplayValue("18");
});

it("changes the fuel price of the active vehicle only", async () => {
  await renderApp(READY);
  await pressControl("home-price");
  await typeText("price-dialog-price", " 59.33 ");
  await pressControl("price-dialog-save");
  expect(findVehicle("vehicle-1")).toMatchObject({
    fuelPriceKurus: 59_33,
    fuelPriceDate: getToday(),
  });
  expect(findVehicle("vehicle-2")).toEqual(READY.vehicles[1]);
});

it.each([
  ["home-price", "price-dialog"],
  ["home-vehicle", "switcher-sheet"],
])("closes what %s opens on Android's Back button", async (controlID, overlayID) => {
  await renderApp(READY);
  await pressControl(controlID);
  expectVisible(overlayID);
  await fireNativeEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expectAbsent(overlayID);
});
