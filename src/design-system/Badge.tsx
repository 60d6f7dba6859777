import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, palette, type Tone } from './theme';

type BadgeProps = { label: string; icon?: IconName; tone?: Tone };

export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const backgroundColor = tone === 'primary' ? palette.chip : applyOpacity(palette[tone], 0.14);
  return (
    <View
      className="flex-row items-center gap-1.5 self-start rounded-full px-2.5 py-1.5"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
