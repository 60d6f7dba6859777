import { countCharacters, LIMITS, type DraftContent } from '@cobbletale/domain';
import { t } from 'i18next';

/** `Stop 4`: by its label number in a museum, and by its position on a route. */
export function formatStopOrdinal({ type, stops }: DraftContent, stopIndex: number): string {
  const number = type === 'museum_guide' ? stops[stopIndex]?.number : stopIndex + 1;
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
