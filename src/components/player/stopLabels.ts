import type { Experience, Stop } from '@cobbletale/domain';
import { t } from 'i18next';

/** The number that a listener sees: the label's in a museum, the position on a route. */
export function getStopNumber({ number, order }: Stop): number {
  return number ?? order + 1;
}

/** `Stop 4 of 7` on a route, `Stop 12` in a museum. */
export function describeStopNumber(stop: Stop, { stops }: Experience): string {
  const number = getStopNumber(stop);
  return stop.number === null
    ? t('player:stopOfTotal', { number, total: stops.length })
    : t('player:stopNumber', { number });
}

/** A photo's alt text: its caption when it has one. */
export function describePhoto({ title, photoCaptions }: Stop, index: number): string {
  return photoCaptions[index] || t('player:photos.fallbackAlt', { number: index + 1, title });
}
