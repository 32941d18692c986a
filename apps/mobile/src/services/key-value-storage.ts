import type { z } from 'zod';

/** Keys may contain only letters, digits, `.`, `-` and `_`, as the iOS keychain wrapper requires. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Returns null if `key` is absent or its value does not match `schema`. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (schema.safeParse(JSON.parse(text)).data ?? null);
}
