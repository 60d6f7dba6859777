import { endpoints } from '@cobbletale/domain';

import {
  createListener,
  getAverage,
  getEntry,
  hideTarget,
  MARKUP,
  postReview,
  publishWalk,
  revokeSessionOnNextWrite,
  selectStars,
  submitSignIn,
} from './community/steps';
import { disconnectApi, getButton, getField, getText, openApp } from './support/app';
import { fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';

test('acceptance 9: a second review opens in edit mode, and saving updates the average', async ({
  page,
}) => {
  const [{ walk }, account, other] = await Promise.all([
    publishWalk(),
    createListener(),
    createListener('Sam Okoro'),
  ]);
  await postReview(other, walk, { stars: 5, text: 'Loved it.' });
  await postReview(account, walk, { stars: 2, text: 'Too steep.' });
  await openApp(page, `/experience/${walk.id}/reviews`, { account });
  await expect(getAverage(page)).toHaveAccessibleName('Rated 3.5 out of 5, 2 reviews');

  await getButton(page, 'Edit your review').click();
  await expect(getField(page, 'Your review')).toHaveValue('Too steep.');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '2');
  await selectStars(page, 4);
  await getField(page, 'Your review').fill('Steep, but worth it.');
  await getButton(page, 'Save changes').click();

  await expect(getAverage(page)).toHaveAccessibleName('Rated 4.5 out of 5, 2 reviews');
  await expect(getEntry(page, 'Steep, but worth it.')).toContainText('edited');
  await expect(page.getByRole('article')).toHaveCount(2);
});

test("a guest's review survives Back and a restart, and signing in posts it", async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await openApp(page, `/experience/${walk.id}/review?stars=4`);
  await getField(page, 'Your review').fill('Best at dusk.');
  await getButton(page, 'Back').click();
  await openApp(page, `/experience/${walk.id}/review`);

  await getButton(page, 'Sign in to post').click();
  await submitSignIn(page, account);

  await expect(getText(page, 'Review posted')).toBeVisible();
  await expect(getAverage(page)).toHaveAccessibleName('Rated 4.0 out of 5, 1 review');
  await expect(getEntry(page, 'Best at dusk.')).toContainText(account.displayName);
});

test('a review saved for later does not replace an existing one at sign-in', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await postReview(account, walk, { stars: 2, text: 'Too steep.' });
  const reconnect = await disconnectApi(page);
  await openApp(page, `/experience/${walk.id}/review?stars=4`);
  await getButton(page, 'Save for later').click();
  await reconnect();

  await getButton(page, /^Finish your review/).click();
  await getButton(page, 'Sign in to post').click();
  await submitSignIn(page, account);

  await expect(getText(page, /^You’ve already reviewed this/)).toBeVisible();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  expect(await fetchExperience(walk.id)).toMatchObject({ ratingAvg: 2 });
});

test('a 401 while posting leads to sign-in, and the review is then posted', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await openApp(page, `/experience/${walk.id}/review?stars=5`, { account });
  await getField(page, 'Your review').fill('Typed before the session ended.');
  await revokeSessionOnNextWrite(page, account);
  await getButton(page, 'Post review').click();

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await submitSignIn(page, account);

  await expect(getAverage(page)).toHaveAccessibleName('Rated 5.0 out of 5, 1 review');
  await expect(getEntry(page, 'Typed before the session ended.')).toBeVisible();
});

test('a review edited offline waits, and is sent after reconnecting', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await postReview(account, walk, { stars: 3, text: 'Fine.' });
  await openApp(page, `/experience/${walk.id}/review`, { account });
  await expect(getField(page, 'Your review')).toHaveValue('Fine.');
  const reconnect = await disconnectApi(page);
  await page.reload();

  await expect(getField(page, 'Your review')).toHaveValue('Fine.');
  await selectStars(page, 5);
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await reconnect();
  await expect(getAverage(page)).toHaveAccessibleName('Rated 5.0 out of 5, 1 review');
  await expect(getText(page, 'Waiting to send')).toBeHidden();
});

