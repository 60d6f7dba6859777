import { readFile } from 'node:fs/promises';

import { createApiClient, type ApiClient } from '@/api/client';
import { sendWithFetch } from '@/services/sendWithFetch';
import type { Transport, TransportResponse, UploadRequest } from '@/services/transport';

async function uploadFile({
  url,
  headers,
  fieldName,
  fileUri,
}: UploadRequest): Promise<TransportResponse> {
  const body = new FormData();
  body.append(fieldName, new Blob([await readFile(fileUri)]));
  const response = await fetch(url, { method: 'POST', headers, body });
  return { status: response.status, body: await response.text() };
}

export const nodeTransport: Transport = { send: sendWithFetch, upload: uploadFile };

/** The app's API client for Node scripts. `upload` takes a file path. */
export function createHttpClient(apiUrl: string, token: string | null = null): ApiClient {
  return createApiClient({
    baseUrl: apiUrl,
    transport: nodeTransport,
    getToken: () => token,
  });
}
