import { describe, expect, it } from "vitest";

import { createBundledPlanner } from "..";
import { BUNDLED_DATASET } from "../dataset/bundled";
import { findFare } from "../network/fares";
import { sumSectionPrices } from "./sections";

const planner = createBundledPlanner();

function findLeg(fromId, toId, tollClass, option) {
  const routes = planner.findRoutes(fromId, toId, tollClass);
  return routes[option === "suggested" ? routes.suggested : option];
}

function listSectionTitles(...trip) {
  return findLeg(...trip).tollSections.map(({ name, gates }) => gates.join("–") || name);
}

describe("toll total, as the sum of the official fares", () => {
  it.each([
    ["istanbul", "ankara", 1, "suggested", 59 + 338],
    ["istanbul", "ankara", 2, "suggested", 75 + 390],
    ["istanbul", "ankara", 5, "noTolls", 1230],
    ["istanbul-kadikoy", "ankara", 1, "suggested", 338],
    ["istanbul-atasehir", "ankara", 5, "suggested", 811],
    ["istanbul", "izmir", 1, "suggested", 59 + 49 + 1170 + 370 + 1355],
    ["kocaeli-gebze", "izmir", 1, "suggested", 1170 + 370 + 1355],
    ["kocaeli-gebze", "izmir", 3, "fastest", 2225 + 725 + 2580],
    ["istanbul", "mugla-bodrum", 1, "suggested", 59 + 49 + 1170 + 370 + 1355 + 73],
    ["istanbul", "canakkale", 1, "fastest", 73 + 1480],
    ["istanbul", "eskisehir", 1, "suggested", 59 + 89],
    ["istanbul-kadikoy", "kocaeli-gebze", 1, "fastest", 49],
    ["istanbul-arnavutkoy", "istanbul-bakirkoy", 1, "fastest", 41 + 26 + 36 + 16.5],
    ["ankara", "adana", 1, "suggested", 925 + 193],
    ["ankara", "bursa", 1, "suggested", 0],
    ["antalya", "antalya-alanya", 1, "fastest", 0],
  ])("%s to %s, class %i, %s: %d TL", (fromId, toId, tollClass, option, expectedTL) => {
    const { tollSections } = findLeg(fromId, toId, tollClass, option);
    expect(sumSectionPrices(tollSections, tollClass)).toBe(expectedTL);
  });
});

describe("suggested distance", () => {
  it.each([
    ["istanbul", "ankara", 435, 460],
    ["istanbul", "izmir", 470, 500],
    ["istanbul", "bursa", 148, 165],
    ["istanbul", "edirne", 230, 245],
    ["istanbul", "antalya", 695, 730],
    ["ankara", "adana", 475, 505],
    ["istanbul-kadikoy", "kocaeli-gebze", 44, 56],
    ["istanbul-kadikoy", "istanbul-besiktas", 10, 17],
    ["izmir", "izmir-cesme", 80, 92],
    ["antalya", "antalya-alanya", 130, 141],
  ])("%s to %s: %i to %i km", (fromId, toId, minKm, maxKm) => {
    expect(findLeg(fromId, toId, 1, "suggested").distanceKm).toSatisfy(
      (km) => km >= minKm && km <= maxKm,
    );
  });
});

describe("toll-free distance against KGM's table", () => {
  it.each([
    ["istanbul", "ankara", 453],
    ["istanbul", "izmir", 566],
    ["ankara", "antalya", 542],
    ["ankara", "samsun", 412],
    ["ankara", "erzurum", 876],
    ["bursa", "konya", 504],
    ["samsun", "trabzon", 321],
    ["diyarbakir", "van", 363],
    ["adana", "malatya", 396],
    ["edirne", "kars", 1663],
    ["bartin", "kastamonu", 181],
    ["erzurum", "mus", 270],
    ["izmir", "kayseri", 844],
  ])("%s to %s: within 3 percent of %i km", (fromId, toId, officialKm) => {
    const { distanceKm } = findLeg(fromId, toId, 1, "noTolls");
    expect(Math.abs(distanceKm / officialKm - 1)).toBeLessThan(0.03);
  });
});

