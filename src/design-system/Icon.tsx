import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette, type Tone } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

/** Feather is outline only. These are the solid counterparts, on its 24-point grid. */
const SOLID_PATHS: Partial<Record<IconName, string>> = {
  play: 'M7 5.2v13.6a1.2 1.2 0 0 0 1.8 1l11-6.8a1.2 1.2 0 0 0 0-2l-11-6.8a1.2 1.2 0 0 0-1.8 1z',
  pause:
    'M6.7 4h2.6a1.2 1.2 0 0 1 1.2 1.2v13.6A1.2 1.2 0 0 1 9.3 20H6.7a1.2 1.2 0 0 1-1.2-1.2V5.2A1.2 1.2 0 0 1 6.7 4zm8 0h2.6a1.2 1.2 0 0 1 1.2 1.2v13.6a1.2 1.2 0 0 1-1.2 1.2h-2.6a1.2 1.2 0 0 1-1.2-1.2V5.2A1.2 1.2 0 0 1 14.7 4z',
  square: 'M7 5h10a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z',
  star: 'M12 1.2l3.4 6.6 7.4 1.2-5.3 5.3 1.2 7.4-6.7-3.4-6.7 3.4 1.2-7.4L1.2 9l7.4-1.2z',
  heart: 'M12 21.6l-9-9A6 6 0 0 1 12 4.7a6 6 0 0 1 9 7.9z',
  'navigation-2': 'M12 2l7.5 19-7.5-4.2L4.5 21z',
};

const ALWAYS_SOLID: IconName[] = ['play', 'pause'];

type IconProps = { name: IconName; size?: number; tone?: Tone; isSolid?: boolean };

/** Decorative: the control or row around it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'primary',
  isSolid = ALWAYS_SOLID.includes(name),
}: IconProps): ReactElement {
  const solidPath = isSolid ? SOLID_PATHS[name] : undefined;
  return (
    <View aria-hidden>
      {solidPath ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={solidPath} fill={palette[tone]} />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={palette[tone]} />
      )}
    </View>
  );
}
