import { errorBodySchema, type Endpoint, type EndpointOutput } from '@cobbletale/domain';

import type { TransportResponse } from '@/services/transport';

import { ApiError, NetworkError } from './apiError';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * The error for a response that is not the expected success. A body that is not a refusal came from
 * a proxy or a captive portal, so it is a `NetworkError`: it must not acknowledge or refuse a write.
 */
export function createResponseError(
  requestName: string,
  { status, body }: TransportResponse,
): ApiError | NetworkError {
  const refusal = errorBodySchema.safeParse(parseJson(body));
  if (!refusal.success)
    return new NetworkError(`${requestName} got status ${status} with an unrecognised body`);
  const { code, message, details } = refusal.data.error;
  return new ApiError(status, code, message, details);
}

export function parseResponse<E extends Endpoint>(
  endpoint: E,
  response: TransportResponse,
): EndpointOutput<E> {
  if (response.status === endpoint.status) {
    const output = endpoint.response?.safeParse(parseJson(response.body));
    if (!output || output.success) return output?.data as EndpointOutput<E>;
  }
  throw createResponseError(`${endpoint.method} ${endpoint.path}`, response);
}
