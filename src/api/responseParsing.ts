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
 * Returns the endpoint's output or throws. A reply in neither of the API's shapes came from a proxy
 * or a captive portal, so it is a `NetworkError`: it must not acknowledge or refuse a write.
 */
export function parseResponse<E extends Endpoint>(
  endpoint: E,
  { status, body }: TransportResponse,
): EndpointOutput<E> {
  const json = parseJson(body);
  if (status === endpoint.status) {
    const output = endpoint.response?.safeParse(json);
    if (!output || output.success) return output?.data as EndpointOutput<E>;
  }
  const refusal = errorBodySchema.safeParse(json);
  if (refusal.success) {
    const { code, message, details } = refusal.data.error;
    throw new ApiError(status, code, message, details);
  }
  throw new NetworkError(
    `${endpoint.method} ${endpoint.path} got status ${status} with an unrecognised body`,
  );
}
