import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { resetDevice, waitForWrites } from "./appData";

export { screen };

/** `renderRouter` turns on fake timers. */
export async function advanceTime(durationMs = 400) {
  await act(waitForWrites);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on whatever the storage holds. */
export async function mountApp(url = "/") {
  renderRouter("./src/app", { initialUrl: url });
  await advanceTime();
}

export async function renderApp({ url, services, ...data } = {}) {
  await resetDevice(data, services);
  await mountApp(url);
}

export async function pressControl(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await advanceTime();
}

export async function typeText(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await advanceTime(0);
}

export function expectText(testID, text) {
  expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false });
}

export function expectVisible(testID) {
  expect(screen.getByTestId(testID)).toBeOnTheScreen();
}

export function expectAbsent(testID) {
  expect(screen.queryByTestId(testID)).not.toBeOnTheScreen();
}

export async function fireNativeEvent(element, eventName, nativeEvent = {}) {
  fireEvent(element, eventName, { nativeEvent });
  await advanceTime();
}
