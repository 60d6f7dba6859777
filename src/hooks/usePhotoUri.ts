import { getThumbnailUrl } from '@cobbletale/domain';

export type PhotoSize = 'small' | 'full';

export function usePhotoUri(url: string | null, size: PhotoSize): string | null {
  if (!url) return null;
  return size === 'small' ? getThumbnailUrl(url) : url;
}
