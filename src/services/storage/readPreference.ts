import * as v from 'valibot';
import type { KeyValueStorage } from './keyValueStorage';

export type StoredPreference<Value> = { value?: Value; isUnreadable: boolean };

export async function readPreference<Value>(
  storage: KeyValueStorage,
  key: 'settings' | 'entitlement',
  schema: v.GenericSchema<unknown, Value>,
): Promise<StoredPreference<Value>> {
  try {
    const text = await storage.getItem(key);
    const value = text === null ? undefined : v.parse(schema, JSON.parse(text));
    return { value, isUnreadable: false };
  } catch {
    return { isUnreadable: true };
  }
}
