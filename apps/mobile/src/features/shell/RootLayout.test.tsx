import { AppState } from "react-native";

import { useVehicles } from "@/data/vehicles";
import { buildBilling, listAllEntries, resetDevice } from "@test/appData";
import { device } from "@test/deviceStorage";
import {
  advanceTime,
  expectAbsent,
  expectText,
  expectVisible,
  mountApp,
  pressControl,
  renderApp,
} from "@test/renderApp";
import { buildHistory, buildVehicles, RENEWED, TRIP } from "@test/storedTexts";

it("offers Retry instead of an empty app when a read fails", async () => {
  await resetDevice({ vehicles: buildVehicles(1) });
  device.unreadableKeys = ["yolluk/vehicles"];
  await mountApp();
  expectAbsent("home-screen");
  device.unreadableKeys = [];
  await pressControl("startup-retry");
  expectText("home-vehicle", "Car 1");
});

it("loads two vehicles and 19 of 20 entries when one is malformed, and says so", async () => {
  const history = buildHistory(20);
  history[7].cost = null;
  await renderApp({ vehicles: buildVehicles(2), history });
  expect([useVehicles.getState().vehicles.length, (await listAllEntries()).length]).toEqual([
    2, 19,
  ]);
  expectText("storage-notice", "set aside");
});

it("shows a failed write until Retry stores it", async () => {
  await renderApp();
  device.remainingWriteCount = 0;
  await pressControl("home-commute");
  expectText("storage-notice", "could not be saved");
  device.remainingWriteCount = Infinity;
  await pressControl("storage-notice-action");
  expectAbsent("storage-notice");
});

it("checks Pro on a return to the foreground", async () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  await renderApp({
    url: "/settings",
    entitlement: RENEWED,
    services: { billing: buildBilling() },
  });
  jest.setSystemTime(new Date("3000-01-01"));
  const [, handleChange] = addEventListener.mock.lastCall;
  handleChange("active");
  await advanceTime();
  expectText("settings-pro-status", "Pro has expired");
});

it("shows an error screen with a way Home when an action throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function findRoutes() {
    throw new Error("planner failure");
  }
  await renderApp({
    vehicles: buildVehicles(1),
    trip: TRIP,
    services: { routePlanner: { findRoutes } },
  });
  await pressControl("home-calculate");
  await pressControl("error-home");
  expectVisible("home-screen");
});
