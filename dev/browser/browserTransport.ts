import { sendWithFetch } from '@/services/sendWithFetch';
import type { Transport, TransportResponse, UploadRequest } from '@/services/transport';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
async function uploadFile({
  url,
  headers,
  fieldName,
  fileUri,
  onProgress,
  signal,
}: UploadRequest): Promise<TransportResponse> {
  const form = new FormData();
  form.append(fieldName, await (await fetch(fileUri, { signal })).blob());

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.addEventListener('progress', ({ loaded, total }) =>
      onProgress({ sentBytes: loaded, totalBytes: total }),
    );
    request.addEventListener('load', () =>
      resolve({ status: request.status, body: request.responseText }),
    );
    request.addEventListener('loadend', () =>
      reject(new Error(`Upload to ${url} failed or was aborted`)),
    );
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const browserTransport: Transport = { send: sendWithFetch, upload: uploadFile };
