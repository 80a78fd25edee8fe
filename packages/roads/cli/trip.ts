import { TOLL_CLASSES, type TollClass } from "@yolluk/domain/route";

import { findPlace, normalizeSearchText, searchPlaces, type Place } from "../src/places";
import { UnknownPlaceError } from "../src/routing/errors";

export interface Trip {
  from: Place;
  to: Place;
  tollClass: TollClass;
}

const MAX_SUGGESTION_COUNT = 5;

/** Returns the normalized full names of `place`: alone, and before or after its province's name. */
function listFullNames({ name, aliases = [], provinceName }: Place): string[] {
  const qualifiedNames = provinceName ? [`${name} ${provinceName}`, `${provinceName} ${name}`] : [];
  return [name, ...aliases, ...qualifiedNames].map(normalizeSearchText);
}

/** Accepts an id, or a full name or plate code that matches exactly one place. */
function resolvePlace(text: string): Place {
  const normalizedText = normalizeSearchText(text);
  const placeWithId = findPlace(normalizedText);
  if (placeWithId) return placeWithId;

  const matches = normalizedText ? searchPlaces(text) : [];
  if (matches.length === 0) throw new UnknownPlaceError(text);

  const exactMatches = matches.filter(
    (place) =>
      listFullNames(place).includes(normalizedText) ||
      (place.kind === "province" && place.plate === Number(text)),
  );
  if (exactMatches.length === 1 && exactMatches[0]) return exactMatches[0];

  const isAmbiguous = exactMatches.length > 1;
  const suggestions = (isAmbiguous ? exactMatches : matches).slice(0, MAX_SUGGESTION_COUNT);
  const suggestedIds = suggestions.map((place) => place.id).join(", ");
  throw new Error(`${isAmbiguous ? "Ambiguous" : "Unknown"} place "${text}". Try: ${suggestedIds}`);
}

function parseTollClass(text: string): TollClass {
  const tollClass = TOLL_CLASSES.find((candidate) => String(candidate) === text.trim());
  if (!tollClass) throw new Error(`Toll class must be 1 to 5, got "${text}"`);
  return tollClass;
}

/** Parses `[from, to]` or `[from, to, class]`. */
export function parseTrip(fields: readonly string[], defaultClass = "1"): Trip {
  const [from, to, tollClass = defaultClass] = fields;
  if (from === undefined || to === undefined || fields.length > 3) {
    throw new Error(`Expected "from,to,class", got "${fields.join()}"`);
  }
  return { from: resolvePlace(from), to: resolvePlace(to), tollClass: parseTollClass(tollClass) };
}
