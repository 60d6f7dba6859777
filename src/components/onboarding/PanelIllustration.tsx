import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Icon,
  Picture,
  Scrim,
  Text,
  useIsCompact,
  type IconName,
  type Tone,
} from '@/design-system';

const WAVEFORM_HEIGHTS = [10, 20, 28, 16, 24, 12, 18, 8];
const COMPACT_WAVEFORM_HEIGHTS = [10, 20, 28, 16, 8];

type PanelIllustrationProps = {
  picture: number;
  icon: IconName;
  tone: Tone;
  status: string;
  caption: string;
};

/** A picture, with a card that shows what the app says at that moment. */
export function PanelIllustration({
  picture,
  icon,
  tone,
  status,
  caption,
}: PanelIllustrationProps): ReactElement {
  const isCompact = useIsCompact();
  const waveformHeights = isCompact ? COMPACT_WAVEFORM_HEIGHTS : WAVEFORM_HEIGHTS;
  return (
    <View aria-hidden className="flex-1 justify-end">
      <Picture source={picture} className="absolute inset-0 bottom-px" />
      <Scrim edge="top" height={130} opacity={0.9} />
      <Scrim edge="bottom" height="24%" opacity={1} />
      <View
        className={`flex-row items-center gap-3 rounded-card border border-line bg-raised pr-4 ${isCompact ? 'mx-gutter p-1.5' : 'mx-9 p-2.5'}`}
      >
        <View className="h-12 w-12 items-center justify-center rounded-field bg-chip">
          <Icon name={icon} size={22} tone={tone} />
        </View>
        <View className="flex-1">
          <Text variant="caption" tone={tone} allowFontScaling={false}>
            {status}
          </Text>
          <Text variant="label" numberOfLines={1} allowFontScaling={false}>
            {caption}
          </Text>
        </View>
        <View className="flex-row items-center gap-[3px]">
          {waveformHeights.map((height) => (
            <View key={height} className="w-[3px] rounded-full bg-accent" style={{ height }} />
          ))}
        </View>
      </View>
    </View>
  );
}
