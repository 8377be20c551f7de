import type { z } from 'zod/v3';

/** Persistent strings. AsyncStorage implements this interface as it is. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Returns the JSON value stored under `key`, or null if it is missing, is not valid JSON or does
 * not match `schema`. It rejects only if the store cannot be read.
 */
export async function readStoredJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await store.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The error is not logged, because it quotes the stored text, which can hold a token.
    return null;
  }
}
