import {
  applyBulkImport,
  inferFileKind,
  type BulkImportResult,
  type FileKind,
} from '@cobbletale/domain';

import { createId } from '@/services/ids';

import { createFileCopier, type FileCopierOptions, type PickedFile } from './fileCopier';
import {
  findMedia,
  listAttachedMedia,
  putMedia,
  setContent,
  type DraftMedia,
  type LocalDraft,
} from './localDraft';
import { addRefusals, attachMedia, removeRefusals, type MediaSlot } from './mediaEdits';

/** A copied audio file for a stop that already has audio. */
export type AudioReplacement = { stopId: string; media: DraftMedia };

export type ImportSummary = {
  newStopCount: number;
  /** New museum stops that got a free number, because their file's name holds none. */
  autoNumberedCount: number;
  /** Files that were left out, because the draft already holds them. */
  duplicateCount: number;
  /** Files that the phone refused. The server's refusals come later, on upload. */
  refusedCount: number;
  /** Not applied until they are passed to `replaceAudio`. */
  replacements: AudioReplacement[];
};

/** Copies files into a draft. Files that cannot be added are listed in the draft's `refusals`. */
export type MediaImporter = {
  importIntoSlot: (draftId: string, slot: MediaSlot, pickedFiles: PickedFile[]) => Promise<void>;
  /** Makes stops of audio files, and joins photos and scripts to them by file name. */
  importAsStops: (draftId: string, pickedFiles: PickedFile[]) => Promise<ImportSummary>;
  replaceAudio: (draftId: string, replacements: AudioReplacement[]) => Promise<void>;
};

function selectFiles<Kind extends FileKind>(
  pickedFiles: PickedFile[],
  kind: Kind,
): (PickedFile & { kind: Kind })[] {
  return pickedFiles
    .filter(({ name, mimeType }) => inferFileKind(name, mimeType) === kind)
    .map((file) => ({ ...file, kind }));
}

function omitAttachedFiles(draft: LocalDraft | undefined, pickedFiles: PickedFile[]): PickedFile[] {
  const attachedMedia = draft ? listAttachedMedia(draft) : [];
  const isAttached = ({ name, size }: PickedFile): boolean =>
    size !== undefined &&
    attachedMedia.some((media) => media.name === name && media.pickedBytes === size);
  return pickedFiles.filter((file) => !isAttached(file));
}

function storeImportResult(
  draft: LocalDraft,
  copiedMedia: DraftMedia[],
  { content, newStops, skipped }: BulkImportResult,
): LocalDraft {
  const newStopAudioIds = new Set(newStops.map((stop) => stop.audioUrl));
  const markedMedia = copiedMedia.map((media) => ({
    ...media,
    hasCreatedStop: newStopAudioIds.has(media.id),
  }));
  return addRefusals(putMedia(setContent(draft, content), markedMedia), skipped);
}

export function createMediaImporter(options: FileCopierOptions): MediaImporter {
  const { drafts } = options;
  const copier = createFileCopier(options);

  function clearEarlierRefusals(draftId: string, pickedFiles: PickedFile[]): void {
    const names = pickedFiles.map(({ name }) => name);
    void drafts.update(draftId, (draft) => removeRefusals(draft, names));
  }

  return {
    async importIntoSlot(draftId, slot, pickedFiles) {
      const kind = slot.kind === 'audio' ? 'audio' : 'photo';
      const stopId = slot.kind === 'audio' ? slot.stopId : undefined;
      clearEarlierRefusals(draftId, pickedFiles);
      const copied = await copier.copyMedia(
        draftId,
        pickedFiles.map((file) => ({ ...file, kind, stopId })),
      );
      await drafts.update(draftId, (draft) =>
        copied.reduce((result, media) => attachMedia(result, slot, media), draft),
      );
    },
    async importAsStops(draftId, pickedFiles) {
      const newFiles = omitAttachedFiles(drafts.find(draftId), pickedFiles);
      const duplicateCount = pickedFiles.length - newFiles.length;
      clearEarlierRefusals(draftId, newFiles);
      const earlierRefusals = new Set(drafts.find(draftId)?.refusals);
      const copiedMedia = await copier.copyMedia(draftId, [
        ...selectFiles(newFiles, 'audio'),
        ...selectFiles(newFiles, 'photo'),
      ]);
      const scripts = await copier.readScripts(draftId, selectFiles(newFiles, 'script'));
      const documentRefusals = selectFiles(newFiles, 'document').map(({ name }) => ({
        name,
        code: 'script_unreadable',
      }));

      const draft = drafts.find(draftId);
      if (!draft)
        return {
          newStopCount: 0,
          autoNumberedCount: 0,
          duplicateCount,
          refusedCount: 0,
          replacements: [],
        };
      const mediaFiles = copiedMedia.map(({ id, name, kind }) => ({ name, kind, value: id }));
      const result = applyBulkImport(draft.content, [...mediaFiles, ...scripts], {
        createId,
        earlierNames: listAttachedMedia(draft).map(({ name }) => name),
      });
      const nextDraft = addRefusals(
        storeImportResult(draft, copiedMedia, result),
        documentRefusals,
      );
      await drafts.put(nextDraft);

      const unnumberedCount = result.newStops.filter(({ number }) => number === null).length;
      return {
        newStopCount: result.newStops.length,
        autoNumberedCount: draft.content.type === 'museum_guide' ? unnumberedCount : 0,
        duplicateCount,
        refusedCount: nextDraft.refusals.filter((refusal) => !earlierRefusals.has(refusal)).length,
        replacements: result.replacements.flatMap(({ stopId, value }) => {
          const media = findMedia(nextDraft, value);
          return media ? { stopId, media } : [];
        }),
      };
    },
    replaceAudio(draftId, replacements) {
      return drafts.update(draftId, (draft) =>
        replacements.reduce(
          (result, { stopId, media }) => attachMedia(result, { kind: 'audio', stopId }, media),
          draft,
        ),
      );
    },
  };
}
