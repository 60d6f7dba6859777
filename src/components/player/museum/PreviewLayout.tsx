import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { useIsCompact } from '@/design-system';

import { useTour } from '../useTour';

type PreviewLayoutProps = {
  /** Defaults to the guide's cover. */
  photoUrl?: string;
  isDimmed?: boolean;
  children: ReactNode;
};

/** A picture above `children`, or beside them on a short phone. */
export function PreviewLayout({
  photoUrl,
  isDimmed = false,
  children,
}: PreviewLayoutProps): ReactElement {
  const isCompact = useIsCompact();
  const coverUrl = useTour(({ experience }) => experience.coverUrl);
  return (
    <View className={`grow ${isCompact ? 'flex-row' : ''}`}>
      <MediaPicture
        url={photoUrl ?? coverUrl}
        size="small"
        placeholderIcon="headphones"
        className={`${isCompact ? 'w-16' : 'grow'} ${isDimmed ? 'opacity-25' : ''}`}
      />
      <View className={isCompact ? 'flex-1 justify-center px-3 py-1' : 'px-4 py-2.5'}>
        {children}
      </View>
    </View>
  );
}
