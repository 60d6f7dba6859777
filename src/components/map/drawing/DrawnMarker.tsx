import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Touchable } from '@/design-system';
import type { MapMarker } from '@/services/map';
import type { Point } from '@/services/mapProjection';
import { MarkerContent } from '@/services/MarkerContent';

type DrawnMarkerProps = { marker: MapMarker; topLeft: Point };

export function DrawnMarker({ marker, topLeft }: DrawnMarkerProps): ReactElement {
  const { accessibilityLabel, onPress } = marker;
  const style: ViewStyle = {
    position: 'absolute',
    zIndex: marker.zIndex,
    transform: [{ translateX: topLeft.x }, { translateY: topLeft.y }],
  };

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} style={style} onPress={() => onPress()}>
        <MarkerContent marker={marker} />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="pointer-events-none"
      style={style}
    >
      <MarkerContent marker={marker} />
    </View>
  );
}
