import placeRecords from "../../data/places.json";
import { compareTurkishText } from "./turkishText";

export interface Place {
  /** Permanent: saved trips refer to it. */
  id: string;
  name: string;
  kind: "province" | "district";
  /** `null` for a province. */
  provinceName: string | null;
  /** Licence plate code of the province, 1 to 81. */
  plate: number;
  population: number;
  lat: number;
  lon: number;
  continent: "europe" | "asia";
  /** Everyday names that search also accepts, such as "Urfa". */
  aliases?: readonly string[];
}

/** One row of `data/places.json`. */
export type PlaceRecord = Omit<Place, "provinceName">;

export const PLACE_RECORDS = placeRecords as readonly PlaceRecord[];

let placesById: ReadonlyMap<string, Place> | undefined;

function indexPlaces(): ReadonlyMap<string, Place> {
  const provinces = PLACE_RECORDS.filter((record) => record.kind === "province");
  const provinceNames = new Map(provinces.map((province) => [province.plate, province.name]));
  return new Map(
    PLACE_RECORDS.map((record) => {
      const provinceName = record.kind === "district" ? provinceNames.get(record.plate) : null;
      return [record.id, { ...record, provinceName: provinceName ?? null }];
    }),
  );
}

function getPlacesById(): ReadonlyMap<string, Place> {
  placesById ??= indexPlaces();
  return placesById;
}

export function findPlace(id: string): Place | undefined {
  return getPlacesById().get(id);
}

export function listPlaces(): Place[] {
  return Array.from(getPlacesById().values());
}

/** Returns the 81 provinces in Turkish alphabetical order. */
export function listProvinces(): Place[] {
  return listPlaces()
    .filter((place) => place.kind === "province")
    .sort((left, right) => compareTurkishText(left.name, right.name));
}
