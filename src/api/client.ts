import {
  endpoints,
  UPLOAD_FIELD_NAME,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
  type UploadedMedia,
} from '@cobbletale/domain';

import type { Transport, TransportResponse, UploadProgress } from '@/services/transport';

import { ApiError, NetworkError } from './apiError';
import { parseResponse } from './responseParsing';
import { runWithIdleTimeout } from './idleTimeout';

/** After the last byte is handed over, the send buffer drains and the server inspects the file. */
const UPLOAD_PROCESSING_TIMEOUT_MS = 60_000;

type RequestOptions = { signal?: AbortSignal };
type UploadOptions = RequestOptions & { onProgress?: (progress: UploadProgress) => void };

type RequestParts = RequestOptions & {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
};

/** Both methods reject with `ApiError` or `NetworkError`. */
export type ApiClient = {
  call: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & RequestOptions,
  ) => Promise<EndpointOutput<E>>;
  /** Times out only when no bytes move, so a slow upload is never cut. */
  upload: (fileUri: string, options?: UploadOptions) => Promise<UploadedMedia>;
};

type ApiClientOptions = {
  baseUrl: string;
  transport: Transport;
  getToken: () => string | null;
  onUnauthenticated?: (rejectedToken: string) => void;
  onReachability?: (isReachable: boolean) => void;
};

function buildUrl(
  baseUrl: string,
  endpoint: Endpoint,
  { params = {}, query = {} }: RequestParts,
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value));
  }
  const queryString = search.toString();
  return `${baseUrl}${path}${queryString ? `?${queryString}` : ''}`;
}

export function createApiClient({
  baseUrl,
  transport,
  getToken,
  onUnauthenticated,
  onReachability,
}: ApiClientOptions): ApiClient {
  async function sendRequest<E extends Endpoint>(
    endpoint: E,
    callerSignal: AbortSignal | undefined,
    send: (headers: Record<string, string>) => Promise<TransportResponse>,
  ): Promise<EndpointOutput<E>> {
    const token = endpoint.access === 'anonymous' ? null : getToken();
    try {
      const output = parseResponse(
        endpoint,
        await send(token ? { Authorization: `Bearer ${token}` } : {}),
      );
      onReachability?.(true);
      return output;
    } catch (error) {
      if (error instanceof ApiError) {
        onReachability?.(true);
        if (error.status === 401 && token) onUnauthenticated?.(token);
        throw error;
      }
      if (!callerSignal?.aborted) onReachability?.(false);
      throw error instanceof NetworkError
        ? error
        : new NetworkError(`${endpoint.method} ${endpoint.path} got no response`, error);
    }
  }

  return {
    call(endpoint, input) {
      const parts = input as RequestParts;
      const body = parts.body === undefined ? undefined : JSON.stringify(parts.body);
      return sendRequest(endpoint, parts.signal, (headers) =>
        runWithIdleTimeout(parts.signal, (signal) =>
          transport.send({
            method: endpoint.method,
            url: buildUrl(baseUrl, endpoint, parts),
            headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
            body,
            signal,
          }),
        ),
      );
    },
    upload(fileUri, options = {}) {
      return sendRequest(endpoints.uploadMedia, options.signal, (headers) =>
        runWithIdleTimeout(options.signal, (signal, restartTimeout) =>
          transport.upload({
            url: buildUrl(baseUrl, endpoints.uploadMedia, {}),
            headers,
            fieldName: UPLOAD_FIELD_NAME,
            fileUri,
            signal,
            onProgress(progress) {
              const isSent = progress.sentBytes >= progress.totalBytes;
              restartTimeout(isSent ? UPLOAD_PROCESSING_TIMEOUT_MS : undefined);
              options.onProgress?.(progress);
            },
          }),
        ),
      );
    },
  };
}
