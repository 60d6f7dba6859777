import {
  endpoints,
  listDraftMedia,
  parseOrRefuse,
  RefusalError,
  toPublishedContent,
  type Draft,
} from '@cobbletale/domain';

import type { Transport, TransportRequest } from '@/services/transport';

/** The draft and media routes with injectable faults. It judges a file by the extension in its content. */
export function createDraftServer() {
  const drafts = new Map<string, Draft & { writeId: string }>();
  const deletedIds = new Set<string>();
  const fileByUrl = new Map<string, string>();
  const faults = {
    isOffline: false,
    isUploadFailing: false,
    isTokenExpired: false,
    lostReplyCount: 0,
  };
  let uploadCount = 0;

  function saveDraft(id: string, json: string) {
    const body = parseOrRefuse(endpoints.saveDraft.body, JSON.parse(json));
    const previous = drafts.get(id);
    if (deletedIds.has(id)) throw new RefusalError('experience_deleted', '');
    if (previous?.writeId === body.writeId) return previous;
    if (previous && previous.revision !== body.revision)
      throw new RefusalError('revision_conflict', '');
    const missing = listDraftMedia(body).filter((url) => !fileByUrl.has(url));
    if (missing.length > 0) {
      throw new RefusalError(
        'media_missing',
        '',
        missing.map((value) => ({ field: '', code: '', message: '', value })),
      );
    }
    const stops = body.stops.map((stop) => ({ ...stop, audioSec: stop.audioUrl ? 60 : null }));
    drafts.set(id, {
      ...body,
      id,
      stops,
      revision: (previous?.revision ?? 0) + 1,
      updatedAt: new Date().toISOString(),
    });
    return drafts.get(id);
  }

  function routeRequest({ method, url, body }: TransportRequest) {
    const id = url.split('/')[2]!;
    if (method === 'PUT') return saveDraft(id, body!);
    const draft = drafts.get(id);
    if (!draft) throw new RefusalError('not_found', '');
    if (method === 'GET') return draft;
    if (method === 'POST') return publishDraft(draft, JSON.parse(body!).revision);
    drafts.delete(id);
    deletedIds.add(id);
  }

  function storeFile(file: string) {
    if (faults.isUploadFailing) throw new Error('The upload stalled');
    if (file.endsWith('.wav')) {
      throw new RefusalError('audio_format_unsupported', '', [
        { field: 'file', code: '', message: '', value: 'WAV' },
      ]);
    }
    const url = `/media/${++uploadCount}`;
    fileByUrl.set(url, file);
    return file.endsWith('.jpg')
      ? { kind: 'photo', url, bytes: 1, width: 1, height: 1 }
      : { kind: 'audio', url, bytes: 1, audioSec: 60 };
  }

  async function sendResponse(successStatus: number, handle: () => unknown) {
    if (faults.isOffline) throw new Error('No connection');
    try {
      if (faults.isTokenExpired) throw new RefusalError('unauthenticated', '');
      const body = JSON.stringify(handle()) ?? '';
      if (faults.lostReplyCount-- > 0) throw new Error('The reply was lost');
      return { status: body ? successStatus : 204, body };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return { status: error.status, body: JSON.stringify(error.toBody()) };
    }
  }

  function createTransport(readFile: (uri: string) => string): Transport {
    return {
      send: (request) => sendResponse(200, () => routeRequest(request)),
      upload: ({ fileUri }) => sendResponse(201, () => storeFile(readFile(fileUri))),
    };
  }

  return { drafts, fileByUrl, faults, createTransport };
}

function publishDraft(draft: Draft, revision: number) {
  if (revision !== draft.revision) throw new RefusalError('revision_conflict', '');
  const owner = { ownerId: null, institutionId: null, creatorName: '', creatorAvatarUrl: null };
  const listing = {
    status: 'published',
    exclusive: false,
    ratingAvg: 0,
    ratingCount: 0,
    version: 1,
    files: [],
  };
  return { ...draft, ...toPublishedContent(draft), ...owner, ...listing };
}
