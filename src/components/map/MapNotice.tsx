import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/design-system';

type MapNoticeProps = {
  message: string;
  top: number;
  action?: { label: string; onPress: () => void };
};

/** A short message that floats on the map, `top` points from its upper edge. */
export function MapNotice({ message, top, action }: MapNoticeProps): ReactElement {
  return (
    <View
      className="absolute inset-x-gutter min-h-target flex-row items-center rounded-card border border-line bg-raised pl-4"
      style={{ top }}
    >
      <Text role="status" variant="small" className="flex-1 py-2">
        {message}
      </Text>
      {action && <Button variant="link" size="small" {...action} />}
    </View>
  );
}
