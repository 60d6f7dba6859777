import { getThumbnailUrl, type DraftContent, type MediaFile } from '@cobbletale/domain';

import type { Transaction } from '../database/connection';
import { listUsedMedia, lockOwnMedia, setMediaUses, type MediaReference } from '../media/mediaUses';
import type { MediaRow } from '../media/tables';
import type { StoredDraft } from './tables';

function listMediaReferences({ coverUrl, stops }: DraftContent): MediaReference[] {
  const references: MediaReference[] = [];
  if (coverUrl) references.push({ field: 'coverUrl', url: coverUrl, kind: 'photo' });
  stops.forEach(({ id, title, audioUrl, photoUrls }, stopIndex) => {
    const stop = { stopId: id, stopTitle: title };
    const path = `stops.${stopIndex}`;
    if (audioUrl)
      references.push({ ...stop, field: `${path}.audioUrl`, url: audioUrl, kind: 'audio' });
    photoUrls.forEach((url, photoIndex) => {
      references.push({ ...stop, field: `${path}.photoUrls.${photoIndex}`, url, kind: 'photo' });
    });
  });
  return references;
}

function getMedia(rowByReference: Map<string, MediaRow>, reference: string): MediaRow {
  const row = rowByReference.get(reference);
  if (!row) throw new Error('A media reference of the draft has no row');
  return row;
}

/** Marks the media of `content` as used by the draft, and returns `content` in its stored form. */
export async function attachDraftMedia(
  tx: Transaction,
  ownerId: string,
  experienceId: string,
  content: DraftContent,
): Promise<StoredDraft> {
  const rowByUrl = await lockOwnMedia(tx, ownerId, listMediaReferences(content));
  const keys = [...rowByUrl.values()].map(({ key }) => key);
  await setMediaUses(tx, { holderId: experienceId, holderKind: 'draft' }, keys);

  const toKey = (url: string): string => getMedia(rowByUrl, url).key;
  return {
    ...content,
    coverUrl: content.coverUrl && toKey(content.coverUrl),
    stops: content.stops.map((stop) => ({
      ...stop,
      audioUrl: stop.audioUrl && toKey(stop.audioUrl),
      audioSec: stop.audioUrl ? getMedia(rowByUrl, stop.audioUrl).audioSec : null,
      photoUrls: stop.photoUrls.map(toKey),
    })),
  };
}

/** Marks the draft's media as used by the published version, and lists its files in stop order. */
export async function attachPublishedMedia(
  tx: Transaction,
  experienceId: string,
  draft: StoredDraft,
): Promise<MediaFile[]> {
  const rows = await listUsedMedia(tx, { holderId: experienceId, holderKind: 'draft' });
  const rowByKey = new Map(rows.map((row) => [row.key, row]));
  const keys = [...new Set(listMediaReferences(draft).map(({ url }) => url))];
  await setMediaUses(tx, { holderId: experienceId, holderKind: 'published' }, keys);

  return keys.flatMap((key) => {
    const { kind, bytes, thumbnailBytes } = getMedia(rowByKey, key);
    const file = { url: key, bytes };
    return kind === 'photo' ? [file, { url: getThumbnailUrl(key), bytes: thumbnailBytes }] : [file];
  });
}
