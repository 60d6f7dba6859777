import type { Place } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Skeleton, SkeletonBlock } from '@/design-system';
import type { PlaceMatches } from '@/hooks/usePlaceMatches';

import { LoadFailure } from '../common/LoadFailure';

type PlaceResultsProps = { matches: PlaceMatches; onSelect: (place: Place) => void };

/** The rows of a place search with text in its field. The caller makes them scroll. */
export function PlaceResults({
  matches: { query, places, error, retry },
  onSelect,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation('map');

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
    return (
      <ListRow
        icon="search"
        label={t('places.noMatch', { query })}
        description={t('places.noMatchHint')}
      />
    );
  }
  return (
    <View testID="place-results">
      {places.map((place) => (
        <ListRow
          key={`${place.name}/${place.area}/${place.lat}/${place.lng}`}
          icon={place.kind === 'city' ? 'map-pin' : 'home'}
          label={place.name}
          description={place.area}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
