import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palette, Picture, Scrim } from '@/design-system';
import { mapColors } from '@/services/mapTheme';

import arrivePicture from '../../../assets/onboarding/arrive.webp';
import museumPicture from '../../../assets/onboarding/museum.webp';
import recordPicture from '../../../assets/onboarding/record.webp';

const BLOCK = { width: 84, height: 58, streetWidth: 7 };
const BLOCK_INDEXES = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const STREET_PATH = BLOCK_INDEXES.map(
  (index) => `M${index * BLOCK.width} -400V400M-400 ${index * BLOCK.height}H400`,
).join('');
const AVENUE_PATH = `M${BLOCK.width} -400V400M-400 ${BLOCK.height}H400`;
const RING_RADII = [150, 96, 44];

const PINS = [
  { picture: arrivePicture, classes: 'left-[58%] top-[26%] h-20 w-20 border-accent' },
  { picture: museumPicture, classes: 'left-[13%] top-[36%] h-14 w-14 border-primary' },
  { picture: recordPicture, classes: 'left-[62%] top-[62%] h-14 w-14 border-primary' },
];

/** The listener's dot on a street grid, with stories around it. */
export function NearbyIllustration(): ReactElement {
  return (
    <View aria-hidden className="flex-1 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox="-195 -270 390 540"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-9)">
          <Rect x={-400} y={-400} width={800} height={800} fill={mapColors.land} />
          <Rect
            x={-2 * BLOCK.width}
            y={BLOCK.height}
            width={2 * BLOCK.width}
            height={2 * BLOCK.height}
            fill={mapColors.park}
          />
          <Path d={STREET_PATH} stroke={mapColors.building} strokeWidth={BLOCK.streetWidth} />
          <Path d={AVENUE_PATH} stroke={mapColors.street} strokeWidth={BLOCK.streetWidth} />
        </G>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill={palette.info}
            fillOpacity={0.08}
            stroke={palette.info}
            strokeOpacity={0.3}
          />
        ))}
        <Circle r={13} fill={palette.info} stroke={palette.primary} strokeWidth={4} />
      </Svg>
      <Scrim edge="top" height="24%" opacity={1} />
      <Scrim edge="bottom" height="24%" opacity={1} />
      {PINS.map(({ picture, classes }) => (
        <Picture
          key={classes}
          source={picture}
          contentPosition="top"
          className={`absolute rounded-full border-[3px] ${classes}`}
        />
      ))}
    </View>
  );
}
