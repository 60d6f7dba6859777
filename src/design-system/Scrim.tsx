import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { applyOpacity, palette } from './theme';

type ScrimProps = { edge: 'top' | 'bottom'; height: DimensionValue; opacity?: number };

/** Darkens one edge of a picture or a map, so that text on it stays legible. */
export function Scrim({ edge, height, opacity = 0.95 }: ScrimProps): ReactElement {
  const dark = applyOpacity(palette.ground, opacity);
  const middle = applyOpacity(palette.ground, opacity * 0.75);
  const clear = applyOpacity(palette.ground, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [dark, middle, clear] : [clear, middle, dark]}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
