import { appLanguageSchema } from '@cobbletale/domain';
import { z } from 'zod';

import type { RecordStorage } from './recordStorage';
import { createValueStore, type ValueStore } from './valueStore';

// Every field has a default, so adding one needs no new format version.
const settingsSchema = z.object({
  hasSeenOnboarding: z.boolean().default(false),
  /** Null follows the device. */
  language: appLanguageSchema.nullable().default(null),
  /** Null follows the device's region. */
  units: z.enum(['metric', 'imperial']).nullable().default(null),
  /** Null until the first Start has asked. */
  autoPlay: z.boolean().nullable().default(null),
  playbackRate: z.number().min(0.75).max(2).default(1),
  familyMode: z.boolean().default(false),
  /** A museum number opens the transcript instead of playing. */
  prefersReading: z.boolean().default(false),
  transcriptFontSize: z.number().default(18),
  chimeOnArrival: z.boolean().default(true),
  notifyOnArrival: z.boolean().default(true),
  notifyOnDownloadUpdate: z.boolean().default(true),
  notifyOnUnfinishedWalk: z.boolean().default(true),
  sendDiagnostics: z.boolean().default(true),
  finishedTourCount: z.int().default(0),
  hasRequestedStoreReview: z.boolean().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingsStore = ValueStore<Settings>;

export function createSettingsStore(storage: RecordStorage): SettingsStore {
  return createValueStore(
    storage,
    { name: 'settings', version: 1, schema: settingsSchema },
    settingsSchema.parse({}),
  );
}
