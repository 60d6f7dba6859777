import { useState, type ReactElement } from 'react';

import type { DraftMedia } from '@/authoring/localDraft';
import { MediaPicture } from '@/components/common/MediaPicture';
import { Picture, type PictureProps } from '@/design-system';
import type { PhotoSize } from '@/hooks/usePhotoUri';
import { useRuntime } from '@/hooks/useRuntime';

type DraftPictureProps = Omit<PictureProps, 'source'> & {
  media: DraftMedia | null;
  size: PhotoSize;
};

/** Shows the phone's copy, or the server's when there is none or the phone cannot decode it. */
export function DraftPicture({ media, size, ...props }: DraftPictureProps): ReactElement {
  const { files } = useRuntime().services;
  const [undecodablePath, setUndecodablePath] = useState<string | null>(null);
  const path = media?.path;
  if (path && path !== undecodablePath) {
    return (
      <Picture source={files.getUri(path)} onError={() => setUndecodablePath(path)} {...props} />
    );
  }
  return <MediaPicture url={media?.url ?? null} size={size} {...props} />;
}
