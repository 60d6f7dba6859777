import type { Request } from 'express';

/** The token of the `Authorization` header, or an empty string. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
