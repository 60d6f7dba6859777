import type { DraftContent, DraftStopContent } from '../api/drafts';
import type { UploadedMedia } from '../api/media';
import { LIMITS } from '../limits';
import { getMaxStopCount } from '../publishing';
import { foldText } from '../search';
import { createBlankStop, fillStopNumbers, updateStop } from './draftEdits';
import { listCaptionedPhotos, toPhotoFields } from './draftMedia';
import { parseFileName, type ParsedFileName } from './fileNames';

export type ImportedFile = { name: string; kind: UploadedMedia['kind']; reference: string };

type SkipCode = 'too_many_stops' | 'too_many_photos' | 'no_matching_stop';
type BulkImportResult = { content: DraftContent; skipped: { name: string; code: SkipCode }[] };
type ParsedFile = ImportedFile & ParsedFileName;

const SORT_KEY_DIGIT_COUNT = 12;

/** Audio before photos, then by number, then by name with `Memo 2` before `Memo 10`. */
function getSortKey({ kind, number, title, name }: ParsedFile): string {
  const key = `${kind} ${number ?? 'unnumbered'} ${foldText(title)}\t${name}`;
  return key.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function parseInImportOrder(files: readonly ImportedFile[]): ParsedFile[] {
  return files
    .map((file) => ({ ...file, ...parseFileName(file.name) }))
    .map((file) => ({ ...file, sortKey: getSortKey(file) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** By number, else by position on a route; a file without a number matches by title. */
function findMatchingStop(
  { type, stops }: DraftContent,
  { number, title }: ParsedFile,
): DraftStopContent | undefined {
  const foldedTitle = foldText(title);
  if (number === null) return stops.find((stop) => foldText(stop.title) === foldedTitle);
  const stopAtPosition = type === 'museum_guide' ? undefined : stops[number - 1];
  const unnumberedStop = stopAtPosition?.number === null ? stopAtPosition : undefined;
  return stops.findLast((stop) => stop.number === number) ?? unnumberedStop;
}

function addAudio(
  content: DraftContent,
  file: ParsedFile,
  createId: () => string,
): DraftContent | SkipCode {
  const { number, title, reference } = file;
  const match = findMatchingStop(content, file);
  if (match?.audioUrl === null) {
    return updateStop(content, match.id, { audioUrl: reference, title: match.title || title });
  }
  if (content.stops.length >= getMaxStopCount(content.type)) return 'too_many_stops';
  const stop = { ...createBlankStop(createId()), number, title, audioUrl: reference };
  return { ...content, stops: [...content.stops, stop] };
}

function addPhoto(content: DraftContent, file: ParsedFile): DraftContent | SkipCode {
  const match = findMatchingStop(content, file);
  if (!match) return 'no_matching_stop';
  if (match.photoUrls.length >= LIMITS.photosPerStop.max) return 'too_many_photos';
  const photos = [...listCaptionedPhotos(match), { reference: file.reference, caption: '' }];
  return updateStop(content, match.id, toPhotoFields(photos));
}

/**
 * Makes a stop of each audio file and joins each photo to its stop. Audio fills a matching stop
 * that has none, and never replaces existing audio.
 */
export function applyBulkImport(
  initialContent: DraftContent,
  files: readonly ImportedFile[],
  createId: () => string,
): BulkImportResult {
  let content = initialContent;
  const skipped: BulkImportResult['skipped'] = [];
  for (const file of parseInImportOrder(files)) {
    const result =
      file.kind === 'audio' ? addAudio(content, file, createId) : addPhoto(content, file);
    if (typeof result === 'string') skipped.push({ name: file.name, code: result });
    else content = result;
  }
  return { content: fillStopNumbers(content), skipped };
}
