import type { ExperienceType, Stop } from '../api/experiences';
import { getLabelNumber } from './links';

export type StaleLabel = {
  stopId: string;
  /** The title and number on the printed label. */
  title: string;
  printedNumber: number;
  /** Null when the stop is removed. */
  newNumber: number | null;
};

type PublishedStops = { stops: readonly Pick<Stop, 'id' | 'order' | 'number' | 'title'>[] };
type DraftStops = { type: ExperienceType; stops: readonly Pick<Stop, 'id' | 'number'>[] };

/** The labels printed from `published` that publishing `draft` would make wrong, by number. */
export function findStaleLabels(published: PublishedStops, draft: DraftStops): StaleLabel[] {
  const newNumberById = new Map(
    draft.stops.map(({ id, number }, order) => [
      id,
      draft.type === 'museum_guide' ? number : getLabelNumber({ order, number: null }),
    ]),
  );
  return published.stops
    .map((stop) => ({
      stopId: stop.id,
      title: stop.title,
      printedNumber: getLabelNumber(stop),
      newNumber: newNumberById.get(stop.id) ?? null,
    }))
    .filter(({ printedNumber, newNumber }) => printedNumber !== newNumber)
    .sort((first, second) => first.printedNumber - second.printedNumber);
}
