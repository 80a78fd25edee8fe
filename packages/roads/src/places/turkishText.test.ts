import { describe, expect, it } from "vitest";

import { normalizeSearchText } from "./turkishText";

describe("normalizeSearchText", () => {
  it("folds every Turkish letter to ASCII", () => {
    expect(normalizeSearchText("ÇĞIİÖŞÜÂ çğıiöşüâîû")).toBe("cgiiosua cgiiosuaiu");
  });

  it("collapses white space", () => {
    expect(normalizeSearchText("  Alfa \t Romeo ")).toBe("alfa romeo");
  });
});
