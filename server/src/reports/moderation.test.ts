import type { ReportReason, ReportTarget } from '@cobbletale/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience, saveTestDraft } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { TEST_PASSWORD } from '../../test/testUsers';

const server = await startTestServer();
afterAll(server.close);

const moderator = await server.createUser({ role: 'moderator', displayName: 'Mo' });
const author = await server.createUser({ displayName: 'Ana' });
const reporter = await server.createUser();

async function reportTarget(
  target: ReportTarget,
  user = reporter,
  reason: ReportReason = 'offensive',
) {
  return (await server.call('createReport', { body: { ...target, reason } }, user)).id;
}

function moderateReport(action: 'hideReported' | 'dismissReports' | 'restoreReported', id: string) {
  return server.call(action, { params: { id } }, moderator);
}

async function findCase(state: 'open' | 'actioned', { targetId }: ReportTarget) {
  const { items } = await server.call('listModerationCases', { query: { state } }, moderator);
  return items.find((item) => item.targetId === targetId);
}

async function createReportedExperience() {
  const owner = await server.createUser();
  const { id } = await publishTestExperience(server, owner);
  const target = { targetType: 'experience', targetId: id } as const;
  const getPublicStatus = async () =>
    (await server.send('getExperience', { params: { id } })).status;
  return { owner, params: { id }, target, reportId: await reportTarget(target), getPublicStatus };
}

async function createReportedReview() {
  const params = { id: (await publishTestExperience(server, await server.createUser())).id };
  const write = (text: string) =>
    server.call('saveReview', { params, body: { stars: 1, text } }, author);
  const { id } = await write('Rude words');
  const target = { targetType: 'review', targetId: id } as const;
  return {
    target,
    reportId: await reportTarget(target),
    write,
    remove: () => server.call('deleteReview', { params: { id } }, author),
    list: () => server.call('listReviews', { params, query: {} }, author),
  };
}

describe('the queue', () => {
  it('groups the reports on one target under the newest', async () => {
    const { target } = await createReportedReview();
    const id = await reportTarget(target, await server.createUser(), 'wrong');
    expect(await findCase('open', target)).toMatchObject({
      id,
      authorName: 'Ana',
      reportCount: 2,
      reports: [{ reason: 'wrong' }, { reason: 'offensive' }],
    });
  });

  it('counts a repeated report once', async () => {
    const { target } = await createReportedReview();
    await reportTarget(target, reporter, 'other');
    expect(await findCase('open', target)).toMatchObject({
      reportCount: 1,
      reports: [{ reason: 'other' }],
    });
  });

  it('shows the content as it was reported', async () => {
    const { target, write } = await createReportedReview();
    await write('Kind words');
    expect((await findCase('open', target))?.snapshot).toMatchObject({
      text: 'Rude words',
      stars: 1,
    });
  });

  it('drops a dismissed case and leaves its target visible', async () => {
    const { target, reportId, list } = await createReportedReview();
    await reportTarget(target, await server.createUser());
    await moderateReport('dismissReports', reportId);
    expect(await findCase('open', target)).toBeUndefined();
    expect((await list()).items).toHaveLength(1);
  });

  it('moves a hidden case to the hidden list and records who acted', async () => {
    const { target, reportId } = await createReportedReview();
    await moderateReport('hideReported', reportId);
    expect(await findCase('open', target)).toBeUndefined();
    expect(await findCase('actioned', target)).toMatchObject({
      actorName: 'Mo',
      actedAt: expect.any(String),
    });
  });

  it('refuses a report on a draft', async () => {
    const body = {
      targetType: 'experience',
      targetId: (await saveTestDraft(server, author)).id,
      reason: 'other',
    };
    expect(await server.getRefusal('createReport', { body }, reporter)).toMatchObject({
      status: 404,
    });
  });

  it('pages without a gap or a repeat', async () => {
    const { params } = await createReportedExperience();
    const reportIds = [];
    for (let index = 0; index < 21; index++) {
      const review = await server.call(
        'saveReview',
        { params, body: { stars: 1 } },
        await server.createUser(),
      );
      reportIds.unshift(
        await reportTarget({ targetType: 'review', targetId: review.id }, moderator),
      );
    }
    const firstPage = await server.call('listModerationCases', { query: {} }, moderator);
    const secondPage = await server.call(
      'listModerationCases',
      { query: { cursor: firstPage.nextCursor! } },
      moderator,
    );
    expect([...firstPage.items, secondPage.items[0]].map((item) => item?.id)).toEqual(reportIds);
  });
});

