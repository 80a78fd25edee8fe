import { Text } from "react-native";

import { createDeferred } from "@test/appData";
import {
  advanceTime,
  expectAbsent,
  expectText,
  expectVisible,
  pressControl,
  renderApp,
} from "@test/renderApp";
import { LIFETIME } from "@test/storedTexts";

async function renderWithAds(methods, data) {
  const adSlot = {
    isAvailable: async () => true,
    requestTracking: jest.fn(async () => "granted"),
    Banner: ({ isPersonalised }) => <Text>{isPersonalised ? "targeted" : "generic"}</Text>,
    ...methods,
  };
  await renderApp({ services: { adSlot }, ...data });
  return adSlot;
}

it.each([
  ["granted", "targeted"],
  ["refused", "generic"],
])("after consent is %s, shows a %s ad", async (consent, expected) => {
  await renderWithAds({ requestTracking: async () => consent });
  expectText("home-ad", expected);
});

it("shows no ad before the tracking question is answered", async () => {
  const response = createDeferred();
  await renderWithAds({ requestTracking: () => response.promise });
  expectAbsent("home-ad");
  response.resolve("refused");
  await advanceTime();
  expectVisible("home-ad");
});

it("asks for consent once", async () => {
  const adSlot = await renderWithAds();
  await pressControl("home-settings");
  await pressControl("settings-back");
  expect(adSlot.requestTracking).toHaveBeenCalledTimes(1);
});

it.each([
  ["on Pro", {}, { entitlement: LIFETIME }],
  ["when ads are unavailable", { isAvailable: async () => false }, {}],
])("neither asks nor shows an ad %s", async (_condition, methods, data) => {
  const adSlot = await renderWithAds(methods, data);
  expect(adSlot.requestTracking).not.toHaveBeenCalled();
  expectAbsent("home-ad");
});
