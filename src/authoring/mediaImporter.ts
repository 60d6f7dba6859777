import { applyBulkImport, hasPhotoExtension, LIMITS } from '@cobbletale/domain';

import type { FileStore } from '@/services/files';
import { createId } from '@/services/ids';
import type { RecordedFile } from '@/services/recorder';
import type { SessionStore } from '@/store/sessionStore';

import type { DraftStore } from './draftStore';
import {
  createDraftMedia,
  putMedia,
  setContent,
  type DraftMedia,
  type FileRefusal,
  type LocalDraft,
} from './localDraft';
import { addRefusals, attachMedia, putTake, type MediaSlot } from './mediaEdits';
import { getMediaDirectory } from './mediaFiles';

const MAX_BYTES = { audio: LIMITS.audioBytes.max, photo: LIMITS.photoBytes.max };
/** iOS opens no media file that lacks an extension. */
const DEFAULT_EXTENSION = { audio: 'mp3', photo: 'jpg' };

/** A temporary file from a picker, which may not know its size or type. */
export type PickedFile = { uri: string; name: string; size?: number; mimeType?: string };

export type TakeTarget = { draftId: string; stopId: string };

/** Copies files into a draft. Files that cannot be added are listed in the draft's `refusals`. */
export type MediaImporter = {
  importIntoSlot: (draftId: string, slot: MediaSlot, pickedFiles: PickedFile[]) => Promise<void>;
  /** Makes stops of audio files and joins photos to them by file name. */
  importAsStops: (draftId: string, pickedFiles: PickedFile[]) => Promise<void>;
  /** Rejects when the file cannot be copied. */
  importTake: (target: TakeTarget, file: RecordedFile) => Promise<void>;
};

type MediaImporterOptions = { drafts: DraftStore; files: FileStore; session: SessionStore };
type TypedFile = PickedFile & Pick<DraftMedia, 'kind'>;

/** Only decides where a file goes. The server judges it by its content. */
function inferKind({ name, mimeType }: PickedFile): DraftMedia['kind'] {
  return hasPhotoExtension(name) || mimeType?.startsWith('image/') ? 'photo' : 'audio';
}

function addStopsFromMedia(draft: LocalDraft, entries: DraftMedia[]): LocalDraft {
  const importedFiles = entries.map(({ id, name, kind }) => ({ reference: id, name, kind }));
  const { content, skipped } = applyBulkImport(draft.content, importedFiles, createId);
  const newStopAudioIds = new Set(
    content.stops.slice(draft.content.stops.length).map((stop) => stop.audioUrl),
  );
  const markedEntries = entries.map((media) => ({
    ...media,
    hasCreatedStop: newStopAudioIds.has(media.id),
  }));
  return addRefusals(putMedia(setContent(draft, content), markedEntries), skipped);
}

export function createMediaImporter({
  drafts,
  files,
  session,
}: MediaImporterOptions): MediaImporter {
  function createLocalMedia(
    kind: DraftMedia['kind'],
    extension = DEFAULT_EXTENSION[kind],
  ): DraftMedia & { path: string } {
    const { user } = session.getState();
    if (!user) throw new Error('Importing media requires a user');
    const id = createId();
    return {
      ...createDraftMedia({ id, kind }),
      path: `${getMediaDirectory(user.id)}/${id}.${extension}`,
    };
  }

  /** Resolves to a refusal code, or to null once the file is at `path`. */
  async function copyFile({ uri, size, kind }: TypedFile, path: string): Promise<string | null> {
    if (size === 0) return 'file_empty';
    if (size !== undefined && size > MAX_BYTES[kind]) return `${kind}_too_large`;
    return files.importFile(uri, path).then(
      () => null,
      () => 'copy_failed',
    );
  }

  async function copyFiles(draftId: string, typedFiles: TypedFile[]): Promise<DraftMedia[]> {
    const copies = typedFiles.map((file) => {
      const extension = /\.([a-z\d]{2,4})$/.exec(file.name.toLowerCase())?.[1];
      return { file, media: { ...createLocalMedia(file.kind, extension), name: file.name } };
    });
    // Registered first, so that the next launch finds and removes the copies of an interrupted import.
    await drafts.update(draftId, (draft) =>
      putMedia(
        draft,
        copies.map(({ media }) => media),
      ),
    );

    const copied: DraftMedia[] = [];
    const refusals: FileRefusal[] = [];
    for (const { file, media } of copies) {
      const code = await copyFile(file, media.path);
      if (code === null) copied.push(media);
      else refusals.push({ name: file.name, code });
    }
    if (refusals.length > 0) void drafts.update(draftId, (draft) => addRefusals(draft, refusals));
    return copied;
  }

  return {
    async importIntoSlot(draftId, slot, pickedFiles) {
      const kind = slot.kind === 'audio' ? 'audio' : 'photo';
      const copied = await copyFiles(
        draftId,
        pickedFiles.map((file) => ({ ...file, kind })),
      );
      await drafts.update(draftId, (draft) =>
        copied.reduce((result, media) => attachMedia(result, slot, media), draft),
      );
    },
    async importAsStops(draftId, pickedFiles) {
      const copied = await copyFiles(
        draftId,
        pickedFiles.map((file) => ({ ...file, kind: inferKind(file) })),
      );
      await drafts.update(draftId, (draft) => addStopsFromMedia(draft, copied));
    },
    async importTake({ draftId, stopId }, { uri, extension, durationSec }) {
      const take = { ...createLocalMedia('audio', extension), audioSec: Math.floor(durationSec) };
      await files.importFile(uri, take.path);
      await drafts.update(draftId, (draft) => putTake(draft, stopId, take));
    },
  };
}
