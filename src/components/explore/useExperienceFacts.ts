import { computeDistanceM, type ExperienceSummary } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import type { SearchOrigin } from '@/api/searchQueries';
import { useFormatters } from '@/hooks/useFormatters';
import { formatLanguageName } from '@/i18n/formatters';

import { getStart, isNearby } from './searchResults';

/** A fact that does not apply is an empty string. */
type ExperienceFacts = {
  type: string;
  duration: string;
  /** The distance from the origin, or the city when that is unknown. */
  location: string;
  /** The city, when `location` is a distance too long to imply it. */
  farCity: string;
  /** The narration's language, when it is not the app's. */
  otherLanguage: string;
  /** The title and every fact, for a screen reader. */
  accessibilityLabel: string;
};

/** The formatted facts that a card, a pin card and a row show. */
export function useExperienceFacts(
  experience: ExperienceSummary,
  origin: SearchOrigin | null,
): ExperienceFacts {
  const { t, i18n } = useTranslation(['explore', 'common']);
  const { formatDistance, formatDuration, formatRating } = useFormatters();
  const { title, city, language, ratingAvg, ratingCount, official, exclusive } = experience;
  const start = getStart(experience);
  const hasDistance = origin !== null && start !== null;

  const facts = {
    type: t(`common:types.${experience.type}`),
    duration: formatDuration(experience.durationMin),
    location: hasDistance
      ? t(origin.cityName === null ? 'card.away' : 'card.fromCentre', {
          distance: formatDistance(computeDistanceM(origin, start)),
        })
      : city,
    farCity: hasDistance && !isNearby(experience, origin) ? city : '',
    otherLanguage: language === i18n.language ? '' : formatLanguageName(language),
  };
  const labelParts = [
    title,
    ...Object.values(facts),
    ratingCount > 0
      ? t('card.rated', { rating: formatRating(ratingAvg), count: ratingCount })
      : t('card.unrated'),
    official && t('common:official'),
    exclusive && t('common:exclusive'),
  ];
  return { ...facts, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}

export function joinFacts(...facts: string[]): string {
  return facts.filter(Boolean).join(' · ');
}
