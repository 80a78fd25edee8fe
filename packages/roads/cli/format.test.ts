import { describe, expect, it } from "vitest";

import { createFixturePlanner } from "../test-support/fixture";
import { formatRoutesAsJson, formatRoutesAsText } from "./format";
import { parseTrip } from "./trip";

const trip = parseTrip(["istanbul", "ankara", "2"]);
const routes = createFixturePlanner().findRoutes("istanbul", "ankara", 2);

describe("formatRoutesAsText", () => {
  it("lists the sections of the suggested option at the class's prices", () => {
    expect(formatRoutesAsText(trip, routes)).toContain(
      [
        "stateTolls (suggested): 450 km, tolls 300,00 TL, via O-4",
        "     200,00 TL  15 Temmuz Şehitler Köprüsü",
        "     100,00 TL  Anadolu Otoyolu (Çamlıca – Akıncı)",
      ].join("\n"),
    );
  });
});

describe("formatRoutesAsJson", () => {
  it("includes all three options at the class's prices", () => {
    expect(JSON.parse(formatRoutesAsJson(trip, routes))).toMatchObject({
      suggested: "stateTolls",
      fastest: { km: 450, tollTL: 300 },
      stateTolls: { km: 450, tollTL: 300 },
      noTolls: { km: 470, sections: [{ name: "15 Temmuz Şehitler Köprüsü", priceTL: 200 }] },
    });
  });
});
