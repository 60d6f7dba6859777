import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_CLASS = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT']);
/** node-postgres gives these errors no code. */
const LOST_CONNECTION_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** True when the database was unreachable or gave up, so that a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    return cause.severity === 'FATAL' || TRANSIENT_SQLSTATE_CLASS.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) return false;
  const { code = '', syscall, message }: NodeJS.ErrnoException = cause;
  return (
    syscall === 'connect' ||
    syscall === 'getaddrinfo' ||
    NETWORK_ERROR_CODES.has(code) ||
    LOST_CONNECTION_MESSAGE.test(message)
  );
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === sqlState;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasSqlState(error, FOREIGN_KEY_VIOLATION);
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, UNIQUE_VIOLATION);
}
