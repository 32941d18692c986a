import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../services/core-services';
import { readJson } from '../services/key-value-storage';

/** A value that one account remembers on this phone. Each feature declares its own. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface Preferences {
  store: StoreApi<Record<string, unknown>>;
  getValue: <Value>(preference: Preference<Value>) => Value;
  /** Takes effect at once, and is stored in the background. */
  setValue: <Value>(preference: Preference<Value>, value: NoInfer<Value>) => void;
  eraseValues: () => Promise<void>;
}

export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Preference<Value> {
  return { key, schema, defaultValue };
}

export function parsePreference<Value>({ schema, defaultValue }: Preference<Value>, storedValue: unknown): Value {
  const result = schema.safeParse(storedValue);
  return result.success ? result.data : defaultValue;
}

export async function loadPreferences({ storage, monitoring }: CoreServices, userId: string): Promise<Preferences> {
  const storageKey = `preferences.${userId}`;
  const storedValues = await readJson(storage, storageKey, z.record(z.string(), z.unknown()));
  const store = createStore<Record<string, unknown>>(() => storedValues ?? {});
  return {
    store,
    getValue: (preference) => parsePreference(preference, store.getState()[preference.key]),
    setValue({ key }, value) {
      store.setState({ [key]: value });
      storage.setItem(storageKey, JSON.stringify(store.getState())).catch(monitoring.reportError);
    },
    eraseValues: () => storage.removeItem(storageKey),
  };
}
