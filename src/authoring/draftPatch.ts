import type { z } from 'zod';

import { localDraftSchema, type LocalDraft } from './localDraft';

/** Far below Android's AsyncStorage limits of 2 MB for a value and 6 MB in total. */
const MAX_PATCH_JSON_LENGTH = 24_000;

/** A draft without its media, whose `content.stops` holds only the stops that changed. */
export const draftPatchSchema = localDraftSchema.omit({ media: true });
export type DraftPatch = z.infer<typeof draftPatchSchema>;

/** The changes from `base` to `draft`; null when they alter media or stop order, or are too large. */
export function createPatch(base: LocalDraft, draft: LocalDraft): DraftPatch | null {
  const { media, content, ...fields } = draft;
  const baseStops = base.content.stops;
  const hasSameOrder =
    content.stops.length === baseStops.length &&
    content.stops.every((stop, index) => stop.id === baseStops[index]?.id);
  if (media !== base.media || !hasSameOrder) return null;

  const changedStops = content.stops.filter((stop, index) => stop !== baseStops[index]);
  const patch = { ...fields, content: { ...content, stops: changedStops } };
  return JSON.stringify(patch).length <= MAX_PATCH_JSON_LENGTH ? patch : null;
}

export function applyPatch(base: LocalDraft, patch: DraftPatch): LocalDraft {
  const changedStops = new Map(patch.content.stops.map((stop) => [stop.id, stop]));
  const stops = base.content.stops.map((stop) => changedStops.get(stop.id) ?? stop);
  return { ...patch, media: base.media, content: { ...patch.content, stops } };
}
