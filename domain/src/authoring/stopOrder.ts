import type { DraftContent } from '../api/drafts';
import { updateStop } from './draftEdits';

/** False only for a museum guide whose numbers do not ascend. Unnumbered stops are ignored. */
export function isInNumberOrder({ type, stops }: DraftContent): boolean {
  if (type !== 'museum_guide') return true;
  const numbers = stops.flatMap(({ number }) => number ?? []);
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
}

/** Unnumbered stops go first. */
export function sortStopsByNumber(content: DraftContent): DraftContent {
  const stops = [...content.stops].sort(
    (first, second) => (first.number ?? 0) - (second.number ?? 0),
  );
  return { ...content, stops };
}

/** Sorts `content` if an edit broke the number order that `previousContent` had. */
export function keepNumberOrder(
  previousContent: DraftContent,
  content: DraftContent,
): DraftContent {
  return isInNumberOrder(previousContent) && !isInNumberOrder(content)
    ? sortStopsByNumber(content)
    : content;
}

export function renumberStop(
  content: DraftContent,
  stopId: string,
  number: number | null,
): DraftContent {
  return keepNumberOrder(content, updateStop(content, stopId, { number }));
}

/** Puts the stops of `content` in the order that they had in `previousContent`. */
export function restoreStopOrder(
  previousContent: DraftContent,
  content: DraftContent,
): DraftContent {
  const stopIds = previousContent.stops.map(({ id }) => id);
  const stops = [...content.stops].sort(
    (first, second) => stopIds.indexOf(first.id) - stopIds.indexOf(second.id),
  );
  return { ...content, stops };
}
