import { describe, expect, it } from "vitest";

import { findPlace, listPlaces, listProvinces } from "./catalog";

describe("findPlace", () => {
  it("gives a district its province name", () => {
    expect(findPlace("konya-eregli")).toMatchObject({ name: "Ereğli", provinceName: "Konya" });
  });

  it("gives a province no province name", () => {
    expect(findPlace("konya")).toMatchObject({ kind: "province", provinceName: null });
  });

  it.each(["atlantis", "", "constructor", "__proto__"])("returns undefined for %j", (id) => {
    expect(findPlace(id)).toBeUndefined();
  });
});

describe("listPlaces", () => {
  it("returns all 996 places", () => {
    expect(listPlaces()).toHaveLength(996);
  });
});

describe("listProvinces", () => {
  it("returns all 81 provinces", () => {
    expect(listProvinces()).toHaveLength(81);
  });

  it.each([
    "Bursa Çanakkale Çankırı Çorum Denizli",
    "Hatay Iğdır Isparta İstanbul İzmir",
    "Kırşehir Kilis",
    "Sivas Şanlıurfa Şırnak Tekirdağ",
  ])("sorts in Turkish order: %s", (expectedSequence) => {
    const names = listProvinces().map((province) => province.name);
    expect(names.join(" ")).toContain(expectedSequence);
  });
});
