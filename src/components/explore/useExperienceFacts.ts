import type { ExperienceSummary } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import type { SearchOrigin } from '@/api/searchQueries';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsFinished } from '@/hooks/useIsFinished';
import { formatLanguageName } from '@/i18n/formatters';

import { describeDistance } from './describeDistance';
import { getStart, isNearby } from './searchResults';

/** A fact that does not apply is an empty string. */
type ExperienceFacts = {
  type: string;
  duration: string;
  /** The distance from the origin, or else the city. */
  location: string;
  /** The city, when `location` is a distance too long to imply it. */
  farCity: string;
  /** The narration's language, when it is not the app's. */
  otherLanguage: string;
  finished: string;
  /** The title and every fact, for a screen reader. */
  accessibilityLabel: string;
};

/** The formatted facts that a card, a pin card and a row show. */
export function useExperienceFacts(
  experience: ExperienceSummary,
  origin: SearchOrigin | null,
): ExperienceFacts {
  const { t, i18n } = useTranslation(['explore', 'common', 'library']);
  const formatters = useFormatters();
  const isFinished = useIsFinished(experience.id);
  const { title, city, language, ratingAvg, ratingCount, official, exclusive } = experience;
  const start = getStart(experience);
  const distance = describeDistance(origin, start, formatters.formatDistance);

  const facts = {
    type: t(`common:types.${experience.type}`),
    duration: formatters.formatDuration(experience.durationMin),
    location: distance ?? city,
    farCity: origin && distance && !isNearby(experience, origin) ? city : '',
    otherLanguage: language === i18n.language ? '' : formatLanguageName(language),
    finished: isFinished ? t('library:finished') : '',
  };
  const spokenFacts = {
    ...facts,
    duration: formatters.formatSpokenDuration(experience.durationMin),
    location: describeDistance(origin, start, formatters.formatSpokenDistance) ?? city,
  };
  const labelParts = [
    title,
    ...Object.values(spokenFacts),
    ratingCount > 0
      ? t('card.rated', { rating: formatters.formatRating(ratingAvg), count: ratingCount })
      : t('card.unrated'),
    official && t('common:official'),
    exclusive && t('common:exclusive'),
  ];
  return { ...facts, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}

export function joinFacts(...facts: string[]): string {
  return facts.filter(Boolean).join(' · ');
}
