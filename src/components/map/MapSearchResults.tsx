import type { Place } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/design-system';
import type { PlaceMatches } from '@/hooks/usePlaceMatches';

import { ExperienceRow } from './ExperienceRow';
import { PlaceResults } from './PlaceResults';
import type { StartMatch, StartMatches } from './useStartMatches';

const HEADING_CLASSES = 'pb-1 pt-3';

type MapSearchResultsProps = {
  placeMatches: PlaceMatches;
  startMatches: StartMatches;
  onSelectPlace: (place: Place) => void;
  onSelectStart: (match: StartMatch) => void;
};

/** The experiences around the map's centre, then places, then experiences further away. */
export function MapSearchResults({
  placeMatches,
  startMatches: { matches, isLoading },
  onSelectPlace,
  onSelectStart,
}: MapSearchResultsProps): ReactElement {
  const { t } = useTranslation(['map', 'explore']);
  const hasPlaces = Boolean(placeMatches.places?.length);

  function renderStarts(title: string, sectionMatches: StartMatch[]): ReactElement | null {
    if (sectionMatches.length === 0) return null;
    return (
      <>
        <SectionHeading title={title} className={HEADING_CLASSES} />
        {sectionMatches.map((match) => (
          <ExperienceRow
            key={match.experience.id}
            experience={match.experience}
            isCityShown={!match.isInArea}
            onPress={() => onSelectStart(match)}
          />
        ))}
      </>
    );
  }

  if (matches.length === 0) {
    // "Nothing found" waits for both searches.
    const places = isLoading && !hasPlaces ? undefined : placeMatches.places;
    return <PlaceResults matches={{ ...placeMatches, places }} onSelect={onSelectPlace} />;
  }

  const nearbyMatches = matches.filter(({ isInArea }) => isInArea);
  const distantMatches = matches.filter(({ isInArea }) => !isInArea);
  return (
    <>
      {renderStarts(t('places.nearby'), nearbyMatches)}
      {hasPlaces && (
        <>
          <SectionHeading title={t('places.heading')} className={HEADING_CLASSES} />
          <PlaceResults matches={placeMatches} onSelect={onSelectPlace} />
        </>
      )}
      {renderStarts(t('explore:furtherAway'), distantMatches)}
    </>
  );
}
