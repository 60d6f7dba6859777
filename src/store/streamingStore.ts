import { experienceSummarySchema } from '@cobbletale/domain';
import { z } from 'zod';

import type { RecordStorage } from './recordStorage';
import { createValueStore, type ValueStore } from './valueStore';

/** What the phone keeps without a download. Both lists are newest first. */
const streamingSchema = z.object({
  /** Started experiences. One begun on another device may have no stored manifest yet. */
  summaries: z.array(experienceSummarySchema),
  prefetchedUrls: z.array(z.string()),
});

export type StreamingStore = ValueStore<z.infer<typeof streamingSchema>>;

export function createStreamingStore(storage: RecordStorage): StreamingStore {
  return createValueStore(
    storage,
    { name: 'streaming', version: 1, schema: streamingSchema },
    { summaries: [], prefetchedUrls: [] },
  );
}
