import type { Place } from '@cobbletale/domain';
import type { ReactElement } from 'react';

import { ListRow } from '@/design-system';

type PlaceRowsProps = { places: Place[]; onSelect: (place: Place) => void };

export function PlaceRows({ places, onSelect }: PlaceRowsProps): ReactElement[] {
  return places.map((place) => (
    <ListRow
      key={`${place.name}/${place.area}`}
      icon={place.kind === 'city' ? 'map-pin' : 'home'}
      label={place.name}
      description={place.area}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  ));
}
