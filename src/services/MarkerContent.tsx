import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from './map';

type MarkerContentProps = { marker: MapMarker };

/** A marker's box. Callers rebuild their markers on every fix, so it renders once per `contentKey`. */
export const MarkerContent = memo(
  function MarkerContent({ marker }: MarkerContentProps): ReactElement {
    return (
      // Android sizes a marker's bitmap from its first native child, which must not be flattened.
      <View collapsable={false} style={{ width: marker.width, height: marker.height }}>
        {marker.content}
      </View>
    );
  },
  ({ marker: previous }, { marker: next }) =>
    previous.contentKey === next.contentKey &&
    previous.width === next.width &&
    previous.height === next.height,
);
