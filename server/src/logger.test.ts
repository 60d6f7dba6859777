import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createLogger } from './logger';

describe('createLogger', () => {
  it("logs an error's type, code and frames but none of its text", () => {
    const lines: string[] = [];
    const cause = Object.assign(new Error('Rejected ana@example.com'), {
      code: '23505',
      detail: 'ana@example.com',
    });
    const error = new DrizzleQueryError('SELECT $1', ['Meet\n    at ana@example.com'], cause);

    createLogger({}, { write: (line) => lines.push(line) }).error({ error }, 'Request failed');

    expect(lines.join()).not.toContain('ana@example.com');
    expect(JSON.parse(lines.join()).error).toMatchObject({
      type: 'DrizzleQueryError',
      frames: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
      cause: { code: '23505' },
    });
  });
});
