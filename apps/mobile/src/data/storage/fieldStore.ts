import { create, type StoreApi, type UseBoundStore } from "zustand";

import type { RecordSchema } from "./recordCodec";
import { readRecords, writeRecords } from "./recordStorage";

interface FieldStore<T> {
  useFields: UseBoundStore<StoreApi<T>>;
  loadFields: () => Promise<void>;
  updateFields: (changes: Partial<T>) => void;
}

/**
 * A store of one object. Each field is its own record, so one damaged field does not cost the
 * others. Fields that were never changed are not stored, and so follow `defaults`.
 */
export function createFieldStore<T extends object>(
  key: string,
  fieldSchema: RecordSchema<Partial<T>>,
  defaults: T,
): FieldStore<T> {
  const useFields = create<T>(() => defaults);
  let storedFields: Partial<T> = {};

  async function loadFields(): Promise<void> {
    storedFields = Object.assign({}, ...(await readRecords(key, fieldSchema)));
    useFields.setState({ ...defaults, ...storedFields });
  }

  function updateFields(changes: Partial<T>): void {
    storedFields = { ...storedFields, ...changes };
    const records = Object.entries(storedFields).map(([name, value]) => ({ [name]: value }));
    void writeRecords(key, records);
    useFields.setState(changes);
  }

  return { useFields, loadFields, updateFields };
}
