import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type SectionHeadingProps = { title: string; detail?: string; className?: string };

export function SectionHeading({
  title,
  detail,
  className = '',
}: SectionHeadingProps): ReactElement {
  return (
    <View className={`flex-row flex-wrap items-baseline justify-between gap-x-3 ${className}`}>
      <Text role="heading" variant="section" tone="accent" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone="secondary" numberOfLines={1} className="shrink">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
