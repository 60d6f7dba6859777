import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, palette, sizes } from '@/design-system';

const STROKE_WIDTH = 3;
const CENTRE = sizes.target / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

type TransferRingProps = { fraction: number; isWaiting: boolean };

/** A stop icon, or a clock while waiting, inside a ring that fills clockwise from the top. */
export function TransferRing({ fraction, isWaiting }: TransferRingProps): ReactElement {
  return (
    <View aria-hidden className="h-target w-target items-center justify-center">
      <View className="absolute inset-0 -rotate-90">
        <Svg width={sizes.target} height={sizes.target}>
          <Circle {...CIRCLE_PROPS} stroke={palette.track} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={isWaiting ? palette.secondary : palette.accent}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {isWaiting ? <Icon name="clock" /> : <Icon name="square" size={18} tone="accent" isSolid />}
    </View>
  );
}
