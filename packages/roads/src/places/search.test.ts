import { describe, expect, it } from "vitest";

import { listPlaces, listProvinces } from "./catalog";
import { searchPlaces } from "./search";

const searchIds = (text) => searchPlaces(text).map((place) => place.id);

describe("searchPlaces", () => {
  it.each([
    ["istanbul", "istanbul"],
    ["Istanbul", "istanbul"],
    ["İSTANBUL", "istanbul"],
    ["ıstanbul", "istanbul"],
    ["sanliurfa", "sanliurfa"],
    ["IĞDIR", "igdir"],
    ["Hakkâri", "hakkari"],
    ["Kâğıthane", "istanbul-kagithane"],
    ["Çeşme".normalize("NFD"), "izmir-cesme"],
  ])("ignores case and diacritics in %j", (text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  it.each([
    ["  ankara\u00a0", "ankara"],
    ["gazi antep", "gaziantep"],
    ["mustafa kemal paşa", "bursa-mustafakemalpasa"],
    ["19mayıs", "samsun-19-mayis"],
    ["Bursa.", "bursa"],
  ])("ignores spaces and punctuation in %j", (text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  it.each([
    ["34", "istanbul"],
    ["6", "ankara"],
    ["06", "ankara"],
    ["19", "corum"],
  ])("reads %j as a plate code", (text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  it.each([
    ["Urfa", "sanliurfa"],
    ["Antep", "gaziantep"],
    ["Maraş", "kahramanmaras"],
    ["K.Maraş", "kahramanmaras"],
    ["Afyon", "afyonkarahisar"],
    ["İzmit", "kocaeli"],
    ["Adapazarı", "sakarya"],
    ["Antakya", "hatay"],
  ])("resolves the alias %j", (text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  it.each([
    ["ereğli konya", "konya-eregli"],
    ["Ereğli, Zong", "zonguldak-eregli"],
    ["istanbul kadıköy", "istanbul-kadikoy"],
    ["Kadıköy/İstanbul", "istanbul-kadikoy"],
    ["urfa siverek", "sanliurfa-siverek"],
    ["bolu merkez", "bolu"],
    ["kocaeli izmit", "kocaeli"],
  ])("narrows %j to one place", (text, expectedId) => {
    expect(searchIds(text)).toEqual([expectedId]);
  });

  it("orders districts of the same name by population", () => {
    expect(searchIds("ereğli").slice(0, 2)).toEqual(["zonguldak-eregli", "konya-eregli"]);
  });

  it("orders provinces before larger districts", () => {
    expect(searchIds("kara").slice(0, 3)).toEqual(["karaman", "karabuk", "izmir-karabaglar"]);
  });

  it("lists a province's districts after the province", () => {
    expect(searchIds("istanbul").slice(0, 2)).toEqual(["istanbul", "istanbul-esenyurt"]);
  });

  it("matches inside a name", () => {
    expect(searchIds("çekmece")).toEqual(["istanbul-kucukcekmece", "istanbul-buyukcekmece"]);
  });

  it("ranks every place first for its name and province", () => {
    const unmatched = listPlaces().filter(
      (place) => searchIds(`${place.name} ${place.provinceName ?? ""}`)[0] !== place.id,
    );
    expect(unmatched).toEqual([]);
  });

  it("returns the provinces for blank text", () => {
    expect(searchPlaces("  ")).toEqual(listProvinces());
  });

  it.each(["xyzq", "82", "0", ".*", "(", "🚗"])("returns no match for %j", (text) => {
    expect(searchPlaces(text)).toEqual([]);
  });
});
