import bridges from "../../data/bridges.json";
import freeMotorways from "../../data/roads/free-motorways.json";
import gateApproaches from "../../data/roads/gate-approaches.json";
import localRoads from "../../data/roads/local-roads.json";
import mainRoads from "../../data/roads/main-roads.json";
import tollRoads from "../../data/roads/toll-roads.json";
import stops from "../../data/stops.json";
import adanaGaziantep from "../../data/tariffs/adana-gaziantep.json";
import anadolu from "../../data/tariffs/anadolu.json";
import ankaraNigde from "../../data/tariffs/ankara-nigde.json";
import avrupa from "../../data/tariffs/avrupa.json";
import aydinDenizli from "../../data/tariffs/aydin-denizli.json";
import bursaIzmir from "../../data/tariffs/bursa-izmir.json";
import cesmeliKizkalesi from "../../data/tariffs/cesmeli-kizkalesi.json";
import gaziantepSanliurfa from "../../data/tariffs/gaziantep-sanliurfa.json";
import gebzeBursa from "../../data/tariffs/gebze-bursa.json";
import izmirAydin from "../../data/tariffs/izmir-aydin.json";
import izmirCesme from "../../data/tariffs/izmir-cesme.json";
import kinaliOdayeri from "../../data/tariffs/kinali-odayeri.json";
import kurtkoyAkyazi from "../../data/tariffs/kurtkoy-akyazi.json";
import kuzeyCevre from "../../data/tariffs/kuzey-cevre.json";
import malkaraCanakkale from "../../data/tariffs/malkara-canakkale.json";
import menemenCandarli from "../../data/tariffs/menemen-candarli.json";
import nigdeMersinAdana from "../../data/tariffs/nigde-mersin-adana.json";
import { DATASET_META } from "../meta";
import { PLACE_RECORDS } from "../places/catalog";
import type { RoadDataset } from "./types";

/** JSON imports widen string literals, hence the assertion. `bundled.test.ts` checks the shape. */
export const BUNDLED_DATASET = {
  meta: DATASET_META,
  places: PLACE_RECORDS,
  stops,
  bridges,
  roads: {
    "free-motorways": freeMotorways,
    "gate-approaches": gateApproaches,
    "local-roads": localRoads,
    "main-roads": mainRoads,
    "toll-roads": tollRoads,
  },
  tariffs: {
    "adana-gaziantep": adanaGaziantep,
    anadolu,
    "ankara-nigde": ankaraNigde,
    avrupa,
    "aydin-denizli": aydinDenizli,
    "bursa-izmir": bursaIzmir,
    "cesmeli-kizkalesi": cesmeliKizkalesi,
    "gaziantep-sanliurfa": gaziantepSanliurfa,
    "gebze-bursa": gebzeBursa,
    "izmir-aydin": izmirAydin,
    "izmir-cesme": izmirCesme,
    "kinali-odayeri": kinaliOdayeri,
    "kurtkoy-akyazi": kurtkoyAkyazi,
    "kuzey-cevre": kuzeyCevre,
    "malkara-canakkale": malkaraCanakkale,
    "menemen-candarli": menemenCandarli,
    "nigde-mersin-adana": nigdeMersinAdana,
  },
} as RoadDataset;
