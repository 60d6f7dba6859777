import { RefusalError } from '@cobbletale/domain';
import type { z } from 'zod';

export function encodeCursor(values: unknown): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Reverses `encodeCursor`, or throws an `invalid_input` refusal when `schema` does not match. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'Must be a nextCursor value of the same list';
    throw new RefusalError('invalid_input', `cursor: ${message}`, [
      { field: 'cursor', code: 'invalid_format', message },
    ]);
  }
}
