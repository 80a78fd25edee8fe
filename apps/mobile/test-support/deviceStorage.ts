// An in-memory AsyncStorage with fault injection.

export const device = {
  texts: {},
  /** Keys whose reads fail. */
  unreadableKeys: [],
  /** Every write after this many fails, as on a full disk or after the process has stopped. */
  remainingWriteCount: Infinity,
  readKeys: [],
  writtenKeys: [],
};

export function resetStorage(texts = {}) {
  Object.assign(device, {
    texts: { ...texts },
    unreadableKeys: [],
    remainingWriteCount: Infinity,
    readKeys: [],
    writtenKeys: [],
  });
}

function recordWrite(key) {
  if (device.remainingWriteCount <= 0) throw new Error("database or disk is full");
  device.remainingWriteCount -= 1;
  device.writtenKeys.push(key);
}

export const asyncStorage = {
  async getAllKeys() {
    return Object.keys(device.texts);
  },
  async getItem(key) {
    if (device.unreadableKeys.includes(key)) throw new Error("disk I/O error");
    device.readKeys.push(key);
    return device.texts[key] ?? null;
  },
  async setItem(key, text) {
    recordWrite(key);
    device.texts[key] = text;
  },
  async removeItem(key) {
    recordWrite(key);
    delete device.texts[key];
  },
};