describe("toll systems", () => {
  const TRIPS_BY_SYSTEM = [
    ["adana-gaziantep", "adana", "gaziantep", "Adana Doğu", "Gaziantep Batı"],
    ["anadolu", "istanbul", "ankara", "Çamlıca", "Akıncı"],
    ["ankara-nigde", "ankara", "adana", "Ankara", "Niğde"],
    ["avrupa", "istanbul", "edirne", "Mahmutbey", "Edirne"],
    ["aydin-denizli", "izmir", "denizli", "Aydın", "Kumkısık A"],
    ["bursa-izmir", "bursa", "izmir", "Bursa Batı", "İzmir"],
    ["cesmeli-kizkalesi", "mersin", "mersin-silifke", "Çeşmeli", "Kızkalesi"],
    ["gaziantep-sanliurfa", "gaziantep", "sanliurfa", "Gaziantep Doğu", "Şanlıurfa"],
    ["gebze-bursa", "istanbul", "izmir", "Osmangazi", "Bursa Kuzey"],
    ["izmir-aydin", "izmir", "aydin", "Işıkkent", "Aydın Batı"],
    ["izmir-cesme", "izmir", "izmir-cesme", "Seferihisar", "Çeşme"],
    ["kinali-odayeri", "tekirdag", "istanbul-arnavutkoy", "Kınalı", "Tayakadın"],
    ["kurtkoy-akyazi", "istanbul-tuzla", "sakarya-karasu", "Balçık", "Karasu"],
    ["kuzey-cevre", "istanbul-sile", "istanbul-arnavutkoy", "Hüseyinli", "Fenertepe"],
    ["malkara-canakkale", "istanbul", "canakkale", "Malkara", "Lapseki"],
    ["menemen-candarli", "izmir", "balikesir-ayvalik", "Menemen", "Çandarlı"],
    ["nigde-mersin-adana", "ankara", "mersin", "Gölcük", "Mersin"],
  ];

  it("each have a trip below", () => {
    const tollSystems = TRIPS_BY_SYSTEM.map(([tollSystem]) => tollSystem);
    expect(tollSystems).toEqual(Object.keys(BUNDLED_DATASET.tariffs).sort());
  });

  it.each(TRIPS_BY_SYSTEM)(
    "%s charges %s to %s from %s to %s",
    (tollSystem, fromId, toId, ...gates) => {
      const pricesByClass = findFare(BUNDLED_DATASET.tariffs[tollSystem], ...gates);
      expect(findLeg(fromId, toId, 1, "fastest").tollSections).toContainEqual(
        expect.objectContaining({ gates, pricesByClass }),
      );
    },
  );
});

describe("toll sections", () => {
  it.each([
    [1, "15 Temmuz Şehitler Köprüsü"],
    [2, "Fatih Sultan Mehmet Köprüsü"],
    [3, "Yavuz Sultan Selim Köprüsü"],
    [4, "Yavuz Sultan Selim Köprüsü"],
    [5, "Yavuz Sultan Selim Köprüsü"],
  ])("take class %i from Kadıköy to Beşiktaş over %s", (tollClass, bridgeName) => {
    const { tollSections } = findLeg("istanbul-kadikoy", "istanbul-besiktas", tollClass, "fastest");
    expect(tollSections.map((section) => section.name)).toContain(bridgeName);
  });

  it("list Osmangazi apart from the northbound ticket that includes it", () => {
    expect(listSectionTitles("bursa", "kocaeli-gebze", 1, "fastest")).toEqual([
      "Bursa Kuzey–Osmangazi",
      "Osmangazi Köprüsü",
    ]);
  });

  it.each([
    ["istanbul", "ankara", 5, "Uskumruköy–Riva"],
    ["edirne", "canakkale", 1, "Gelibolu Güney–Lapseki"],
  ])(
    "use the shortest bridge ticket in noTolls from %s to %s, class %i",
    (fromId, toId, tollClass, title) => {
      expect(listSectionTitles(fromId, toId, tollClass, "noTolls")).toEqual([title]);
    },
  );

  it("avoid 1915 Çanakkale in noTolls where it saves under 100 km", () => {
    expect(listSectionTitles("istanbul", "balikesir-ayvalik", 1, "noTolls")).toEqual([
      "15 Temmuz Şehitler Köprüsü",
    ]);
  });

  it("include the gantries between two O-7 tickets", () => {
    expect(listSectionTitles("edirne", "ankara", 5, "fastest").slice(1, 4)).toEqual([
      "Kınalı–Fatih",
      "Terminal–Kargo",
      "Odayeri–Mecidiye",
    ]);
  });

  it("merge the gantries of consecutive links into one run", () => {
    expect(listSectionTitles("istanbul-bakirkoy", "istanbul-arnavutkoy", 1, "fastest")).toEqual([
      "İstoç–Fenertepe",
    ]);
  });

  it.each([
    ["bursa", "Karacabey 1–Bursa Batı"],
    ["izmir", "Karacabey 2–İzmir"],
  ])("use the twin gate of Karacabey that faces %s", (toId, title) => {
    expect(listSectionTitles("bursa-karacabey", toId, 1, "fastest")).toEqual([title]);
  });

  it.each([
    ["istanbul-kadikoy", "Batı İzmit–Çamlıca"],
    ["ankara", "Doğu İzmit–Akıncı"],
  ])("use the half junction Batı İzmit only westwards: Kocaeli to %s", (toId, title) => {
    expect(listSectionTitles("kocaeli", toId, 1, "stateTolls")).toEqual([title]);
  });
});

describe("via", () => {
  it.each([
    ["istanbul", "izmir", "fastest", ["Osmangazi", "O-5"]],
    ["istanbul", "izmir", "stateTolls", ["O-4", "D565"]],
    ["istanbul", "izmir", "noTolls", ["D100", "D565"]],
    ["izmir", "istanbul", "fastest", ["O-5", "Osmangazi"]],
    ["izmir", "denizli", "fastest", ["O-31", "Aydın–Denizli"]],
    ["izmir", "izmir-cesme", "noTolls", ["D300"]],
  ])("%s to %s, %s: %j", (fromId, toId, option, expectedVia) => {
    expect(findLeg(fromId, toId, 1, option).via).toEqual(expectedVia);
  });

  it("is equal for options that coincide", () => {
    const { fastest, stateTolls } = planner.findRoutes("duzce-akcakoca", "trabzon", 3);
    expect(fastest).toEqual(stateTolls);
  });
});
