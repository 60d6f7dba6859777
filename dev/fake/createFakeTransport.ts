import {
  assertAccess,
  endpoints,
  parseEndpointInput,
  RefusalError,
  type Endpoint,
  type EndpointName,
  type HttpMethod,
} from '@cobbletale/domain';

import type { Transport, TransportRequest, TransportResponse } from '@/services/transport';

import type { FakeContext, FakeHandler } from './fakeContext';
import { findById } from './fakeState';
import { fakeHandlers } from './handlers';
import { toRefusalResponse } from './refusalResponse';

type FakeRequest = TransportRequest & { fileUri?: string };
type RouteMatch = { name: EndpointName; params: Record<string, string> };

const ROUTES = (Object.keys(endpoints) as EndpointName[]).map((name) => ({
  name,
  pattern: new RegExp(`^${endpoints[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/** The first entry of `endpoints` that matches. Throws a `not_found` refusal when none does. */
function matchRoute(method: HttpMethod, pathname: string): RouteMatch {
  for (const { name, pattern } of ROUTES) {
    const match = endpoints[name].method === method && pattern.exec(pathname);
    if (match) return { name, params: { ...match.groups } };
  }
  throw new RefusalError('not_found', `No route matches ${method} ${pathname}`);
}

async function runHandler(
  context: FakeContext,
  { method, url, headers, body, fileUri }: FakeRequest,
): Promise<TransportResponse> {
  const { accounts, sessions } = context.state;
  const { pathname, searchParams } = new URL(url);
  const { name, params } = matchRoute(method, pathname);
  const endpoint: Endpoint = endpoints[name];

  const token = headers.Authorization?.replace('Bearer ', '');
  const userId = sessions.find((session) => session.token === token)?.userId;
  const caller = findById(accounts, userId) ?? null;
  assertAccess(endpoint.access, caller);

  const input = parseEndpointInput(endpoint, {
    params,
    query: Object.fromEntries(searchParams),
    body: body && JSON.parse(body),
  });
  // TypeScript cannot correlate `fakeHandlers[name]` with `endpoints[name]`.
  const handler = fakeHandlers[name] as unknown as FakeHandler<Endpoint>;
  const reply = await handler({ ...context, ...input, caller, token, fileUri });

  // Parsing drops the fields that only the stored records have, such as a password.
  const replyBody = endpoint.response ? JSON.stringify(endpoint.response.parse(reply)) : '';
  return { status: endpoint.status, body: replyBody };
}

/**
 * A transport that answers every entry of `endpoints` from `context.state`, which it mutates.
 * It awaits `onWrite` before it acknowledges a write.
 */
export function createFakeTransport(
  context: FakeContext,
  onWrite?: () => Promise<void>,
): Transport {
  async function answerRequest(request: FakeRequest): Promise<TransportResponse> {
    if (request.signal.aborted) throw new Error(`${request.method} ${request.url} was aborted`);
    try {
      const response = await runHandler(context, request);
      if (request.method !== 'GET') await onWrite?.();
      return response;
    } catch (error) {
      if (error instanceof RefusalError) return toRefusalResponse(error);
      console.error(error);
      return toRefusalResponse(new RefusalError('internal_error', String(error)));
    }
  }

  return {
    send: answerRequest,
    upload: (request) => answerRequest({ ...request, method: 'POST' }),
  };
}
