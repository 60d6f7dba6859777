import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  applyStatusMove,
  getExperienceStatus,
  type StatusMove,
  type Visibility,
} from './statusMoves';

const NEW_DRAFT: Visibility = { ownerStatus: 'draft', hiddenReason: null };

function getStatusAfter(kinds: StatusMove['kind'][]) {
  const moves = kinds.map((kind): StatusMove =>
    kind === 'hide' ? { kind, reason: 'wrong' } : { kind },
  );
  return getExperienceStatus(moves.reduce(applyStatusMove, NEW_DRAFT));
}

describe('applyStatusMove', () => {
  it.each<[StatusMove['kind'][], string]>([
    [['publish'], 'published'],
    [['publish', 'unpublish'], 'unpublished'],
    [['publish', 'unpublish', 'publish'], 'published'],
    [['publish', 'hide', 'unpublish'], 'hidden'],
    [['publish', 'hide', 'restore'], 'published'],
    [['hide', 'restore'], 'draft'],
  ])('takes a draft through %j to %s', (kinds, expectedStatus) => {
    expect(getStatusAfter(kinds)).toBe(expectedStatus);
  });

  it.each<[StatusMove['kind'][], string]>([
    [['unpublish'], 'invalid_status_change'],
    [['publish', 'hide', 'publish'], 'experience_hidden'],
  ])('refuses %j with %s', (kinds, code) => {
    expect(() => getStatusAfter(kinds)).toThrow(expect.objectContaining({ code }));
  });

  it('never lets moderators publish what the owner withdrew', () => {
    const moderatorMoves = fc.array(fc.constantFrom('hide', 'restore'));
    fc.assert(
      fc.property(moderatorMoves, moderatorMoves, (before, after) => {
        expect(getStatusAfter(['publish', ...before, 'unpublish', ...after])).not.toBe('published');
      }),
    );
  });
});
