import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

type StateMessageProps = {
  icon: IconName;
  title: string;
  description?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
};

/** An empty, failed or refused state. */
export function StateMessage({
  icon,
  title,
  description,
  children,
}: StateMessageProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View
      className={`grow items-center justify-center gap-2 px-gutter ${isCompact ? 'py-3' : 'py-8'}`}
    >
      {isCompact ? (
        <Icon name={icon} size={26} tone="accent" />
      ) : (
        <View className="mb-2 h-24 w-24 items-center justify-center rounded-full border border-line">
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent-surface">
            <Icon name={icon} size={30} tone="accent" />
          </View>
        </View>
      )}
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      {description ? (
        <Text tone="secondary" className="max-w-[310px] text-center">
          {description}
        </Text>
      ) : null}
      {children ? <View className="mt-3 items-center gap-2">{children}</View> : null}
    </View>
  );
}
