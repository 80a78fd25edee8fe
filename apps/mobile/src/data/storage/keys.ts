export const KEY_PREFIX = "yolluk/";

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const TRIP_KEY = `${KEY_PREFIX}trip`;
export const VEHICLES_KEY = `${KEY_PREFIX}vehicles`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
export const HISTORY_KEY_PREFIX = `${KEY_PREFIX}history/`;
export const QUARANTINE_KEY_PREFIX = `${KEY_PREFIX}quarantine/`;

/** Entries under one history key. Part of the stored format: a change needs a migration. */
export const HISTORY_PAGE_SIZE = 25;
