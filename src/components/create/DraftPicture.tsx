import type { ReactElement } from 'react';

import type { DraftMedia } from '@/authoring/localDraft';
import { MediaPicture } from '@/components/common/MediaPicture';
import { Picture, type PictureProps } from '@/design-system';
import type { PhotoSize } from '@/hooks/usePhotoUri';
import { useRuntime } from '@/hooks/useRuntime';

type DraftPictureProps = Omit<PictureProps, 'source'> & {
  media: DraftMedia | null;
  size: PhotoSize;
};

export function DraftPicture({ media, size, ...props }: DraftPictureProps): ReactElement {
  const { files } = useRuntime().services;
  if (media?.path) return <Picture source={files.getUri(media.path)} {...props} />;
  return <MediaPicture url={media?.url ?? null} size={size} {...props} />;
}