test('a refused review says why and keeps its text', async ({ page }) => {
  const [{ owner, walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await openApp(page, `/experience/${walk.id}/review?stars=4`, { account });
  await expect(getText(page, walk.title)).toBeVisible();
  await getField(page, 'Your review').fill('Written just too late.');
  await owner.api.call(endpoints.unpublishExperience, { params: { id: walk.id } });
  await getButton(page, 'Post review').click();

  await expect(getText(page, 'This is no longer available. Your text is kept.')).toBeVisible();
  await expect(getEntry(page, 'Written just too late.')).toBeVisible();
});

test('the form needs stars and counts an emoji as one of 1,000 characters', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await openApp(page, `/experience/${walk.id}/review?stars=6`, { account });
  await getField(page, 'Your review').fill('🙂'.repeat(1001));
  await getButton(page, 'Post review').click();
  await expect(getText(page, 'Choose from 1 to 5 stars.')).toBeVisible();
  await expect(getText(page, 'Use at most 1,000 characters.')).toBeVisible();

  await selectStars(page, 1);
  await getField(page, 'Your review').fill('🙂'.repeat(1000));
  await expect(getText(page, '1,000 / 1,000')).toBeVisible();
  await getButton(page, 'Post review').click();
  await expect(getAverage(page)).toHaveAccessibleName('Rated 1.0 out of 5, 1 review');
});

test('deleting a review removes it from the rating', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await postReview(account, walk, { stars: 3, text: 'Fine.' });
  await openApp(page, `/experience/${walk.id}/review`, { account });
  await getButton(page, 'Delete review').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getText(page, 'Review deleted')).toBeVisible();
  await expect(getText(page, 'No reviews yet')).toBeVisible();
  expect(await fetchExperience(walk.id)).toMatchObject({ ratingCount: 0 });
});

test('a hidden review tells its author why, and editing does not bring it back', async ({
  page,
}) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  const review = await postReview(account, walk, { stars: 1, text: 'Rude words.' });
  await hideTarget({ targetType: 'review', targetId: review.id });
  await openApp(page, `/experience/${walk.id}/reviews`, { account });
  await getButton(page, 'Edit your review').click();
  await getField(page, 'Your review').fill('Kinder words.');
  await getButton(page, 'Save changes').click();

  await expect(getEntry(page, 'Kinder words.')).toContainText('edited');
  await expect(getText(page, /^Reason: Offensive\./)).toBeVisible();
  expect(await fetchExperience(walk.id)).toMatchObject({ ratingCount: 0 });
});

test('the form of a hidden review does not say that it will be public', async ({ page }) => {
  const [{ walk }, account] = await Promise.all([publishWalk(), createListener()]);
  const review = await postReview(account, walk, { stars: 1, text: 'Rude words.' });
  await hideTarget({ targetType: 'review', targetId: review.id });
  await openApp(page, `/experience/${walk.id}/review`, { account });

  await expect(getText(page, 'A moderator hid your review')).toBeVisible();
  await expect(getText(page, /^It will be public/)).toBeHidden();
});

test('the owner cannot write a review', async ({ page }) => {
  const { owner, walk } = await publishWalk();
  await openApp(page, `/experience/${walk.id}/review`, { account: owner });
  await expect(getText(page, 'You can’t review your own experience.')).toBeVisible();
  await expect(getField(page, 'Your review')).toBeHidden();
});

test('markup in a review or a name shows as text', async ({ page }) => {
  const authorName = '<i>Eve</i> $t(common:back)';
  const [{ walk }, author] = await Promise.all([publishWalk(), createListener(authorName)]);
  await postReview(author, walk, { stars: 4, text: MARKUP });
  await openApp(page, `/experience/${walk.id}/reviews`);
  await expect(getText(page, MARKUP)).toBeVisible();
  await expect(getButton(page, `Report the review by ${authorName}`)).toBeVisible();
});

test('the list is newest first, and scrolling loads the next page', async ({ page }) => {
  const { walk } = await publishWalk();
  const authors = await Promise.all(Array.from({ length: 21 }, () => createListener()));
  for (const [index, author] of authors.entries()) {
    await postReview(author, walk, { stars: 4, text: `Review number ${index + 1}.` });
  }
  await openApp(page, `/experience/${walk.id}/reviews`);
  await expect(page.getByRole('article').first()).toContainText('Review number 21.');

  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getText(page, 'Review number 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 20_000 });
});
