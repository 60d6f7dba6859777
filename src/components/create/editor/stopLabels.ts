import { countCharacters, LIMITS, type DraftContent, type TextFault } from '@cobbletale/domain';
import { t } from 'i18next';

/** A stop's label number in a museum, and its one-based position on a route. */
export function getStopNumber({ type, stops }: DraftContent, stopIndex: number): number | null {
  return type === 'museum_guide' ? (stops[stopIndex]?.number ?? null) : stopIndex + 1;
}

/** `Stop 4`. */
export function formatStopOrdinal(content: DraftContent, stopIndex: number): string {
  const number = getStopNumber(content, stopIndex);
  return typeof number === 'number'
    ? t('create:stop.ordinal', { number })
    : t('create:stop.unnumbered');
}

/** The quoted title, or the ordinal of a stop whose title is missing or too long. */
export function formatStopName(content: DraftContent, stopIndex: number): string {
  const title = content.stops[stopIndex]?.title.trim() ?? '';
  const isValid = title !== '' && countCharacters(title) <= LIMITS.stopTitle.max;
  return isValid ? t('create:stop.quotedTitle', { title }) : formatStopOrdinal(content, stopIndex);
}

/** `Stop 4 · The Crane`. */
export function formatStopReference(content: DraftContent, stopId: string): string {
  const stopIndex = content.stops.findIndex(({ id }) => id === stopId);
  const title = content.stops[stopIndex]?.title.trim();
  return [formatStopOrdinal(content, stopIndex), title].filter(Boolean).join(' · ');
}

export function formatFieldName({ type }: DraftContent, field: TextFault['field']): string {
  return type === 'museum_guide' && (field === 'text' || field === 'directions')
    ? t(`create:museumFields.${field}`)
    : t(`create:fields.${field}`);
}
