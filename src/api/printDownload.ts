import { getPrintPath, PRINT_TIMEOUT_MS, type PrintRequest } from '@cobbletale/domain';

import { NetworkError } from './apiError';
import { runWithIdleTimeout } from './idleTimeout';
import { createResponseError } from './responseParsing';

type PrintDownload = {
  baseUrl: string;
  token: string;
  request: PrintRequest;
  signal: AbortSignal;
};

/** Returns the PDF's bytes. Rejects with `ApiError` or `NetworkError`. */
export async function downloadPrintItem({
  baseUrl,
  token,
  request,
  signal,
}: PrintDownload): Promise<Uint8Array<ArrayBuffer>> {
  const path = getPrintPath(request);
  const { response, bytes } = await runWithIdleTimeout(signal, async (signal, restartTimeout) => {
    const response = await fetch(baseUrl + path, {
      headers: { Authorization: `Bearer ${token}` },
      signal,
    });
    restartTimeout(PRINT_TIMEOUT_MS);
    return { response, bytes: new Uint8Array(await response.arrayBuffer()) };
  }).catch((error: unknown) => {
    throw new NetworkError(`GET ${path} got no complete response`, error);
  });

  if (response.ok && response.headers.get('Content-Type') === 'application/pdf') return bytes;
  throw createResponseError(`GET ${path}`, {
    status: response.status,
    body: new TextDecoder().decode(bytes),
  });
}
