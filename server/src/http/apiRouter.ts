import { promisify } from 'node:util';

import {
  assertAccess,
  endpoints,
  LIMITS,
  parseEndpointInput,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type HttpMethod,
} from '@cobbletale/domain';
import { json, Router, type RequestHandler } from 'express';

import { createAuthenticator, type Authenticator } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { getBearerToken } from './bearerToken';
import type { Handler, Handlers } from './handlers';

const BODY_LIMIT_BYTES: Partial<Record<EndpointName, number>> = {
  saveDraft: LIMITS.draftJsonBytes.max,
  // A position and a completed id for each of 999 stops take 83 kB.
  saveProgress: 4 * LIMITS.jsonBytes.max,
};

function createRoute(
  name: EndpointName,
  handler: Handler<Endpoint>,
  authenticate: Authenticator,
): RequestHandler {
  const endpoint: Endpoint = endpoints[name];
  const limit = BODY_LIMIT_BYTES[name] ?? LIMITS.jsonBytes.max;
  const readJsonBody = promisify(json({ limit, type: () => true }));
  const isPublicRead =
    endpoint.method === 'GET' && ['anonymous', 'optional'].includes(endpoint.access);

  return async (request, response) => {
    response.set('Cache-Control', isPublicRead ? 'private, no-cache' : 'no-store');
    const token = endpoint.access === 'anonymous' ? '' : getBearerToken(request);
    const caller = token === '' ? null : await authenticate(token);
    assertAccess(endpoint.access, caller);

    if (endpoint.body) await readJsonBody(request, response);
    const input = parseEndpointInput(endpoint, request);
    const reply = await handler({ ...input, caller, request, response });

    response.status(endpoint.status);
    if (endpoint.response) response.json(reply);
    else response.end();
  };
}

/** Serves the `endpoints` table, in its order. */
export function createApiRouter({ db }: ServerContext, handlers: Handlers<Endpoints>): Router {
  const router = Router();
  const authenticate = createAuthenticator(db);
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const { method, path } = endpoints[name];
    // TypeScript cannot correlate `handlers[name]` with `endpoints[name]` across the union of names.
    const handler = handlers[name] as unknown as Handler<Endpoint>;
    router[method.toLowerCase() as Lowercase<HttpMethod>](
      path,
      createRoute(name, handler, authenticate),
    );
  }
  return router;
}
