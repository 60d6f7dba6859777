import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const ROW_CLASSES = 'min-h-row flex-row items-center gap-3.5 py-1.5';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  label: string;
  description?: string;
  icon?: IconName;
  /** The current value, shown before the chevron. */
  value?: string;
  tone?: Tone;
  iconTone?: Tone;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
};

/** A flat icon row. It is a button when it has `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  value,
  tone,
  iconTone = tone ?? 'secondary',
  trailing,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = props.onPress && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={iconTone} />}
      <View className="flex-1">
        <Text variant="label" tone={tone} className="text-left">
          {label}
        </Text>
        {description ? (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="small" tone="secondary" className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-right" tone="muted" /> : trailing}
    </>
  );
  if (!props.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable className={`${ROW_CLASSES} ${props.disabled ? 'opacity-40' : ''}`} {...props}>
      {content}
    </Touchable>
  );
}