describe('a hidden review', () => {
  const NO_REVIEWS = { items: [], summary: { ratingCount: 0, ratingAvg: 0 } };

  async function createHiddenReview() {
    const review = await createReportedReview();
    await moderateReport('hideReported', review.reportId);
    return review;
  }

  it('leaves the list and the rating, once however often it is hidden', async () => {
    const { reportId, list } = await createHiddenReview();
    await moderateReport('hideReported', reportId);
    expect(await list()).toMatchObject(NO_REVIEWS);
  });

  it('shows its author why', async () => {
    const { list } = await createHiddenReview();
    expect((await list()).ownReview).toMatchObject({ status: 'hidden', hiddenReason: 'offensive' });
  });

  it('does not return when edited', async () => {
    const { write, list } = await createHiddenReview();
    await write('Other words');
    expect(await list()).toMatchObject(NO_REVIEWS);
  });

  it('does not return when deleted and rewritten', async () => {
    const { write, remove, list } = await createHiddenReview();
    await remove();
    await write('Other words');
    expect(await list()).toMatchObject(NO_REVIEWS);
  });

  it('cannot escape its report by a rewrite before the hide', async () => {
    const { reportId, write, remove, list } = await createReportedReview();
    await remove();
    await write('Rude words');
    await moderateReport('hideReported', reportId);
    expect(await list()).toMatchObject(NO_REVIEWS);
  });

  it('counts again, once, after a repeated restore', async () => {
    const { reportId, list } = await createHiddenReview();
    await moderateReport('restoreReported', reportId);
    await moderateReport('restoreReported', reportId);
    expect(await list()).toMatchObject({
      items: [{ status: 'visible' }],
      summary: { ratingCount: 1 },
    });
  });
});

describe('a hidden experience', () => {
  async function createHiddenExperience() {
    const experience = await createReportedExperience();
    await moderateReport('hideReported', experience.reportId);
    return experience;
  }

  it('opens for a moderator but not for the public', async () => {
    const { params, getPublicStatus } = await createHiddenExperience();
    expect(await getPublicStatus()).toBe(404);
    expect(await server.call('getExperience', { params }, moderator)).toMatchObject({
      status: 'hidden',
    });
  });

  it('is published again by a restore', async () => {
    const { target, reportId, getPublicStatus } = await createHiddenExperience();
    await moderateReport('restoreReported', reportId);
    expect(await getPublicStatus()).toBe(200);
    expect(await findCase('actioned', target)).toBeUndefined();
  });

  it('stays private after a restore when its owner unpublished it', async () => {
    const { owner, params, reportId, getPublicStatus } = await createHiddenExperience();
    await server.call('unpublishExperience', { params }, owner);
    await moderateReport('restoreReported', reportId);
    expect(await getPublicStatus()).toBe(404);
  });

  it("stays private after a restore when its owner's account is deleted", async () => {
    const { owner, reportId, getPublicStatus } = await createHiddenExperience();
    await server.call(
      'deleteAccount',
      { body: { password: TEST_PASSWORD, experiences: 'unpublish' } },
      owner,
    );
    await moderateReport('restoreReported', reportId);
    expect(await getPublicStatus()).toBe(404);
  });
});

describe('setExclusive', () => {
  it('sets the badge without outdating downloads', async () => {
    const params = { id: (await publishTestExperience(server, author)).id };
    await server.call('setExclusive', { params, body: { exclusive: true } }, moderator);
    expect(await server.call('getExperience', { params })).toMatchObject({
      exclusive: true,
      version: 1,
    });
  });
});
