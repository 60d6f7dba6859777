import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import type { TestUser } from '../../test/testUsers';
import { reviews } from './tables';

const server = await startTestServer();
afterAll(server.close);

const owner = await server.createUser();
const ana = await server.createUser({ displayName: 'Ana' });
const bo = await server.createUser({ displayName: 'Bo' });

async function createReviewedExperience() {
  const { id } = await publishTestExperience(server, owner);
  const params = { id };
  return {
    params,
    save: (user: TestUser, stars: number, text?: string) =>
      server.call('saveReview', { params, body: { stars, text } }, user),
    list: (user?: TestUser, cursor?: string) =>
      server.call('listReviews', { params, query: { cursor } }, user),
  };
}

async function listAllReviews({ list }: Awaited<ReturnType<typeof createReviewedExperience>>) {
  let page = await list();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await list(undefined, page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

function createUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

function deleteReview(user: TestUser, { id }: { id: string }) {
  return server.call('deleteReview', { params: { id } }, user);
}

describe('listReviews', () => {
  it('lists newest first, with a histogram', async () => {
    const { save, list } = await createReviewedExperience();
    await save(ana, 5);
    await save(bo, 2);
    expect(await list()).toMatchObject({
      items: [{ authorName: 'Bo' }, { authorName: 'Ana' }],
      summary: { ratingAvg: 3.5, ratingCount: 2, histogram: [0, 1, 0, 0, 1] },
      ownReview: null,
    });
  });

  it("returns the caller's own review", async () => {
    const { save, list } = await createReviewedExperience();
    const review = await save(ana, 4, 'Lovely');
    await save(bo, 2);
    expect((await list(ana)).ownReview).toEqual(review);
  });

  it('pages through reviews of the same millisecond without a gap or a repeat', async () => {
    const experience = await createReviewedExperience();
    const content = {
      experienceId: experience.params.id,
      stars: 3,
      text: '',
      createdAt: new Date(),
    };
    const userIds = (await createUsers(45)).map(({ id }) => id);
    await server.db.insert(reviews).values(userIds.map((userId) => ({ ...content, userId })));
    const items = await listAllReviews(experience);
    expect(items.map(({ userId }) => userId).sort()).toEqual(userIds.sort());
  });

  it('treats an invalid token as a guest', async () => {
    const { save, list } = await createReviewedExperience();
    await save(ana, 4);
    expect(await list({ ...ana, token: 'expired' })).toMatchObject({
      items: [{ stars: 4 }],
      ownReview: null,
    });
  });

  it('withholds the reviews of an unpublished experience', async () => {
    const { params } = await createReviewedExperience();
    await server.call('unpublishExperience', { params }, owner);
    expect(await server.getRefusal('listReviews', { params }, ana)).toMatchObject({ status: 404 });
  });
});

describe('saveReview', () => {
  it("replaces the caller's review and updates the experience's rating", async () => {
    const { params, save } = await createReviewedExperience();
    const { id, createdAt } = await save(ana, 5, 'Great');
    expect(await save(ana, 3, 'Fine')).toMatchObject({
      id,
      createdAt,
      editedAt: expect.any(String),
    });
    expect(await server.call('getExperience', { params })).toMatchObject({
      ratingAvg: 3,
      ratingCount: 1,
      version: 1,
    });
  });

  it('does not mark a repeat as an edit', async () => {
    const { save } = await createReviewedExperience();
    const review = await save(ana, 5, 'Great');
    expect(await save(ana, 5, 'Great')).toEqual(review);
  });

  it("refuses the experience's owner", async () => {
    const { params } = await createReviewedExperience();
    const refusal = await server.getRefusal('saveReview', { params, body: { stars: 5 } }, owner);
    expect(refusal).toMatchObject({ status: 403, code: 'own_experience' });
  });

  it.each([
    ['1,000 emoji', '🙂'.repeat(1000)],
    ['markup', `<script>alert("x")</script> '); --`],
  ])('stores %s unchanged', async (_description, text) => {
    const { save, list } = await createReviewedExperience();
    await save(ana, 5, text);
    expect((await list()).items[0]?.text).toBe(text);
  });

  it.each([
    ['0 stars', { stars: 0 }, 'stars', 'too_small'],
    ['6 stars', { stars: 6 }, 'stars', 'too_big'],
    ['2.5 stars', { stars: 2.5 }, 'stars', 'invalid_type'],
    ['1,001 characters', { stars: 3, text: 'a'.repeat(1001) }, 'text', 'too_long'],
    ['a NUL', { stars: 3, text: 'a\0b' }, 'text', 'invalid_character'],
  ])('names the cause when given %s', async (_description, body, field, code) => {
    const refusal = await server.getRefusal('saveReview', { params: { id: owner.id }, body }, ana);
    expect(refusal).toMatchObject({ status: 422, details: [{ field, code }] });
  });
});

describe('deleteReview', () => {
  it('removes the review and its rating, also when repeated', async () => {
    const { save, list } = await createReviewedExperience();
    const review = await save(ana, 1);
    await save(bo, 5);
    await deleteReview(ana, review);
    await deleteReview(ana, review);
    expect(await list(ana)).toMatchObject({
      items: [{ authorName: 'Bo' }],
      summary: { ratingAvg: 5, ratingCount: 1 },
      ownReview: null,
    });
  });

  it('lets the author write a new, unedited review', async () => {
    const { save, list } = await createReviewedExperience();
    await deleteReview(ana, await save(ana, 1));
    await save(ana, 4, 'Second visit');
    expect((await list()).items).toMatchObject([
      { stars: 4, text: 'Second visit', editedAt: null },
    ]);
  });
});

describe('under 200 concurrent creates, edits and deletes', () => {
  it('keeps the rating equal to a recount', async () => {
    const experience = await createReviewedExperience();
    const [reviewers, newcomers] = await Promise.all([createUsers(40), createUsers(40)]);
    const existingReviews = await Promise.all(reviewers.map((user) => experience.save(user, 3)));

    const writes = reviewers.flatMap((reviewer, index) => [
      experience.save(reviewer, (index % 5) + 1),
      deleteReview(reviewer, existingReviews[index]!),
      experience.save(newcomers[index]!, (index % 4) + 2),
      experience.save(newcomers[index]!, (index % 3) + 1),
      index % 2 === 0
        ? experience.save(reviewer, 5)
        : deleteReview(reviewer, existingReviews[index]!),
    ]);
    expect(await Promise.all(writes)).toHaveLength(200);

    const stars = (await listAllReviews(experience)).map((review) => review.stars);
    expect(await server.call('getExperience', { params: experience.params })).toMatchObject({
      ratingCount: stars.length,
      ratingAvg: stars.reduce((total, value) => total + value) / stars.length,
    });
  });
});
