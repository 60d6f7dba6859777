import type { LatLng } from '@cobbletale/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, sizes, Text } from '@/design-system';
import type { MapMarker } from '@/services/map';

const STOP_STYLES = {
  heard: { disc: 'h-[30px] w-[30px] border-ground bg-success', zIndex: 1 },
  later: { disc: 'h-7 w-7 border-secondary bg-ground', zIndex: 2 },
  next: { disc: 'h-9 w-9 border-ground bg-accent', zIndex: 4 },
};
const USER_Z_INDEX = 5;

const TITLE_HEIGHT = 28;
const MAX_TITLE_WIDTH = 180;
/** Wide enough for any script, because a marker's box is sized before its text is measured. */
const TITLE_CHARACTER_WIDTH = 12;

type StopMarkerOptions = Pick<MapMarker, 'id' | 'position' | 'accessibilityLabel' | 'onPress'> & {
  /** The stop's number. A heard stop shows a tick instead. */
  label: string;
  state: keyof typeof STOP_STYLES;
  /** Shown in a pill above the disc. */
  title?: string;
};

type StopDiscProps = Pick<StopMarkerOptions, 'label' | 'state' | 'title'>;

function StopDisc({ label, state, title }: StopDiscProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-end">
      {title ? (
        <View className="max-w-full rounded-full bg-ground/90 px-2.5 py-1">
          <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
            {title}
          </Text>
        </View>
      ) : null}
      <View className="h-target w-target items-center justify-center">
        <View
          className={`items-center justify-center rounded-full border-2 ${STOP_STYLES[state].disc}`}
        >
          {state === 'heard' ? (
            <Icon name="check" size={16} tone="accent-ink" />
          ) : (
            <Text
              variant={state === 'next' ? 'smallStrong' : 'caption'}
              tone={state === 'next' ? 'accent-ink' : 'primary'}
              allowFontScaling={false}
            >
              {label}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

function UserDot(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center rounded-full bg-info/20">
      <View className="h-[22px] w-[22px] rounded-full border-[3px] border-primary bg-info" />
    </View>
  );
}

export function createStopMarker({
  label,
  state,
  title = '',
  ...marker
}: StopMarkerOptions): MapMarker {
  const height = sizes.target + (title ? TITLE_HEIGHT : 0);
  return {
    ...marker,
    content: <StopDisc label={label} state={state} title={title} />,
    contentKey: `${state}/${label}/${title}`,
    width: Math.min(MAX_TITLE_WIDTH, sizes.target + title.length * TITLE_CHARACTER_WIDTH),
    height,
    anchor: height - sizes.target / 2,
    zIndex: STOP_STYLES[state].zIndex,
  };
}

export function createUserMarker(position: LatLng): MapMarker {
  return {
    id: 'user',
    position,
    content: <UserDot />,
    contentKey: 'user',
    width: sizes.target,
    height: sizes.target,
    anchor: 'centre',
    zIndex: USER_Z_INDEX,
    accessibilityLabel: t('map:yourPosition'),
  };
}
