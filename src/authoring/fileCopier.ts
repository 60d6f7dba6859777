import { countCharacters, LIMITS, type ImportedFile } from '@cobbletale/domain';

import type { FileStore } from '@/services/files';
import { createId } from '@/services/ids';
import type { SessionStore } from '@/store/sessionStore';

import type { DraftStore } from './draftStore';
import { createDraftMedia, putMedia, type DraftMedia, type FileRefusal } from './localDraft';
import { addRefusals } from './mediaEdits';
import { getMediaDirectory } from './mediaFiles';

const MAX_UTF8_BYTES_PER_CHARACTER = 4;
const MAX_BYTES = {
  audio: LIMITS.audioBytes.max,
  photo: LIMITS.photoBytes.max,
  script: LIMITS.stopText.max * MAX_UTF8_BYTES_PER_CHARACTER,
};
/** iOS opens no media file that lacks an extension. */
const DEFAULT_EXTENSION = { audio: 'mp3', photo: 'jpg' };
/** What decoding leaves of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** A temporary file from a picker, which may not know its size or type. */
export type PickedFile = { uri: string; name: string; size?: number; mimeType?: string };
type PickedMedia = PickedFile & Pick<DraftMedia, 'kind'> & Pick<FileRefusal, 'stopId'>;

/** Brings picked files onto the phone. Those that fail are listed in the draft's `refusals`. */
type FileCopier = {
  copyMedia: (draftId: string, pickedMedia: PickedMedia[]) => Promise<DraftMedia[]>;
  readScripts: (draftId: string, pickedFiles: PickedFile[]) => Promise<ImportedFile[]>;
};

export type FileCopierOptions = { drafts: DraftStore; files: FileStore; session: SessionStore };

function findScriptFault(text: string): string | null {
  if (text === '') return 'file_empty';
  if (text.includes(REPLACEMENT_CHARACTER)) return 'script_not_utf8';
  return countCharacters(text) > LIMITS.stopText.max ? 'script_too_large' : null;
}

export function createFileCopier({ drafts, files, session }: FileCopierOptions): FileCopier {
  function getPath(fileName: string): string {
    const { user } = session.getState();
    if (!user) throw new Error('Importing a file requires a user');
    return `${getMediaDirectory(user.id)}/${fileName}`;
  }

  function createLocalMedia(
    kind: DraftMedia['kind'],
    extension: string | undefined,
  ): DraftMedia & { path: string } {
    const id = createId();
    const path = getPath(`${id}.${extension ?? DEFAULT_EXTENSION[kind]}`);
    return { ...createDraftMedia({ id, kind }), path };
  }

  /** Resolves to a refusal code, or to null once the file is at `path`. */
  async function copyFile(
    { uri, size }: PickedFile,
    kind: ImportedFile['kind'],
    path: string,
  ): Promise<string | null> {
    if (size === 0) return 'file_empty';
    if (size !== undefined && size > MAX_BYTES[kind]) return `${kind}_too_large`;
    return files.importFile(uri, path).then(
      () => null,
      () => 'copy_failed',
    );
  }

  async function readScript(file: PickedFile): Promise<ImportedFile | FileRefusal> {
    const { name } = file;
    const path = getPath(`${createId()}.txt`);
    const copyFault = await copyFile(file, 'script', path);
    if (copyFault) return { name, code: copyFault };
    try {
      const rawText = await files.readText(path).finally(() => files.remove(path));
      const text = (rawText ?? '').replace(/\r\n?/g, '\n').trim();
      const code = findScriptFault(text);
      return code ? { name, code } : { name, kind: 'script', value: text };
    } catch {
      return { name, code: 'script_unreadable' };
    }
  }

  function recordRefusals(draftId: string, refusals: FileRefusal[]): void {
    if (refusals.length > 0) void drafts.update(draftId, (draft) => addRefusals(draft, refusals));
  }

  return {
    async copyMedia(draftId, pickedMedia) {
      const copies = pickedMedia.map((file) => {
        const { kind, name, size } = file;
        const extension = /\.([a-z\d]{2,4})$/.exec(name.toLowerCase())?.[1];
        return { file, media: { ...createLocalMedia(kind, extension), name, pickedBytes: size } };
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
        const code = await copyFile(file, file.kind, media.path);
        if (code === null) copied.push(media);
        else refusals.push({ name: file.name, code, stopId: file.stopId });
      }
      recordRefusals(draftId, refusals);
      return copied;
    },
    async readScripts(draftId, pickedFiles) {
      const results = await Promise.all(pickedFiles.map(readScript));
      recordRefusals(
        draftId,
        results.filter((result) => 'code' in result),
      );
      return results.filter((result) => 'value' in result);
    },
  };
}
