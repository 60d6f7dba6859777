import type { z } from 'zod';

import type { Endpoint, ParsedEndpointInput } from './endpoint';
import { RefusalError, type ErrorDetail } from './errors';

const MAX_DETAIL_COUNT = 50;

function toErrorDetail(issue: z.core.$ZodIssue): ErrorDetail {
  const detail = { field: issue.path.join('.'), code: issue.code, message: issue.message };
  switch (issue.code) {
    case 'custom':
      return { ...detail, ...issue.params };
    case 'too_small':
      return {
        ...detail,
        code: issue.origin === 'string' ? 'too_short' : 'too_small',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        ...detail,
        code: issue.origin === 'string' ? 'too_long' : 'too_big',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return issue.format === 'email' ? { ...detail, code: 'invalid_email' } : detail;
    default:
      return detail;
  }
}

/** Lists the invalid fields of a failed parse, in the shape that forms and refusals share. */
export function toErrorDetails(error: z.ZodError): ErrorDetail[] {
  return error.issues.slice(0, MAX_DETAIL_COUNT).map(toErrorDetail);
}

/** Parses `value`, or throws an `invalid_input` refusal that names each invalid field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const details = toErrorDetails(result.error);
  const causes = details.map(({ field, message }) => `${field || 'body'}: ${message}`);
  throw new RefusalError('invalid_input', causes.join('; '), details);
}

export function parseEndpointInput<E extends Endpoint>(
  endpoint: E,
  input: { params?: unknown; query?: unknown; body?: unknown },
): ParsedEndpointInput<E> {
  const parsed = {
    params: endpoint.params && parseOrRefuse(endpoint.params, input.params),
    query: endpoint.query && parseOrRefuse(endpoint.query, input.query),
    body: endpoint.body && parseOrRefuse(endpoint.body, input.body),
  };
  return parsed as ParsedEndpointInput<E>;
}
