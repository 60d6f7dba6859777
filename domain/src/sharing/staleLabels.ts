import type { LabelChange } from '../api/drafts';
import type { ExperienceType, Stop } from '../api/experiences';
import { getLabelNumber, sortByLabelNumber } from './links';

export type StaleLabel = {
  stopId: string;
  /** The title and number on the printed label. */
  title: string;
  printedNumber: number;
  /** Null when the stop is removed, and `printedNumber` when it is only renamed. */
  newNumber: number | null;
};

type PublishedStops = { stops: readonly Pick<Stop, 'id' | 'order' | 'number' | 'title'>[] };
type DraftLabel = Pick<Stop, 'id' | 'number' | 'title'>;
type DraftStops = { type: ExperienceType; stops: readonly DraftLabel[] };

/** What each label will show. A phone's draft holds titles as typed, which the server normalises. */
function listDraftLabels({ type, stops }: DraftStops): DraftLabel[] {
  return stops.map(({ id, number, title }, order) => ({
    id,
    number: type === 'museum_guide' ? number : getLabelNumber({ order, number: null }),
    title: title.trim().normalize('NFC'),
  }));
}

/** The labels printed from `published` that publishing `draft` would make wrong, by number. */
export function findStaleLabels(published: PublishedStops, draft: DraftStops): StaleLabel[] {
  const newLabelById = new Map(listDraftLabels(draft).map((label) => [label.id, label]));
  return sortByLabelNumber(published.stops).flatMap((stop) => {
    const { id: stopId, title } = stop;
    const printedNumber = getLabelNumber(stop);
    const newLabel = newLabelById.get(stopId);
    if (newLabel?.number === printedNumber && newLabel.title === title) return [];
    return { stopId, title, printedNumber, newNumber: newLabel?.number ?? null };
  });
}

/** The stale labels, followed by the labels of the stops that `draft` adds. */
export function listLabelChanges(published: PublishedStops, draft: DraftStops): LabelChange[] {
  const publishedIds = new Set(published.stops.map(({ id }) => id));
  const addedLabels = listDraftLabels(draft).filter(({ id }) => !publishedIds.has(id));
  return [
    ...findStaleLabels(published, draft).map(({ printedNumber, newNumber }) => ({
      oldNumber: printedNumber,
      newNumber,
    })),
    ...addedLabels.map(({ number }) => ({ oldNumber: null, newNumber: number })),
  ];
}
