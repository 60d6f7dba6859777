import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assertCanReview, canViewExperience } from './permissions';
import { applyRatingChange, summariseRatings } from './ratings';
import { getRoleAfterInstitutionApproval, getRoleAfterPublishing } from './roles';

const owner = { id: 'owner', role: 'creator' } as const;
const stranger = { id: 'stranger', role: 'listener' } as const;
const moderator = { id: 'moderator', role: 'moderator' } as const;

describe('canViewExperience', () => {
  it.each([
    ['published', [null, stranger, owner, moderator]],
    ['unpublished', [owner, moderator]],
    ['hidden', [owner, moderator]],
    ['draft', []],
  ] as const)('limits who sees the status %s', (status, expectedViewers) => {
    const viewers = [null, stranger, owner, moderator].filter((viewer) =>
      canViewExperience(viewer, { ownerId: owner.id, status }),
    );
    expect(viewers).toEqual(expectedViewers);
  });

  it('does not treat a guest as the owner of an ownerless experience', () => {
    expect(canViewExperience(null, { ownerId: null, status: 'unpublished' })).toBe(false);
  });
});

describe('assertCanReview', () => {
  it.each([
    [owner, 'published', 'own_experience'],
    [stranger, 'unpublished', 'not_found'],
    [moderator, 'hidden', 'not_found'],
  ] as const)('refuses %o on the status %s with %s', (user, status, code) => {
    expect(() => assertCanReview(user, { ownerId: owner.id, status })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('role promotion', () => {
  it.each([
    ['listener', 'creator', 'institution'],
    ['creator', 'creator', 'institution'],
    ['institution', 'institution', 'institution'],
    ['moderator', 'moderator', 'moderator'],
  ] as const)('takes a %s to %s by publishing and to %s by approval', (role, ...expectedRoles) => {
    expect([getRoleAfterPublishing(role), getRoleAfterInstitutionApproval(role)]).toEqual(
      expectedRoles,
    );
  });
});

describe('applyRatingChange', () => {
  it('equals a recount after any sequence of creates, edits and deletes', () => {
    const write = fc.tuple(fc.nat(5), fc.option(fc.integer({ min: 1, max: 5 })));
    fc.assert(
      fc.property(fc.array(write, { maxLength: 40 }), (writes) => {
        const starsByUser = new Map<number, number | null>();
        let histogram = [0, 0, 0, 0, 0];
        for (const [userIndex, nextStars] of writes) {
          histogram = applyRatingChange(histogram, {
            previousStars: starsByUser.get(userIndex) ?? null,
            nextStars,
          });
          starsByUser.set(userIndex, nextStars);
        }
        const stars = [...starsByUser.values()].filter((value) => value !== null);
        const starTotal = stars.reduce((total, value) => total + value, 0);
        expect(summariseRatings(histogram)).toMatchObject({
          ratingCount: stars.length,
          ratingAvg: starTotal / Math.max(1, stars.length),
        });
      }),
    );
  });
});
