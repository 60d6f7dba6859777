import { getThumbnailUrl } from '@cobbletale/domain';
import { useMemo } from 'react';

import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export type PhotoSize = 'small' | 'full';

/** The phone's copy of a photo when it has one. Offline, the other size stands in for a missing one. */
export function usePhotoUri(url: string | null, size: PhotoSize): string | null {
  const { offline } = useRuntime();
  const isOnline = useIsOnline();

  // Memoised, so that a picture on screen does not reload when its download arrives.
  return useMemo(() => {
    if (!url) return null;
    const requestedUrl = size === 'small' ? getThumbnailUrl(url) : url;
    const candidateUrls = isOnline ? [requestedUrl] : [requestedUrl, url, getThumbnailUrl(url)];
    for (const candidateUrl of candidateUrls) {
      const uri = offline.resolveMediaUri(candidateUrl);
      if (uri !== candidateUrl) return uri;
    }
    return requestedUrl;
  }, [isOnline, offline, size, url]);
}
