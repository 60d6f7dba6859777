import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text, useAnnouncement, useIsCompact } from '@/design-system';

type WelcomePanelProps = {
  title: string;
  body: string;
  /** Set when the panel has replaced another, which a screen reader does not notice. */
  isAnnounced: boolean;
  /** The illustration. It takes the height that the text leaves. */
  children: ReactNode;
};

export function WelcomePanel({
  title,
  body,
  isAnnounced,
  children,
}: WelcomePanelProps): ReactElement {
  const isCompact = useIsCompact();
  useAnnouncement(isAnnounced ? `${title}. ${body}` : null);
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerClassName="grow">
      <View className="min-h-60 flex-1">{children}</View>
      <View className={`items-center gap-2 px-gutter ${isCompact ? 'pt-3' : 'pt-5'}`}>
        <Text role="heading" variant={isCompact ? 'title' : 'page'} className="text-center">
          {title}
        </Text>
        <Text
          tone="secondary"
          variant={isCompact ? 'small' : 'body'}
          className="max-w-[340px] text-center"
        >
          {body}
        </Text>
      </View>
    </ScrollView>
  );
}
