import { PALETTES } from "@yolluk/tokens";
import { Appearance, Linking, Platform, StatusBar } from "react-native";

import { expectText, pressControl, renderApp, screen, typeText } from "@test/renderApp";

beforeEach(() => renderApp({ url: "/settings" }));

describe("the dark theme", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  beforeEach(() => pressControl("settings-theme-dark"));

  it("applies to the screen at once", () => {
    expect(screen.getByTestId("settings-screen")).toHaveStyle({
      backgroundColor: PALETTES.dark.screen,
    });
  });

  it("applies to the status bar", () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
  });

  it("applies to the keyboard", async () => {
    await pressControl("settings-price-lpg");
    expect(screen.getByTestId("price-dialog-price")).toHaveProp("keyboardAppearance", "dark");
  });

  it("overrides the system appearance until System is chosen", async () => {
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
    await pressControl("settings-theme-system");
    expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
  });
});

it("changes the language at once", async () => {
  await pressControl("settings-language-tr");
  expectText("settings-title", "Ayarlar");
});

it("prefills a new vehicle with an edited default price", async () => {
  await pressControl("settings-price-petrol");
  await typeText("price-dialog-price", "70,5");
  await pressControl("price-dialog-save");
  await pressControl("settings-back");
  await pressControl("home-vehicle");
  expect(screen.getByTestId("vehicle-price")).toHaveDisplayValue("70,50");
});

it("opens the platform's subscription page", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await pressControl("settings-manage");
  const expectedHost = { ios: "apps.apple.com", android: "play.google.com" }[Platform.OS];
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
