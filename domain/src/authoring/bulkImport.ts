import type { DraftContent, DraftStopContent } from '../api/drafts';
import { LIMITS } from '../limits';
import { getMaxStopCount } from '../publishing';
import { foldText } from '../search';
import { createBlankStop, fillStopNumbers, updateStop } from './draftEdits';
import { listCaptionedPhotos, toPhotoFields } from './draftMedia';
import { hasMasterExtension, inferFileKind } from './fileKinds';
import { findSeriesPrefixes, parseFileName, type ParsedFileName } from './fileNames';

/** `value` is what the stop stores: a media reference, or the text of a script. */
export type ImportedFile = { name: string; kind: 'audio' | 'photo' | 'script'; value: string };

type SkipCode =
  'too_many_stops' | 'too_many_photos' | 'no_matching_stop' | 'stop_has_audio' | 'stop_has_script';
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
  skipped: { name: string; code: SkipCode }[];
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

/** By number, else by position on a route; a file without a number matches by title. */
function findMatchingStop(
  { type, stops }: DraftContent,
  { number, title }: ParsedFile,
): DraftStopContent | undefined {
  const foldedTitle = foldText(title);
  const hasSameTitle = (stop: DraftStopContent): boolean => foldText(stop.title) === foldedTitle;
  if (number === null) return stops.find(hasSameTitle);
  const numberedStops = stops.filter((stop) => stop.number === number);
  const stopAtPosition = type === 'museum_guide' ? undefined : stops[number - 1];
  const unnumberedStop = stopAtPosition?.number === null ? stopAtPosition : undefined;
  return numberedStops.findLast(hasSameTitle) ?? numberedStops.at(-1) ?? unnumberedStop;
}

/** True when a stop of `initialContent`, or an export among `files`, already gives this story its audio. */
function isRedundantAudio(
  file: ParsedFile,
  files: readonly ParsedFile[],
  initialContent: DraftContent,
): boolean {
  const isSameStory = ({ number, title }: ParsedFileName): boolean =>
    number === file.number && foldText(title) === foldText(file.title);
  const isExport = (other: ParsedFile): boolean =>
    other.kind === 'audio' && !hasMasterExtension(other.name) && isSameStory(other);

  if (file.kind !== 'audio') return false;
  if (hasMasterExtension(file.name) && files.some(isExport)) return true;
  if (file.number === null || file.title === '') return false;
  return initialContent.stops.some((stop) => stop.audioUrl !== null && isSameStory(stop));
}

function addAudio(
  content: DraftContent,
  file: ParsedFile,
  createId: () => string,
): DraftContent | SkipCode {
  const { number, title, value: audioUrl } = file;
  const match = findMatchingStop(content, file);
  if (match?.audioUrl === null) {
    return updateStop(content, match.id, { audioUrl, title: match.title || title });
  }
  if (content.stops.length >= getMaxStopCount(content.type)) return 'too_many_stops';
  const stop = { ...createBlankStop(createId()), number, title, audioUrl };
  return { ...content, stops: [...content.stops, stop] };
}

function addPhoto(content: DraftContent, file: ParsedFile): DraftContent | SkipCode {
  const match = findMatchingStop(content, file);
  if (!match) return 'no_matching_stop';
  if (match.photoUrls.length >= LIMITS.photosPerStop.max) return 'too_many_photos';
  const photos = [...listCaptionedPhotos(match), { reference: file.value, caption: '' }];
  return updateStop(content, match.id, toPhotoFields(photos));
}

function addScript(content: DraftContent, file: ParsedFile): DraftContent | SkipCode {
  const match = findMatchingStop(content, file);
  if (!match) return 'no_matching_stop';
  const existingText = match.text.trim();
  if (existingText !== '' && existingText !== file.value) return 'stop_has_script';
  return updateStop(content, match.id, { text: file.value });
}

const ADD_BY_KIND = { audio: addAudio, photo: addPhoto, script: addScript };

function sortByNumber(stops: readonly DraftStopContent[]): DraftStopContent[] {
  return [...stops].sort((first, second) => (first.number ?? 0) - (second.number ?? 0));
}

function isGuideInNumberOrder({ type, stops }: DraftContent): boolean {
  return (
    type === 'museum_guide' && sortByNumber(stops).every((stop, index) => stop === stops[index])
  );
}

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
  let content = initialContent;
  for (const file of parsedFiles) {
    const result = isRedundantAudio(file, parsedFiles, initialContent)
      ? 'stop_has_audio'
      : ADD_BY_KIND[file.kind](content, file, createId);
    if (typeof result === 'string') skipped.push({ name: file.name, code: result });
    else content = result;
  }
  const newStops = content.stops.slice(initialContent.stops.length);
  content = fillStopNumbers(content);
  if (isGuideInNumberOrder(initialContent))
    content = { ...content, stops: sortByNumber(content.stops) };
  return { content, newStops, skipped };
}
