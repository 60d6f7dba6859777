import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import type { FileStore } from '@/services/files';
import type { ReadonlyStore } from '@/store/readonlyStore';

import type { DraftStore } from './draftStore';
import { listPendingUploads, type DraftMedia, type LocalDraft } from './localDraft';
import { detachRefusedMedia, markUploaded } from './mediaEdits';

/** The codes that are verdicts on a file's content. Any other failure may pass on a retry. */
const FILE_VERDICT_CODE = /^(file|audio|photo)_/;

/** `fraction` is the progress of all the draft's waiting files together. */
export type UploadState = { mediaId: string } & (
  { kind: 'uploading'; fraction: number } | { kind: 'failed'; error: unknown }
);

/** The state is, by draft id, the upload under way or the one that failed last. */
export type MediaUploader = ReadonlyStore<Partial<Record<string, UploadState>>> & {
  /** Uploads the draft's files one at a time. Rejects at the first failure that a retry could cure. */
  uploadPending: (draftId: string, signal: AbortSignal) => Promise<void>;
};

type MediaUploaderOptions = { api: ApiClient; drafts: DraftStore; files: FileStore };
type UploadOptions = { signal: AbortSignal; reportProgress: (fileFraction: number) => void };
type DraftChange = (draft: LocalDraft) => LocalDraft;

export function createMediaUploader({ api, drafts, files }: MediaUploaderOptions): MediaUploader {
  const store = createStore<Partial<Record<string, UploadState>>>(() => ({}));

  /** Resolves to the change that records the server's verdict on `media`. */
  async function uploadMedia(
    draftId: string,
    media: DraftMedia,
    { signal, reportProgress }: UploadOptions,
  ): Promise<DraftChange> {
    const createRefusal =
      (code: string, format?: string): DraftChange =>
      (draft) =>
        detachRefusedMedia(draft, media, { code, format });

    if (media.path === null || files.getSize(media.path) === null)
      return createRefusal('media_missing');
    reportProgress(0);
    try {
      const upload = await api.upload(files.getUri(media.path), {
        signal,
        onProgress: ({ sentBytes, totalBytes }) =>
          reportProgress(totalBytes > 0 ? sentBytes / totalBytes : 0),
      });
      if (upload.kind !== media.kind) return createRefusal(`not_${media.kind}`);
      return (draft) => markUploaded(draft, media.id, upload);
    } catch (error) {
      if (error instanceof ApiError && FILE_VERDICT_CODE.test(error.code)) {
        return createRefusal(error.code, error.details[0]?.value);
      }
      store.setState({ [draftId]: { kind: 'failed', mediaId: media.id, error } });
      throw error;
    }
  }

  return {
    ...store,
    async uploadPending(draftId, signal) {
      const failedMediaId = store.getState()[draftId]?.mediaId;
      for (let sentCount = 0; ; sentCount++) {
        const draft = drafts.find(draftId);
        const pending = draft && !signal.aborted ? listPendingUploads(draft) : [];
        // The file that failed before goes last, so that it cannot block the others.
        const media = pending.find(({ id }) => id !== failedMediaId) ?? pending[0];
        if (!media) break;
        const reportProgress = (fileFraction: number): void => {
          const fraction = (sentCount + fileFraction) / (sentCount + pending.length);
          store.setState({ [draftId]: { kind: 'uploading', mediaId: media.id, fraction } });
        };
        await drafts.update(draftId, await uploadMedia(draftId, media, { signal, reportProgress }));
      }
      store.setState({ [draftId]: undefined });
    },
  };
}
