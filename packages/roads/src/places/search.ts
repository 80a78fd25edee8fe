import { listPlaces, listProvinces, type Place } from "./catalog";
import { normalizeSearchText } from "./turkishText";

interface SearchEntry {
  place: Place;
  /** Search keys of the name and its aliases. */
  nameKeys: readonly string[];
  /** Search keys of a district's province; empty for a province. */
  provinceKeys: readonly string[];
}

interface Query {
  /** All words joined, so that "gazi antep" equals "gaziantep". */
  key: string;
  /** Every way to read the words as a district and a province, in either order. */
  splits: readonly { district: string; province: string }[];
}

type Matcher = (entry: SearchEntry, query: Query) => boolean;

/** Ordered from the best kind of match to the weakest. */
const MATCHERS: readonly Matcher[] = [
  ({ place }, { key }) => place.kind === "province" && isPlateCode(key, place.plate),
  ({ place, nameKeys }, { key }) => place.kind === "province" && nameKeys.includes(key),
  ({ place, nameKeys }, { key }) => place.kind === "province" && hasPrefix(nameKeys, key),
  ({ nameKeys }, { key }) => nameKeys.includes(key),
  ({ nameKeys }, { key }) => hasPrefix(nameKeys, key),
  ({ nameKeys, provinceKeys }, { splits }) =>
    splits.some(
      ({ district, province }) =>
        hasPrefix(nameKeys, district) && hasPrefix(provinceKeys, province),
    ),
  // A province also stands for its central district, which is named "Merkez".
  ({ place, nameKeys }, { splits }) =>
    place.kind === "province" &&
    splits.some(
      ({ district, province }) =>
        hasPrefix(["merkez", ...nameKeys], district) && nameKeys.includes(province),
    ),
  ({ provinceKeys }, { key }) => provinceKeys.includes(key),
  ({ nameKeys }, { key }) => nameKeys.some((nameKey) => nameKey.includes(key)),
];

let searchEntries: readonly SearchEntry[] | undefined;

function isPlateCode(key: string, plate: number): boolean {
  return key === String(plate) || key === String(plate).padStart(2, "0");
}

function hasPrefix(keys: readonly string[], prefix: string): boolean {
  return keys.some((key) => key.startsWith(prefix));
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

function createSearchKeys({ name, aliases = [] }: Place): string[] {
  return [name, ...aliases].map((text) => splitWords(text).join(""));
}

function createSearchEntries(): SearchEntry[] {
  const keysByPlate = new Map(
    listProvinces().map((province) => [province.plate, createSearchKeys(province)]),
  );
  return listPlaces()
    .sort((left, right) => right.population - left.population)
    .sort((left, right) => Number(right.kind === "province") - Number(left.kind === "province"))
    .map((place) => ({
      place,
      nameKeys: createSearchKeys(place),
      provinceKeys: place.kind === "district" ? (keysByPlate.get(place.plate) ?? []) : [],
    }));
}

function parseQuery(text: string): Query {
  const words = splitWords(text);
  const splits = words.slice(1).flatMap((_word, index) => {
    const head = words.slice(0, index + 1).join("");
    const tail = words.slice(index + 1).join("");
    return [
      { district: head, province: tail },
      { district: tail, province: head },
    ];
  });
  return { key: words.join(""), splits };
}

/**
 * Finds places by name, alias, plate code, or district and province together. Within one kind of
 * match, provinces come first and then larger districts. A blank `text` returns the provinces.
 */
export function searchPlaces(text: string): Place[] {
  if (text.trim() === "") return listProvinces();
  const query = parseQuery(text);
  if (query.key === "") return [];

  searchEntries ??= createSearchEntries();
  const matchesByRank = MATCHERS.map((): Place[] => []);
  for (const entry of searchEntries) {
    const rank = MATCHERS.findIndex((isMatch) => isMatch(entry, query));
    matchesByRank[rank]?.push(entry.place);
  }
  return matchesByRank.flat();
}
