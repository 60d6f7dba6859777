import type { ReactElement } from 'react';

import { Picture, type PictureProps } from '@/design-system';
import { usePhotoUri, type PhotoSize } from '@/hooks/usePhotoUri';

type MediaPictureProps = Omit<PictureProps, 'source'> & { url: string | null; size: PhotoSize };

/** A cover or stop photo, read from the phone when the phone has it. */
export function MediaPicture({ url, size, ...props }: MediaPictureProps): ReactElement {
  return <Picture source={usePhotoUri(url, size)} {...props} />;
}
