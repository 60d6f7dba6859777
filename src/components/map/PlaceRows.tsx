import { matchesQuery, splitQuery, type Place } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system';

type PlaceRowsProps = {
  places: Place[];
  /** The text that found `places`, if they are search results. */
  query?: string;
  onSelect: (place: Place) => void;
};

export function PlaceRows({ places, query = '', onSelect }: PlaceRowsProps): ReactElement[] {
  const { t } = useTranslation('map');
  // Later words may name the area.
  const [firstWord = ''] = splitQuery(query);
  return places.map((place) => (
    <ListRow
      key={`${place.name}/${place.area}`}
      icon={place.kind === 'city' ? 'map-pin' : 'home'}
      label={place.name}
      description={
        matchesQuery(place.name, firstWord)
          ? place.area
          : t('places.otherName', { area: place.area })
      }
      trailing={null}
      onPress={() => onSelect(place)}
    />
  ));
}
