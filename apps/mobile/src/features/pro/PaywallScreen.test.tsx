import { buildBilling, createDeferred, rejectRequest } from "@test/appData";
import {
  advanceTime,
  expectText,
  expectVisible,
  pressControl,
  renderApp,
  screen,
} from "@test/renderApp";
import { LIFETIME } from "@test/storedTexts";

async function openPaywall(billingMethods) {
  await renderApp({ url: "/settings", services: { billing: buildBilling(billingMethods) } });
  await pressControl("settings-upgrade");
}

it("returns to the opener after a purchase", async () => {
  await openPaywall();
  await pressControl("paywall-buy");
  expectText("settings-pro-status", "Pro is active");
});

it.each([
  ["The purchase was refused", async () => ({ status: "refused" })],
  ["Store unavailable, try later", rejectRequest],
])("shows %j inline", async (message, purchase) => {
  await openPaywall({ purchase });
  await pressControl("paywall-buy");
  expectText("paywall-outcome", message);
});

it("says when there is nothing to restore", async () => {
  await openPaywall();
  await pressControl("paywall-restore");
  expectText("paywall-outcome", "No purchase was found");
});

describe("during a slow purchase", () => {
  let response;

  async function completePurchase() {
    response.resolve({ status: "purchased", entitlement: LIFETIME });
    await advanceTime();
  }

  beforeEach(async () => {
    response = createDeferred();
    await openPaywall({ purchase: () => response.promise });
    await pressControl("paywall-buy");
  });
  afterEach(completePurchase);

  it("shows progress until Cancel", async () => {
    expect(screen.getByTestId("paywall-buy")).toBeBusy();
    await pressControl("paywall-cancel");
    expect(screen.getByTestId("paywall-buy")).not.toBeBusy();
  });

  it("unlocks without navigating on a success after Cancel", async () => {
    await pressControl("paywall-cancel");
    await completePurchase();
    expectVisible("paywall-active");
  });

  it("unlocks without navigating on a success after Back", async () => {
    await pressControl("paywall-back");
    await completePurchase();
    expectText("settings-pro-status", "Pro is active");
  });
});
