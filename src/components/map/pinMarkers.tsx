import { t } from 'i18next';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';
import type { MapMarker } from '@/services/map';
import { RedrawMarkerContext } from '@/services/mapMarkerLayout';

import { MediaPicture } from '../common/MediaPicture';
import type { PinGroup } from './pinGroups';

const COVER_SIZES = { resting: 48, selected: 68 };
const STEM_HEIGHT = 14;
const CLUSTER_SIZES = { small: 52, large: 60 };
const LARGE_CLUSTER_COUNT = 10;
/** Above the listener's dot, which must not hide a count. */
const Z_INDEXES = { resting: 6, selected: 7 };

type CoverPinProps = { coverUrl: string; isSelected: boolean };

function CoverPin({ coverUrl, isSelected }: CoverPinProps): ReactElement {
  const redrawMarker = use(RedrawMarkerContext);
  const color = isSelected ? 'bg-accent' : 'bg-primary';
  return (
    <View className="flex-1 items-center">
      <View
        className={`aspect-square w-full rounded-full ${color} ${isSelected ? 'p-1' : 'p-0.5'}`}
      >
        <MediaPicture
          url={coverUrl}
          size="small"
          className="flex-1 rounded-full"
          onLoad={redrawMarker}
        />
      </View>
      <View className={`w-0.5 flex-1 ${color}`} />
      <View className={`h-2 w-2 rounded-full ${color}`} />
    </View>
  );
}

type CountDiscProps = { label: string };

function CountDisc({ label }: CountDiscProps): ReactElement {
  return (
    <View className="flex-1 rounded-full bg-primary/15 p-[5px]">
      <View className="flex-1 items-center justify-center rounded-full bg-primary">
        <Text variant="heading" tone="accent-ink" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </View>
  );
}

type PinMarkerOptions = {
  isSelected: boolean;
  /** Follows a single pin's title in its label. */
  spokenDistance: string | null;
  onPress: () => void;
};

export function createPinMarker(
  group: PinGroup,
  { isSelected, spokenDistance, onPress }: PinMarkerOptions,
): MapMarker {
  const { id, position, count } = group;
  const state = isSelected ? 'selected' : 'resting';
  const shared = { id, position, zIndex: Z_INDEXES[state], onPress };

  if (group.kind === 'single') {
    const { coverUrl, title } = group.experience;
    return {
      ...shared,
      content: <CoverPin coverUrl={coverUrl} isSelected={isSelected} />,
      contentKey: `${state}/${coverUrl}`,
      width: COVER_SIZES[state],
      height: COVER_SIZES[state] + STEM_HEIGHT,
      anchor: 'bottom',
      accessibilityLabel: spokenDistance ? `${title}, ${spokenDistance}` : title,
    };
  }

  const label =
    count < 1000 ? String(count) : t('map:thousands', { value: Math.floor(count / 1000) });
  const size = count < LARGE_CLUSTER_COUNT ? CLUSTER_SIZES.small : CLUSTER_SIZES.large;
  return {
    ...shared,
    content: <CountDisc label={label} />,
    contentKey: label,
    width: size,
    height: size,
    anchor: 'centre',
    accessibilityLabel: t(group.kind === 'sameSpot' ? 'map:sharedStart' : 'map:cluster', {
      total: count,
    }),
  };
}
