import { placeSchema } from '@cobbletale/domain';
import { z } from 'zod';

import type { RecordStorage } from './recordStorage';
import { createValueStore, type ValueStore } from './valueStore';

const lastCitySchema = z.object({ city: placeSchema.nullable() });

/** The city picked most recently. After a relaunch it applies only while there is no position. */
export type LastCityStore = ValueStore<z.infer<typeof lastCitySchema>>;

export function createLastCityStore(storage: RecordStorage): LastCityStore {
  return createValueStore(
    storage,
    { name: 'lastCity', version: 1, schema: lastCitySchema },
    { city: null },
  );
}
