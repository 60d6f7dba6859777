import { useState, type ReactElement } from 'react';

import { Picture, type PictureProps } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoUri, type PhotoSize } from '@/hooks/usePhotoUri';

type MediaPictureProps = Omit<PictureProps, 'source' | 'onError'> & {
  url: string | null;
  size: PhotoSize;
};

/** A cover or stop photo, read from the phone when the phone has it, and tried again on reconnecting. */
export function MediaPicture({ url, size, ...props }: MediaPictureProps): ReactElement {
  const uri = usePhotoUri(url, size);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ uri: string | null; isOnline: boolean } | null>(null);
  if (failure && failure.isOnline !== isOnline) setFailure(null);
  return (
    <Picture
      source={failure?.uri === uri ? null : uri}
      onError={() => setFailure({ uri, isOnline })}
      {...props}
    />
  );
}
