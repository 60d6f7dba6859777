import { diagnosticEventSchema } from '@cobbletale/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCrashEvent } from './crashEvent';

const BUILD = { platform: 'android', appVersion: '1.0.0' };

describe('createCrashEvent', () => {
  it('keeps only the function names of a Hermes stack', () => {
    const error = new TypeError('No stop');
    error.stack = [
      'TypeError: No stop',
      '    at playStop (address at /data/app/~~x7Qp/index.android.bundle:1:2210)',
      '    at forEach (native)',
    ].join('\n');
    expect(createCrashEvent(error, BUILD)).toEqual({
      kind: 'crash',
      errorName: 'TypeError',
      frames: ['playStop', 'forEach'],
      ...BUILD,
    });
  });

  it('drops typed text in the message that looks like a frame', () => {
    const error = new Error('Invalid review: met\n  at Rosalind (my sister)');
    expect(JSON.stringify(createCrashEvent(error, BUILD))).not.toContain('Rosalind');
  });

  it('drops a thrown string', () => {
    expect(createCrashEvent('Rosalind', BUILD)).toMatchObject({ errorName: 'unknown', frames: [] });
  });

  it('always satisfies the API contract', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.array(fc.string(), { maxLength: 40, size: 'max' }),
        (name, frames) => {
          const stack = frames.map((frame) => `    at f${frame} (file:1:1)`).join('\n');
          const event = createCrashEvent(Object.assign(new Error(), { name, stack }), BUILD);
          expect(diagnosticEventSchema.safeParse(event).error).toBeUndefined();
        },
      ),
    );
  });
});
