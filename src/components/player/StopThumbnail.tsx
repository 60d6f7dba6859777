import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';

import { MediaPicture } from '@/components/common/MediaPicture';

type StopThumbnailProps = { stop: Stop; className: string };

export function StopThumbnail({ stop, className }: StopThumbnailProps): ReactElement {
  return (
    <MediaPicture
      url={stop.photoUrls[0] ?? null}
      size="small"
      placeholderIcon="headphones"
      className={`rounded-thumbnail ${className}`}
    />
  );
}
