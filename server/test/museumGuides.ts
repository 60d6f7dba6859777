import { randomUUID } from 'node:crypto';

import type { DraftOverrides } from './catalogue';

type StopOverrides = Partial<NonNullable<DraftOverrides['stops']>[number]>;

/** The draft fields of a museum guide with a stop titled `Object N` for each of `numbers`. */
export function createMuseumGuide(numbers: number[], stop: StopOverrides = {}): DraftOverrides {
  return {
    type: 'museum_guide',
    title: 'A test guide',
    venue: 'Tile Museum',
    stops: numbers.map((number) => ({
      id: randomUUID(),
      number,
      title: `Object ${number}`,
      ...stop,
    })),
  };
}

export function listStopNumbers(stopCount: number): number[] {
  return Array.from({ length: stopCount }, (_, index) => index + 1);
}
