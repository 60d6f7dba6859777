import {
  LIMITS,
  RefusalError,
  UPLOAD_FIELD_NAME,
  type ErrorCode,
  type mediaEndpoints,
  type UploadedMedia,
} from '@cobbletale/domain';

import type { FakeHandlers, UploadMetadata } from '../fakeContext';
import type { Account, FakeState } from '../fakeState';

export type MediaField = { field: string; url: string | null; kind: UploadedMedia['kind'] };

/** Throws a `media_missing` refusal unless each URL is an upload of `owner` of the field's kind. */
export function assertOwnMedia(state: FakeState, owner: Account, fields: MediaField[]): void {
  const ownMedia = state.media.filter(({ ownerId }) => ownerId === owner.id);
  const details = fields.flatMap(({ field, url, kind }) =>
    url === null || ownMedia.some((media) => media.url === url && media.kind === kind)
      ? []
      : [{ field, code: 'media_missing', message: `Must be the caller's ${kind} URL`, value: url }],
  );
  if (details.length > 0) {
    throw new RefusalError('media_missing', 'details lists unknown media URLs', details);
  }
}

function createFileRefusal(code: ErrorCode, limit?: number): RefusalError {
  const message = `${UPLOAD_FIELD_NAME} is refused as ${code}`;
  return new RefusalError(code, message, [{ field: UPLOAD_FIELD_NAME, code, message, limit }]);
}

function assertWithinLimits(metadata: UploadMetadata): void {
  const { audioBytes, audioSec, photoBytes } = LIMITS;
  if (metadata.kind === 'photo') {
    if (metadata.bytes > photoBytes.max) throw createFileRefusal('photo_too_large', photoBytes.max);
    return;
  }
  if (metadata.bytes > audioBytes.max) throw createFileRefusal('audio_too_large', audioBytes.max);
  if (metadata.audioSec < audioSec.min) throw createFileRefusal('audio_too_short', audioSec.min);
  if (metadata.audioSec > audioSec.max) throw createFileRefusal('audio_too_long', audioSec.max);
}

export const mediaHandlers: FakeHandlers<typeof mediaEndpoints> = {
  async uploadMedia({ state, mediaStore, createId, caller, fileUri }) {
    if (fileUri === undefined) throw createFileRefusal('file_empty');
    const metadata = await mediaStore.readMetadata(fileUri);
    if (!metadata) throw createFileRefusal('file_unrecognised');
    assertWithinLimits(metadata);

    const url = await mediaStore.storeFile(fileUri, `${createId()}.${metadata.extension}`);
    const audioSec = metadata.kind === 'audio' ? metadata.audioSec : null;
    state.media.push({ url, ownerId: caller.id, kind: metadata.kind, audioSec });
    return { ...metadata, url };
  },
};
