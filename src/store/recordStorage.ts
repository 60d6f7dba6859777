import { z } from 'zod';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** The part of AsyncStorage's interface that records need. Writes apply in call order. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** A stored format. Records are written as `{ version, value }`. */
export type RecordFormat<Value> = { name: string; version: number; schema: z.ZodType<Value> };

export type RecordStorage = {
  listKeys: (prefix: string) => Promise<string[]>;
  /** Resolves to undefined for a missing record, and for an unreadable one, which it sets aside. */
  read: <Value>(key: string, format: RecordFormat<Value>) => Promise<Value | undefined>;
  write: <Value>(key: string, format: RecordFormat<Value>, value: Value) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

function parseRecord<Value>(text: string, format: RecordFormat<Value>): Value {
  const { version, value } = envelopeSchema.parse(JSON.parse(text));
  if (version !== format.version) {
    throw new Error(`Expected ${format.name} format version ${format.version}, found ${version}`);
  }
  return format.schema.parse(value);
}

/**
 * Versioned, validated records on a key-value `backend`. Every failed write is passed to
 * `onWriteError`, so a caller needs to await a write only when it depends on the result.
 */
export function createRecordStorage(
  backend: KeyValueStorage,
  onWriteError: (error: unknown) => void,
): RecordStorage {
  function reportFailure(write: Promise<void>): Promise<void> {
    write.catch(onWriteError);
    return write;
  }

  async function quarantineRecord(key: string, text: string): Promise<void> {
    await backend.setItem(`${UNREADABLE_KEY_PREFIX}${key}/${Date.now()}`, text);
    await backend.removeItem(key);
  }

  return {
    async listKeys(prefix) {
      return (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
    async read(key, format) {
      const text = await backend.getItem(key);
      if (text === null) return undefined;
      try {
        return parseRecord(text, format);
      } catch {
        await quarantineRecord(key, text).catch(onWriteError);
        return undefined;
      }
    },
    write: (key, { version }, value) =>
      reportFailure(backend.setItem(key, JSON.stringify({ version, value }))),
    remove: (key) => reportFailure(backend.removeItem(key)),
  };
}
