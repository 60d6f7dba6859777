import { endpoints } from '@cobbletale/domain';

import {
  createListener,
  getAverage,
  getEntry,
  MARKUP,
  postReview,
  publishWalk,
  signInModerator,
  submitSignIn,
} from './community/steps';
import { getButton, getField, getText, openApp } from './support/app';
import { createAccount, fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';

test('acceptance 11: a hidden review leaves the list, and the rating count decreases', async ({
  page,
}) => {
  const [{ walk }, fan, heckler, moderator] = await Promise.all([
    publishWalk(),
    createListener('Fay Lund'),
    createListener('Hugo Brandt'),
    signInModerator(),
  ]);
  await postReview(fan, walk, { stars: 5, text: 'Wonderful.' });
  const review = await postReview(heckler, walk, { stars: 1, text: 'Insults only.' });
  await fan.api.call(endpoints.createReport, {
    body: { targetType: 'review', targetId: review.id, reason: 'offensive' },
  });
  await openApp(page, '/account', { account: moderator });
  await getButton(page, 'Open reports').click();
  await getButton(page, `Open ${walk.title}`).click();
  await expect(getAverage(page)).toHaveAccessibleName('Rated 3.0 out of 5, 2 reviews');
  await getButton(page, 'Back').click();

  await getButton(getEntry(page, walk.title), 'Hide').click();
  await expect(getEntry(page, walk.title)).toBeHidden();
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await expect(getEntry(page, walk.title)).toContainText(
    `Last handled by ${moderator.displayName}`,
  );
  await getButton(page, `Open ${walk.title}`).click();
  await getButton(page, 'See all reviews').click();

  await expect(getAverage(page)).toHaveAccessibleName('Rated 5.0 out of 5, 1 review');
  await expect(page.getByRole('article')).toHaveText([/Wonderful\./]);
  expect(await fetchExperience(walk.id)).toMatchObject({ ratingCount: 1 });
});

test('a guest who reports a review signs in and comes back to the report', async ({ page }) => {
  const [{ owner, walk }, author, moderator] = await Promise.all([
    publishWalk(),
    createListener('Hugo Brandt'),
    signInModerator(),
  ]);
  const review = await postReview(author, walk, { stars: 1, text: 'Buy my watches.' });
  await openApp(page, `/experience/${walk.id}/reviews`);
  await getButton(page, 'Report the review by Hugo Brandt').click();
  await submitSignIn(page, owner);

  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getField(page, 'Details (optional)').fill('An advert.');
  await getButton(page, 'Send report').click();

  await expect(getText(page, 'Newest first')).toBeVisible();
  const { items } = await moderator.api.call(endpoints.listModerationCases, { query: {} });
  expect(items.find(({ targetId }) => targetId === review.id)?.reports).toMatchObject([
    { reason: 'other', note: 'An advert.' },
  ]);
});

test('reports on one review are one case that shows the reported text, and Dismiss closes it', async ({
  page,
}) => {
  const [{ owner, walk }, author, moderator] = await Promise.all([
    publishWalk(),
    createListener(),
    signInModerator(),
  ]);
  const review = await postReview(author, walk, { stars: 2, text: 'The text as reported.' });
  for (const { api } of [owner, moderator]) {
    await api.call(endpoints.createReport, {
      body: { targetType: 'review', targetId: review.id, reason: 'wrong', note: MARKUP },
    });
  }
  await postReview(author, walk, { stars: 2, text: 'Edited afterwards.' });
  await openApp(page, '/moderation', { account: moderator });

  const entry = getEntry(page, walk.title);
  await expect(entry).toContainText('2 reports');
  await expect(entry).toContainText('The text as reported.');
  await expect(getText(entry, MARKUP)).toHaveCount(2);

  await getButton(entry, 'Dismiss').click();
  await expect(entry).toBeHidden();
  expect(await fetchExperience(walk.id)).toMatchObject({ ratingCount: 1 });
});

test('a moderator hides an experience from Detail, and restores it from the queue', async ({
  page,
}) => {
  const [{ walk }, moderator] = await Promise.all([publishWalk(), signInModerator()]);
  await openApp(page, `/experience/${walk.id}`, { account: moderator });
  await getButton(page, 'Hide this experience').click();
  await page.getByRole('radio', { name: 'Copyright' }).click();
  await getButton(page, 'Hide').click();
  await getButton(page, /Restore it from Hidden content/).click();
  await expect(fetchExperience(walk.id)).rejects.toMatchObject({ code: 'not_found' });

  await getButton(getEntry(page, walk.title), 'Restore').click();
  await expect(getEntry(page, walk.title)).toBeHidden();
  expect(await fetchExperience(walk.id)).toMatchObject({ status: 'published' });
});

test('an owner reads the note, corrects a hidden experience and has it restored', async ({
  page,
  browser,
}) => {
  const [{ owner, walk }, moderator] = await Promise.all([
    publishWalk(createAccount()),
    signInModerator(),
  ]);
  await moderator.api.call(endpoints.createReport, {
    body: { targetType: 'experience', targetId: walk.id, reason: 'wrong' },
  });
  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, '/moderation', { account: moderator });
  await getButton(getEntry(moderatorPage, walk.title), 'Hide').click();
  await getField(moderatorPage, 'Note to the owner (optional)').fill(MARKUP);
  await getButton(moderatorPage, 'Hide').click();
  await expect(getText(moderatorPage, 'Hidden from listeners')).toBeVisible();

  await openApp(page, `/create/${walk.id}`, { account: owner });
  await getField(page, 'Description').fill('Corrected.');
  await getButton(page, 'Next: stops').click();
  await getButton(page, 'Next: preview').click();
  await expect(page.getByText(`Moderator: “${MARKUP}”`)).toBeVisible();
  await getButton(page, 'Ask for another look').click();
  await getButton(page, 'Send to a moderator').click();
  await expect(getText(page, 'Waiting for another look')).toBeVisible();

  await moderatorPage.reload();
  await getButton(getEntry(moderatorPage, walk.title), 'Restore').click();
  await expect(getEntry(moderatorPage, walk.title)).toBeHidden();
  await moderatorPage.close();
  expect(await fetchExperience(walk.id)).toMatchObject({ description: 'Corrected.' });
});

test('a moderator marks an experience Exclusive from Detail', async ({ page }) => {
  const [{ walk }, moderator] = await Promise.all([publishWalk(), signInModerator()]);
  await openApp(page, `/experience/${walk.id}`, { account: moderator });
  await page.getByRole('switch', { name: 'Exclusive' }).click();
  await expect.poll(() => fetchExperience(walk.id)).toMatchObject({ exclusive: true });
});
