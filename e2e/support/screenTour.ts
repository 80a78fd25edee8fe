import { buildHistory, buildVehicle } from "./fixtures";

/** The longest names and a seven-figure monthly total. */
export const TOUR_DATA = {
  vehicles: [
    buildVehicle({
      name: "Babamın emektar uzun yol kamyoneti 34ABC",
      consumptionL100: 40,
      fuelPriceKurus: 250_00,
    }),
  ],
  trip: { fromId: "kahramanmaras", toId: "afyonkarahisar" },
  history: buildHistory(1),
};

/** Each step lists the controls to tap, and then the test id that must appear. */
const TOUR_STEPS = [
  ["home-ad"],
  ["home-to", "picker-screen"],
  ["picker-back", "home-vehicle", "switcher-sheet"],
  ["switcher-add", "vehicle-save", "vehicle-name-error"],
  ["vehicle-class-2", "vehicle-back", "discard-dialog"],
  ["discard-dialog-confirm", "home-price", "price-dialog"],
  ["price-dialog-cancel", "home-calculate", "result-screen"],
  ["result-overrides", "overrides-dialog"],
  ["overrides-dialog-cancel", "result-back", "home-commute", "home-days"],
  ["home-calculate", "result-monthly"],
  ["result-compare", "compare-chart"],
  ["compare-fuel-type-b", "fuel-sheet"],
  ["fuel-row-lpg", "compare-swap", "compare-lpg-b"],
  ["compare-back", "result-back", "home-history", "history-list"],
  ["history-row-entry-0", "result-recalculate"],
  ["result-back", "history-delete-entry-0", "history-filter-favourites", "toast"],
  ["toast-action", "history-back", "home-vehicles", "vehicles-list"],
  ["vehicles-actions-vehicle-1", "actions-dialog"],
  ["actions-dialog-delete", "delete-dialog"],
  ["delete-dialog-cancel", "vehicles-actions-vehicle-1", "actions-dialog-edit", "vehicle-delete"],
  ["vehicle-back", "vehicles-back", "home-settings", "settings-screen"],
  ["settings-days", "days-dialog"],
  ["days-dialog-cancel", "settings-upgrade", "paywall-restore", "paywall-outcome"],
];

/**
 * Starting on Home with `TOUR_DATA`, opens every screen, sheet and dialog and runs `findProblems`
 * on each. Returns all problems, prefixed with where they were found.
 */
export async function inspectEveryScreen(app, findProblems) {
  const problems = [];

  async function inspectScreen(testID) {
    await app.expectVisible(testID);
    // Waits until the element has stopped moving and every fade has ended.
    await app.findElement(testID).scrollIntoViewIfNeeded();
    await app.page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== "running"),
    );
    problems.push(...(await findProblems(app.page)).map((problem) => `${testID}: ${problem}`));
  }

  for (const step of TOUR_STEPS) {
    await app.tapControls(...step.slice(0, -1));
    await inspectScreen(step.at(-1));
  }
  await app.openPath("/no-such-page");
  await inspectScreen("not-found-screen");
  return problems;
}
