import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL: ids, codes, search terms and positions are in there. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const entry = {
        method: request.method,
        route: String(request.route?.path ?? 'other'),
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(entry, 'Request');
    });
    next();
  };
}
