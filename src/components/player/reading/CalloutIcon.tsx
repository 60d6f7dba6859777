import { CALLOUT_ICONS, type Callout } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/design-system';

type CalloutIconProps = Pick<Callout, 'kind'>;

export function CalloutIcon({ kind }: CalloutIconProps): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-accent-surface">
      <Icon name={CALLOUT_ICONS[kind]} size={18} tone="accent" />
    </View>
  );
}
