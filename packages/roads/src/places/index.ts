export { findPlace, listPlaces, listProvinces, type Place } from "./catalog";
export { searchPlaces } from "./search";
export { normalizeSearchText } from "./turkishText";
