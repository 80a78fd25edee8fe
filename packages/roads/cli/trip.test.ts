import { describe, expect, it } from "vitest";

import { parseTrip } from "./trip";

describe("parseTrip", () => {
  it.each([
    ["istanbul-kadikoy", "istanbul-kadikoy"],
    [" İSTANBUL ", "istanbul"],
    ["Kadıköy", "istanbul-kadikoy"],
    ["Konya Ereğli", "konya-eregli"],
    ["Urfa", "sanliurfa"],
    ["06", "ankara"],
  ])("resolves %j to %s", (text, expectedId) => {
    expect(parseTrip([text, "van"]).from.id).toBe(expectedId);
  });

  it("defaults to class 1", () => {
    expect(parseTrip(["ankara", "van"]).tollClass).toBe(1);
  });

  it.each([
    [["atlantis", "van"], 'Unknown place id "atlantis"'],
    [["", "van"], 'Unknown place id ""'],
    [["istanb", "van"], 'Unknown place "istanb". Try: istanbul'],
    [["Ereğli", "van"], 'Ambiguous place "Ereğli". Try: zonguldak-eregli, konya-eregli'],
    [["ankara", "van", "6"], 'Toll class must be 1 to 5, got "6"'],
    [["ankara"], 'Expected "from,to,class", got "ankara"'],
  ])("rejects %j", (fields, expectedMessage) => {
    expect(() => parseTrip(fields)).toThrow(expectedMessage);
  });
});
