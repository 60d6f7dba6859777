import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Stat = {
  value: string;
  label: string;
  /** Replaces `value` and `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  onPress?: () => void;
};

type StatGroupProps = { stats: Stat[] };

/** Headline figures side by side, divided by hairlines. */
export function StatGroup({ stats }: StatGroupProps): ReactElement {
  return (
    <View className="flex-row">
      {stats.map(({ value, label, accessibilityLabel, icon, onPress }, index) => {
        const className = `min-h-target flex-1 items-center px-1 ${index > 0 ? 'border-l border-line' : ''}`;
        const content = (
          <>
            <View className="flex-row items-center gap-1">
              {icon && <Icon name={icon} size={16} tone="accent" isSolid />}
              <Text variant="heading" className="shrink text-center">
                {value}
              </Text>
            </View>
            <View className="flex-row items-center">
              <Text variant="small" tone="secondary" className="shrink text-center">
                {label}
              </Text>
              {onPress && <Icon name="chevron-right" size={14} tone="secondary" />}
            </View>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            className={className}
            onPress={onPress}
          >
            {content}
          </Touchable>
        ) : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={accessibilityLabel}
            className={className}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}
