import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType, ZodTypeDef } from 'zod/v3';

interface StoredValue<Value> {
  load(): Promise<Value>;
  /** Rejects when the device refuses the write. */
  save(value: Value): Promise<void>;
}

/**
 * One small value in AsyncStorage. Each has a key of its own, which carries its format version,
 * so a corrupt setting cannot take a draft with it.
 */
export function storedValue<Value>(
  name: string,
  schema: ZodType<Value, ZodTypeDef, unknown>,
  fallback: Value
): StoredValue<Value> {
  const key = `${name}.v1`;
  return {
    async load() {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? fallback : schema.parse(JSON.parse(text));
      } catch {
        // A value that stays unreadable must not keep the student out of the app.
        return fallback;
      }
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
