import type { DraftContent, DraftStopContent } from '../api/drafts';
import { LIMITS } from '../limits';
import { getMaxStopCount } from '../publishing';
import { foldText } from '../search';
import { createBlankStop, fillStopNumbers, updateStop } from './draftEdits';
import { listCaptionedPhotos, toPhotoFields } from './draftMedia';
import { hasMasterExtension, inferFileKind } from './fileKinds';
import { findSeriesPrefixes, parseFileName, type ParsedFileName } from './fileNames';
import { keepNumberOrder } from './stopOrder';

/** `value` is what the stop stores: a media reference, or the text of a script. */
export type ImportedFile = { name: string; kind: 'audio' | 'photo' | 'script'; value: string };

type SkipCode =
  | 'too_many_stops'
  | 'too_many_photos'
  | 'no_matching_stop'
  | 'unknown_stop_number'
  | 'ambiguous_stop_number'
  | 'stop_has_audio'
  | 'stop_has_script';
type ParsedFile = ImportedFile & ParsedFileName;

type BulkImportOptions = {
  createId: () => string;
  /** The names of the files already in the draft, so that a later batch is read as the first was. */
  earlierNames: readonly string[];
};

export type BulkImportResult = {
  content: DraftContent;
  /** The new stops as their file names describe them, before free numbers are assigned. */
  newStops: DraftStopContent[];
  /** Audio for stops that already have some. It is not applied, because the creator decides. */
  replacements: { stopId: string; value: string }[];
  /** `number` is the stop number in the file's name. */
  skipped: { name: string; code: SkipCode; number?: number }[];
};

const SORT_KEY_DIGIT_COUNT = 12;

/** Audio first, then by number, then by name with `Memo 2` before `Memo 10`. */
function getSortKey({ kind, number, title, name }: ParsedFile): string {
  const key = `${kind} ${number ?? 'unnumbered'} ${foldText(title)}\t${name}`;
  return key.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function parseInImportOrder(
  files: readonly ImportedFile[],
  earlierNames: readonly string[],
): ParsedFile[] {
  const audioNames = [...earlierNames, ...files.map(({ name }) => name)].filter(
    (name) => name !== '' && inferFileKind(name) === 'audio',
  );
  const seriesPrefixes = findSeriesPrefixes(audioNames);
  return files
    .map((file) => ({ ...file, ...parseFileName(file.name, seriesPrefixes) }))
    .map((file) => ({ ...file, sortKey: getSortKey(file) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

function hasSameTitle(first: { title: string }, second: { title: string }): boolean {
  return foldText(first.title) === foldText(second.title);
}

/** By number, else by position on a route. The title decides among equal numbers, or without one. */
function listMatchingStops({ type, stops }: DraftContent, file: ParsedFile): DraftStopContent[] {
  const { number } = file;
  const candidates = number === null ? stops : stops.filter((stop) => stop.number === number);
  const titledStop = candidates.find((stop) => file.title !== '' && hasSameTitle(stop, file));
  if (titledStop) return [titledStop];
  if (number === null) return [];
  if (candidates.length > 0 || type === 'museum_guide') return candidates;
  const stopAtPosition = stops[number - 1];
  return stopAtPosition?.number === null ? [stopAtPosition] : [];
}

function findOnlyMatch(content: DraftContent, file: ParsedFile): DraftStopContent | SkipCode {
  const [match, otherMatch] = listMatchingStops(content, file);
  if (!match) return file.number === null ? 'no_matching_stop' : 'unknown_stop_number';
  return otherMatch ? 'ambiguous_stop_number' : match;
}

/** True for a master, such as a WAV file, whose export is among `files`. */
function isExportedMaster(file: ParsedFile, files: readonly ParsedFile[]): boolean {
  const isExport = (other: ParsedFile): boolean =>
    other.kind === 'audio' &&
    !hasMasterExtension(other.name) &&
    other.number === file.number &&
    hasSameTitle(other, file);
  return hasMasterExtension(file.name) && files.some(isExport);
}

/**
 * The stop whose audio `file` is another version of, the reason to skip `file`, or null when it is
 * new. A route's file numbers only give an order, so there the title must match too.
 */
function findAudioConflict(
  content: DraftContent,
  file: ParsedFile,
): DraftStopContent | SkipCode | null {
  if (file.kind !== 'audio') return null;
  const matches = listMatchingStops(content, file).filter(
    (stop) => content.type === 'museum_guide' || hasSameTitle(stop, file),
  );
  if (matches.length === 0 || matches.some((stop) => stop.audioUrl === null)) return null;
  return hasMasterExtension(file.name) ? 'stop_has_audio' : findOnlyMatch(content, file);
}

function addAudio(
  content: DraftContent,
  file: ParsedFile,
  createId: () => string,
): DraftContent | SkipCode {
  const { number, title, value: audioUrl } = file;
  const match = listMatchingStops(content, file).find((stop) => stop.audioUrl === null);
  if (match) {
    return updateStop(content, match.id, { audioUrl, title: match.title || title });
  }
  if (content.stops.length >= getMaxStopCount(content.type)) return 'too_many_stops';
  const stop = { ...createBlankStop(createId()), number, title, audioUrl };
  return { ...content, stops: [...content.stops, stop] };
}

function addPhoto(content: DraftContent, file: ParsedFile): DraftContent | SkipCode {
  const match = findOnlyMatch(content, file);
  if (typeof match === 'string') return match;
  if (match.photoUrls.length >= LIMITS.photosPerStop.max) return 'too_many_photos';
  const photos = [...listCaptionedPhotos(match), { reference: file.value, caption: '' }];
  return updateStop(content, match.id, toPhotoFields(photos));
}

function addScript(content: DraftContent, file: ParsedFile): DraftContent | SkipCode {
  const match = findOnlyMatch(content, file);
  if (typeof match === 'string') return match;
  const existingText = match.text.trim();
  if (existingText !== '' && existingText !== file.value) return 'stop_has_script';
  return updateStop(content, match.id, { text: file.value });
}

const ADD_BY_KIND = { audio: addAudio, photo: addPhoto, script: addScript };

/**
 * Makes a stop of each audio file, and joins each photo and script to its stop. Audio fills a
 * matching stop that has none. Existing audio and scripts are never replaced.
 */
export function applyBulkImport(
  initialContent: DraftContent,
  files: readonly ImportedFile[],
  { createId, earlierNames }: BulkImportOptions,
): BulkImportResult {
  const parsedFiles = parseInImportOrder(files, earlierNames);
  const skipped: BulkImportResult['skipped'] = [];
  const replacements: BulkImportResult['replacements'] = [];
  let content = initialContent;

  /** Returns the reason when `file` is skipped. */
  function applyFile(file: ParsedFile): SkipCode | null {
    if (isExportedMaster(file, parsedFiles)) return 'stop_has_audio';
    const conflict = findAudioConflict(initialContent, file);
    if (typeof conflict === 'string') return conflict;
    if (conflict) {
      if (replacements.some(({ stopId }) => stopId === conflict.id)) return 'stop_has_audio';
      replacements.push({ stopId: conflict.id, value: file.value });
      return null;
    }
    const result = ADD_BY_KIND[file.kind](content, file, createId);
    if (typeof result === 'string') return result;
    content = result;
    return null;
  }

  for (const file of parsedFiles) {
    const code = applyFile(file);
    if (code) skipped.push({ name: file.name, code, number: file.number ?? undefined });
  }
  return {
    content: keepNumberOrder(initialContent, fillStopNumbers(content)),
    newStops: content.stops.slice(initialContent.stops.length),
    replacements,
    skipped,
  };
}
