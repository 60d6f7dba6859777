import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, useAnnouncement, type IconName, type Tone } from '@/design-system';

type NoticeRowProps = {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: { label: string; onPress: () => void } | null;
};

/** A notice that is flatter than a `Banner`, so that several leave room for the page. */
export function NoticeRow({
  icon,
  tone = 'accent',
  message,
  action,
}: NoticeRowProps): ReactElement {
  // A `secondary` notice is routine, and would be repeated on every screen.
  useAnnouncement(tone === 'secondary' ? null : message);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} tone={tone} />
      <Text role="status" variant="small" tone={tone} className="flex-1">
        {message}
      </Text>
      {action && <Button variant="outline" size="small" className="max-w-[50%]" {...action} />}
    </View>
  );
}
