import {
  expectText,
  expectVisible,
  pressControl,
  renderApp,
  screen,
  typeText,
} from "@test/renderApp";

import { findPlacePair } from "./placePair";

function listRowIds() {
  return screen
    .getAllByTestId(/^picker-row-/)
    .map((row) => row.props.testID.replace("picker-row-", ""));
}

it("lists a chosen place first the next time", async () => {
  await renderApp({ url: "/places?end=from" });
  await typeText("picker-search", "urfa");
  await pressControl("picker-row-sanliurfa");
  await pressControl("home-from");
  expect(listRowIds().slice(0, 3)).toEqual(["sanliurfa", "adana", "adiyaman"]);
});

it("disables the place at the other end, with the reason", async () => {
  await renderApp({ url: "/places?end=to", trip: { fromId: "adana" } });
  expect(screen.getByTestId("picker-row-adana")).toBeDisabled();
  expectText("picker-row-adana", "Already your origin");
});

it("shows a district's province", async () => {
  await renderApp({ url: "/places" });
  await typeText("picker-search", "eregli");
  expectText("picker-row-konya-eregli", "Konya");
  expectText("picker-row-zonguldak-eregli", "Zonguldak");
});

it("says when nothing matches", async () => {
  await renderApp({ url: "/places" });
  await typeText("picker-search", "xyzxyz");
  expectVisible("picker-empty");
});

it("adds the province only to a district name that is not unique", () => {
  const { from, to } = findPlacePair("konya-eregli", "kocaeli-gebze");
  expect([from.name, to.name]).toEqual(["Ereğli (Konya)", "Gebze"]);
});
