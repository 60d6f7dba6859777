import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from '@/design-system';

type LabelRowProps = {
  number: number | null;
  title: string;
  description?: string;
  descriptionTone?: Tone;
  trailing?: ReactNode;
};

/** A stop as its printed label names it: the number on a tile, then the title. */
export function LabelRow({
  number,
  title,
  description,
  descriptionTone = 'secondary',
  trailing,
}: LabelRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 py-1.5">
      <View className="min-h-target min-w-target items-center justify-center rounded-thumbnail bg-chip px-1.5">
        <Text variant="heading" tone="accent">
          {number}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" tone={descriptionTone}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
