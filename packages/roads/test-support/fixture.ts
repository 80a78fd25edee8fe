import type { RoutePlanner } from "@yolluk/domain/route";

import type { Fare, Road, RoadDataset, Tariff } from "../src/dataset/types";
import { DATASET_META } from "../src/meta";
import { PLACE_RECORDS } from "../src/places/catalog";
import { createPlanner } from "../src/routing/planner";

const PLACE_IDS = ["istanbul", "ankara", "kirikkale"];

const TARIFF_HEADER: Omit<Tariff, "name" | "fares"> = {
  operator: "state",
  validFrom: DATASET_META.validFrom,
  source: "https://example.com/tariff.pdf",
};

const BRIDGE_FARE: Fare = [100, 200, 300, 400, 500];
const TICKET_FARE: Fare = [50, 100, 150, 200, 250];

const TOLL_ROAD: Road = {
  number: "O-4",
  category: "motorway",
  tollSystem: "anadolu",
  start: "anadolu:Çamlıca",
  links: [{ km: 390, kmh: 115, to: "anadolu:Akıncı" }],
};

const FREE_ROADS: Road[] = [
  {
    number: "D100",
    category: "main",
    start: "istanbul",
    links: [
      { km: 10, kmh: 60, to: "Altunizade", bridge: "15-temmuz" },
      { km: 460, kmh: 80, to: "ankara" },
    ],
  },
  { category: "main", start: "Altunizade", links: [{ km: 15, kmh: 80, to: "anadolu:Çamlıca" }] },
  { category: "main", start: "anadolu:Akıncı", links: [{ km: 35, kmh: 80, to: "ankara" }] },
  {
    number: "D200",
    category: "main",
    start: "ankara",
    links: [{ km: 50, kmh: 80, to: "kirikkale" }],
  },
];

/**
 * A network with round figures. `istanbul` to `ankara` is 450 km with class 1 tolls of 100 and
 * 50 TL, or 470 km with the bridge alone. `ankara` to `kirikkale` is 50 km with no toll.
 */
export const FIXTURE_DATASET: RoadDataset = {
  meta: DATASET_META,
  places: PLACE_RECORDS.filter((place) => PLACE_IDS.includes(place.id)),
  stops: {
    Altunizade: { lat: 41.02, lon: 29.05 },
    "anadolu:Çamlıca": { lat: 40.99, lon: 29.17 },
    "anadolu:Akıncı": { lat: 40.12, lon: 32.61 },
  },
  roads: { "toll-roads": [TOLL_ROAD], "main-roads": FREE_ROADS },
  tariffs: {
    anadolu: {
      ...TARIFF_HEADER,
      name: "Anadolu Otoyolu",
      fares: { Çamlıca: { Akıncı: TICKET_FARE } },
    },
  },
  bridges: {
    "15-temmuz": {
      ...TARIFF_HEADER,
      name: "15 Temmuz Şehitler Köprüsü",
      shortName: "15 Temmuz",
      strait: "bosphorus",
      allowedClasses: [1, 2, 3, 4, 5],
      fare: BRIDGE_FARE,
    },
  },
};

export function createFixturePlanner(): RoutePlanner {
  return createPlanner(FIXTURE_DATASET);
}
