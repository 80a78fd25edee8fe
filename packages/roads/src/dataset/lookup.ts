/** Returns `record[key]`, or throws, so that a broken reference never yields a wrong figure. */
export function getEntry<Value>(record: Readonly<Record<string, Value>>, key: string): Value {
  const value = record[key];
  if (value === undefined) throw new Error(`Road data has no entry for key "${key}"`);
  return value;
}

export interface TollPoint {
  tollSystem: string;
  name: string;
}

export function isGate(stopId: string): boolean {
  return stopId.includes(":");
}

/** Splits a gate or gantry id of the form `<toll system>:<name>`. */
export function parseTollPoint(id: string): TollPoint {
  const separatorIndex = id.indexOf(":");
  return { tollSystem: id.slice(0, separatorIndex), name: id.slice(separatorIndex + 1) };
}
