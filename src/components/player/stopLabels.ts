import { getLabelNumber, type Experience, type Stop } from '@cobbletale/domain';
import { t } from 'i18next';

/** `Stop 4 of 7` on a route, `Stop 12` in a museum. */
export function describeStopNumber(stop: Stop, { stops }: Experience): string {
  const number = getLabelNumber(stop);
  if (stop.number !== null) return t('player:stopNumber', { number });
  // A rehearsal omits unfinished stops, so its last number can exceed `stops.length`.
  return t('player:stopOfTotal', { number, total: getLabelNumber(stops.at(-1) ?? stop) });
}

/** A photo's alt text: its caption when it has one. */
export function describePhoto({ title, photoCaptions }: Stop, index: number): string {
  return photoCaptions[index] || t('player:photos.fallbackAlt', { number: index + 1, title });
}

/** Where a museum exhibit is. It is empty on a route, where `directions` leads to the stop. */
export function getRoomHint({ number, directions }: Stop): string {
  return number === null ? '' : directions;
}
