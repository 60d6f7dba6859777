import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';

import { MediaPicture } from '../common/MediaPicture';

type ExperienceBylineProps = { title: string; byline: string; coverUrl: string | null };

/** Names the experience that a form or a report is about. */
export function ExperienceByline({ title, byline, coverUrl }: ExperienceBylineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <MediaPicture url={coverUrl} size="small" className="h-14 w-14 rounded-thumbnail" />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {byline}
        </Text>
      </View>
    </View>
  );
}
