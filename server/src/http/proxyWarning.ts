import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Warns once about an undeclared proxy, behind which all clients would share their rate limits. */
export function createProxyWarning(logger: Logger): RequestHandler {
  let hasWarned = false;
  return (request, _response, next) => {
    if (!hasWarned && request.get('X-Forwarded-For') !== undefined) {
      hasWarned = true;
      logger.warn('Ignoring X-Forwarded-For; set TRUST_PROXY to the number of reverse proxies');
    }
    next();
  };
}
