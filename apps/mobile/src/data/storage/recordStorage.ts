// The only module that calls AsyncStorage. It never overwrites text that it has not read,
// has not copied to quarantine, or that has a newer format version.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { KEY_PREFIX, QUARANTINE_KEY_PREFIX } from "./keys";
import { decodeRecords, encodeRecords, type RecordSchema } from "./recordCodec";
import { setStorageProblem, useStorageStatus } from "./storageStatus";

interface KeyState {
  access: "unread" | "writable" | "newerVersion";
  /** Damaged text to copy to quarantine before the next write. */
  damagedText?: string;
  /** The latest records that are not stored yet. */
  pendingRecords?: readonly unknown[];
  hasFailedWrite?: boolean;
}

let keyStates: Map<string, KeyState> | null = null;
let writeQueue: Promise<unknown> = Promise.resolve();

function getKeyStates(): Map<string, KeyState> {
  if (!keyStates) throw new Error("Storage was accessed before openStorage() succeeded");
  return keyStates;
}

function getKeyState(key: string): KeyState {
  const state = getKeyStates().get(key) ?? { access: "writable" };
  getKeyStates().set(key, state);
  return state;
}

/** Resets this module and returns the stored keys. Each must be read before it can be written. */
export async function openStorage(): Promise<readonly string[]> {
  await writeQueue;
  const keys = await AsyncStorage.getAllKeys();
  keyStates = new Map(keys.map((key) => [key, { access: "unread" }]));
  useStorageStatus.setState(useStorageStatus.getInitialState());
  return keys;
}

export function readText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/**
 * Returns every readable record under `key`, and rejects if the read fails. It writes nothing:
 * the next `flushPendingWrites` repairs a damaged key.
 */
export async function readRecords<T>(key: string, schema: RecordSchema<T>): Promise<T[]> {
  const state = getKeyState(key);
  const text = await readText(key);
  if (text === null) {
    state.access = "writable";
    return [];
  }

  const { status, records } = decodeRecords(text, schema);
  state.access = status === "newerVersion" ? "newerVersion" : "writable";
  if (status === "damaged") {
    state.damagedText = text;
    state.pendingRecords = records;
  }
  if (status !== "intact") setStorageProblem(status, true);
  return records;
}

async function storePendingRecords(key: string, state: KeyState): Promise<void> {
  if (state.damagedText !== undefined) {
    const quarantineKey = `${QUARANTINE_KEY_PREFIX}${key.slice(KEY_PREFIX.length)}/${randomUUID()}`;
    await AsyncStorage.setItem(quarantineKey, state.damagedText);
    delete state.damagedText;
  }

  const records = state.pendingRecords;
  if (!records) return;
  if (records.length > 0) await AsyncStorage.setItem(key, encodeRecords(records));
  else await AsyncStorage.removeItem(key);
  if (state.pendingRecords === records) delete state.pendingRecords;
}

function enqueueWrite(key: string, state: KeyState): Promise<boolean> {
  const result = writeQueue.then(async () => {
    try {
      await storePendingRecords(key, state);
      state.hasFailedWrite = false;
    } catch {
      state.hasFailedWrite = true;
    }
    const states = Array.from(getKeyStates().values());
    setStorageProblem(
      "writeFailed",
      states.some(({ hasFailedWrite }) => hasFailedWrite),
    );
    return !state.hasFailedWrite;
  });
  writeQueue = result;
  return result;
}

/**
 * Replaces the records under `key`. Writes run in call order. A failed write stays pending and
 * is reported through `useStorageStatus`.
 *
 * @returns Whether the records were stored.
 */
export function writeRecords(key: string, records: readonly unknown[]): Promise<boolean> {
  const state = getKeyState(key);
  if (state.access === "unread") throw new Error(`Key "${key}" was written before it was read`);
  if (state.access === "newerVersion") {
    setStorageProblem("newerVersion", true);
    return Promise.resolve(false);
  }
  state.pendingRecords = records;
  return enqueueWrite(key, state);
}

/** Retries failed writes and repairs damaged keys. */
export async function flushPendingWrites(): Promise<void> {
  const pendingEntries = Array.from(getKeyStates()).filter(([, state]) => state.pendingRecords);
  await Promise.all(pendingEntries.map(([key, state]) => enqueueWrite(key, state)));
}
