import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';
import type { RecordFormat, RecordStorage } from './recordStorage';

export type ValueStore<Value> = ReadonlyStore<Value> & {
  load: () => Promise<void>;
  update: (changes: Partial<Value>) => Promise<void>;
};

/** One persisted object that belongs to the phone, stored under the key `format.name`. */
export function createValueStore<Value extends object>(
  storage: RecordStorage,
  format: RecordFormat<Value>,
  initialValue: Value,
): ValueStore<Value> {
  const store = createStore<Value>(() => initialValue);
  return {
    ...store,
    async load() {
      store.setState((await storage.read(format.name, format)) ?? initialValue);
    },
    update(changes) {
      store.setState(changes);
      return storage.write(format.name, format, store.getState());
    },
  };
}
