import type { Stop } from '../api/experiences';

export type LinkableStop = Pick<Stop, 'id' | 'order' | 'number'>;

/** The number that a visitor sees: a museum stop's own, else its one-based position. */
export function getLabelNumber(stop: Pick<Stop, 'order' | 'number'>): number {
  return stop.number ?? stop.order + 1;
}

export function sortByLabelNumber<S extends Pick<Stop, 'order' | 'number'>>(
  stops: readonly S[],
): S[] {
  return [...stops].sort((first, second) => getLabelNumber(first) - getLabelNumber(second));
}

export function getExperiencePath(experienceId: string): string {
  return `/e/${experienceId}`;
}

/** A route's stop is linked by id, so that its link survives reordering. */
export function getStopPath(experienceId: string, stop: LinkableStop): string {
  return `${getExperiencePath(experienceId)}/${stop.number ?? stop.id}`;
}

/** Reads a typed number, such as ` 012 ` or full-width `１２`. Null when `text` is anything else. */
export function parseLabelNumber(text: string): number | null {
  const digits = /^0*(\d{1,9})$/.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits);
}

/** The stop that a link's last segment, `stopKey`, names by id or by label number. */
export function findLinkedStop<S extends LinkableStop>(
  stops: readonly S[],
  stopKey: string,
): S | undefined {
  const id = stopKey.toLowerCase();
  const number = parseLabelNumber(stopKey);
  return stops.find((stop) => stop.id === id || getLabelNumber(stop) === number);
}
