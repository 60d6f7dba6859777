import { File, UploadType } from 'expo-file-system';

import { sendWithFetch } from '../sendWithFetch';
import type { Transport, TransportResponse, UploadRequest } from '../transport';

/** Streams from disk. `fetch` would load the whole file into memory and report no progress. */
async function uploadFile({
  url,
  fileUri,
  onProgress,
  ...options
}: UploadRequest): Promise<TransportResponse> {
  const { status, body } = await new File(fileUri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    // An iOS background session waits for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress({ sentBytes: bytesSent, totalBytes }),
  });
  return { status, body };
}

export const phoneTransport: Transport = { send: sendWithFetch, upload: uploadFile };
