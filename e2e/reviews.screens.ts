import { endpoints } from '@cobbletale/domain';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { createListener, getAverage, hideTarget, postReview, publishWalk } from './community/steps';
import { disconnectApi, getButton, getField, getText, openApp } from './support/app';
import { getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const FLAGSHIP_PATH = `/experience/${alamoToHaight.id}`;

test('the list and a new review', async ({ page }) => {
  await openApp(page, `${FLAGSHIP_PATH}/reviews`);
  await expect(getAverage(page)).toBeVisible();
  await captureScreen(page, 'reviews-list');
  await getButton(page, 'Write a review').click();
  await captureScreen(page, 'reviews-form-guest');
});

test("a guest's review offline", async ({ page }) => {
  const reconnect = await disconnectApi(page);
  await openApp(page, `${FLAGSHIP_PATH}/review`);
  await getButton(page, 'Save for later').click();
  await captureScreen(page, 'reviews-form-offline');

  await page.getByRole('slider').click();
  await getButton(page, 'Save for later').click();
  await reconnect();
  await expect(getButton(page, /^Finish your review/)).toBeVisible();
  await captureScreen(page, 'reviews-draft-on-explore');
});

test('loading and offline', async ({ page }) => {
  const pattern = `${getApiUrl()}/experiences/*/reviews`;
  await page.route(pattern, () => undefined);
  await openApp(page, `${FLAGSHIP_PATH}/reviews`);
  await expect(getButton(page, 'Write a review')).toBeVisible();
  await captureScreen(page, 'reviews-loading');

  await page.route(pattern, (route) => route.abort());
  await disconnectApi(page);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'reviews-offline');
});

test('empty, waiting and refused', async ({ page }) => {
  const [{ owner, walk }, account] = await Promise.all([publishWalk(), createListener()]);
  await openApp(page, `/experience/${walk.id}/reviews`, { account });
  await expect(getText(page, 'No reviews yet')).toBeVisible();
  await captureScreen(page, 'reviews-empty');

  await getButton(page, 'Write a review').click();
  await page.getByRole('slider').click();
  await getField(page, 'Your review').fill('The second stop is worth the climb on its own.');
  const reconnect = await disconnectApi(page);
  await getButton(page, 'Post review').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await captureScreen(page, 'reviews-waiting');

  await owner.api.call(endpoints.unpublishExperience, { params: { id: walk.id } });
  await reconnect();
  await expect(getText(page, /Your text is kept\.$/).first()).toBeVisible();
  await captureScreen(page, 'reviews-refused');
});

for (const language of ['en', 'es', 'fr'] as const) {
  test(`a hidden review and the longest text in ${language}`, async ({ page }) => {
    const [{ walk }, account, other] = await Promise.all([
      publishWalk(),
      createListener(),
      createListener('Maximiliana Featherstonehaugh-Villanueva'),
    ]);
    await postReview(other, walk, {
      stars: 4,
      text: `${'W'.repeat(100)} ${'Long story. '.repeat(74)}`,
    });
    const review = await postReview(account, walk, {
      stars: 2,
      text: 'Not what I expected at all.',
    });
    await openApp(page, `/experience/${walk.id}/review?stars=3`, {
      account,
      settings: { language },
    });
    await expect(page.getByRole('textbox')).toHaveValue(review.text);
    await captureScreen(page, `reviews-form-edit-${language}`);

    await hideTarget({ targetType: 'review', targetId: review.id });
    await openApp(page, `/experience/${walk.id}/reviews`);
    await expect(page.getByRole('status')).toBeVisible();
    await captureScreen(page, `reviews-hidden-${language}`);
  });
}

test('the summary on Detail', async ({ page }) => {
  await openApp(page, FLAGSHIP_PATH);
  await expect(getAverage(page)).toBeVisible();
  await getButton(page, 'See all reviews').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-summary');
});
