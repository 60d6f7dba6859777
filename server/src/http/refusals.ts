import { RefusalError } from '@cobbletale/domain';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';

import { isForeignKeyViolation, isTransientDatabaseError } from '../database/errors';
import { RateLimitError } from '../rateLimits/rateLimiter';

/** What Express and its body parsers throw for a request that they cannot read. */
type RequestError = Error & { status: number; type?: string; limit?: number };

function isRequestError(error: unknown): error is RequestError {
  if (!(error instanceof Error && 'status' in error)) return false;
  return typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}

function toRequestRefusal(error: RequestError): RefusalError {
  if (error.type === 'entity.too.large') {
    const message = `The request body exceeds ${error.limit} bytes`;
    return new RefusalError('payload_too_large', message, [
      { field: '', code: 'too_big', message, limit: error.limit },
    ]);
  }
  if (error.type === 'entity.parse.failed') {
    return new RefusalError('malformed_request', 'The request body is not a valid JSON object');
  }
  if (error instanceof URIError) {
    return new RefusalError('malformed_request', 'The URL has invalid percent-encoding');
  }
  return new RefusalError('malformed_request', `The request is unreadable: ${error.message}`);
}

function toRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  if (isRequestError(error)) return toRequestRefusal(error);
  if (isTransientDatabaseError(error)) {
    return new RefusalError('unavailable', 'The database is unavailable; retry the request');
  }
  if (isForeignKeyViolation(error)) {
    return new RefusalError('not_found', 'A record that the request refers to was deleted');
  }
  return new RefusalError('internal_error', 'Unexpected server error');
}

type RefusalSender = (refusal: RefusalError, request: Request, response: Response) => void;

/** Turns any error into a refusal, sets its status and headers, and lets `send` write the body. */
export function createErrorHandler(logger: Logger, send: RefusalSender): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const refusal = toRefusal(error);
    if (refusal.status >= 500) logger.error({ error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal instanceof RateLimitError)
      response.set('Retry-After', String(refusal.retryAfterSec));
    send(refusal, request, response.status(refusal.status).set('Cache-Control', 'no-store'));
  };
}
