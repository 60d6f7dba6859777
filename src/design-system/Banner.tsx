import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { applyOpacity, palette, type Tone } from './theme';

/** Beside a longer description, the action would leave the text a narrow column. */
const MAX_SHORT_DESCRIPTION_LENGTH = 90;

type BannerProps = {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Usually a small button. */
  action?: ReactNode;
  /** Spans the screen's width with square corners, instead of sitting within the margins. */
  isFullWidth?: boolean;
};

export function Banner({
  icon,
  title,
  description,
  tone = 'accent',
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const isLong = (description?.length ?? 0) > MAX_SHORT_DESCRIPTION_LENGTH;
  // Covered screens also gain a banner, as when the connection drops.
  const [hasAppearedInFocus] = useState(useNavigation().isFocused);
  useAnnouncement(hasAppearedInFocus ? title : null);

  return (
    <View
      className={`flex-row flex-wrap justify-end gap-x-3.5 gap-y-2 py-3 ${isLong ? 'items-start' : 'items-center'} ${isFullWidth ? 'px-gutter' : 'rounded-field px-4'}`}
      style={{ backgroundColor: applyOpacity(palette[tone], 0.14) }}
    >
      <Icon name={icon} size={22} tone={tone} />
      <View role="status" className={`shrink grow ${isLong ? 'basis-3/4' : 'basis-36'}`}>
        <Text variant="label">{title}</Text>
        {description ? (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
