import { describe, expect, it } from "vitest";

import { findDatasetErrors } from "../../test-support/validation";
import { listDirectedSteps } from "../network/steps";
import { BUNDLED_DATASET } from "./bundled";
import { isGate } from "./lookup";

/** These serve an industrial zone, a port or a village. Each town near them has another gate. */
const GATES_WITHOUT_APPROACH = [
  "adana-gaziantep:Osmaniye OSB",
  "adana-gaziantep:Sakızgediği",
  "adana-gaziantep:İskenderun OSB",
  "anadolu:Batı Hereke",
  "anadolu:Doğu Hereke",
  "anadolu:Liman",
  "ankara-nigde:Karagedik",
  "avrupa:Küçükkılıçlı",
  "bursa-izmir:Teknosab",
  "izmir-cesme:Alaçatı",
  "kinali-odayeri:Nakkaş",
  "kinali-odayeri:Yassıören",
  "kurtkoy-akyazi:Akmeşe",
  "kurtkoy-akyazi:Sevindikli",
  "kuzey-cevre:Ağaçlı",
  "menemen-candarli:Yenişakran",
  "nigde-mersin-adana:Tarsus OSB",
  "nigde-mersin-adana:Tekir",
];

describe("bundled dataset", () => {
  const roads = Object.values(BUNDLED_DATASET.roads).flat();

  it("has no validation errors", () => {
    expect(findDatasetErrors(BUNDLED_DATASET)).toEqual([]);
  });

  it("has no link over 200 km", () => {
    expect(roads.flatMap((road) => road.links).filter((link) => link.km > 200)).toEqual([]);
  });

  it("has an approach road for every gate that serves a town", () => {
    const steps = listDirectedSteps(roads.filter((road) => !road.tollSystem));
    const reachedStops = new Set(steps.map((step) => step.toStop));
    const gates = Object.keys(BUNDLED_DATASET.stops).filter(isGate);
    expect(gates.filter((gate) => !reachedStops.has(gate)).sort()).toEqual(GATES_WITHOUT_APPROACH);
  });
});
