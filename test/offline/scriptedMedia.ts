import type { MediaFile } from '@cobbletale/domain';

import type { FileDownloadRequest } from '@/services/files';

export type MediaFault = 'refused' | 'cut_mid_file' | 'short' | 'login_page' | 'hang';

/** Serves media bodies. Set `getFault` to spoil chosen requests. */
export function createScriptedMedia() {
  const sizesByUrl = new Map<string, number>();
  const media = {
    requestedUrls: [] as string[],
    /** The requests that were answered with the whole file. */
    deliveredUrls: [] as string[],
    getFault: (_url: string, _requestIndex: number): MediaFault | null => null,
    addFiles(files: MediaFile[]) {
      files.forEach(({ url, bytes }) => sizesByUrl.set(url, bytes));
    },
    async fetchBody({ url }: FileDownloadRequest, writePartial: (text: string) => void) {
      const fault = media.getFault(url, media.requestedUrls.push(url) - 1);
      const body = 'x'.repeat(sizesByUrl.get(url)!);
      if (fault === 'short') return body.slice(1);
      if (fault === 'login_page') return '<html>Hotel Wi-Fi: please sign in</html>';
      if (fault === 'cut_mid_file' || fault === 'hang') writePartial(body.slice(body.length / 2));
      if (fault === 'hang') return new Promise<string>(() => undefined);
      if (fault) throw new Error(`The connection for ${url} was lost`);
      media.deliveredUrls.push(url);
      return body;
    },
  };
  return media;
}
