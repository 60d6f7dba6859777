import type { Place } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Skeleton, SkeletonBlock, useAnnouncement } from '@/design-system';
import type { PlaceMatches } from '@/hooks/usePlaceMatches';

import { LoadFailure } from '../common/LoadFailure';
import { PlaceRows } from './PlaceRows';

type PlaceResultsProps = { matches: PlaceMatches; onSelect: (place: Place) => void };

/** The rows of a place search with text in its field. The caller makes them scroll. */
export function PlaceResults({
  matches: { query, places, error, retry },
  onSelect,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation('map');
  const noMatchMessage = t('places.noMatch', { query });
  useAnnouncement(places?.length === 0 ? noMatchMessage : null);

  if (!places && error) return <LoadFailure error={error} onRetry={retry} />;
  if (!places) {
    return (
      <Skeleton className="gap-2 py-3">
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      </Skeleton>
    );
  }
  if (places.length === 0) {
    return <ListRow icon="search" label={noMatchMessage} description={t('places.noMatchHint')} />;
  }
  return (
    <View testID="place-results">
      <PlaceRows places={places} query={query} onSelect={onSelect} />
    </View>
  );
}
