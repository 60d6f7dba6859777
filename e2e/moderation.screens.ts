import { endpoints } from '@cobbletale/domain';

import {
  createListener,
  getEntry,
  hideTarget,
  postReview,
  publishWalk,
  signInModerator,
} from './community/steps';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { createAccount, getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

for (const language of ['en', 'es', 'fr'] as const) {
  test(`the queues and the report form in ${language}`, async ({ page }) => {
    const [{ owner, walk }, author, moderator] = await Promise.all([
      publishWalk(),
      createListener('Hugo Brandt'),
      signInModerator(),
    ]);
    const review = await postReview(author, walk, {
      stars: 1,
      text: 'Skip this and book my bus tour instead, half price all week.',
    });
    const target = { targetType: 'review', targetId: review.id } as const;
    await owner.api.call(endpoints.createReport, {
      body: { ...target, reason: 'other', note: 'The same advert is under three of my walks.' },
    });
    await moderator.api.call(endpoints.createReport, { body: { ...target, reason: 'wrong' } });
    await owner.api.call(endpoints.requestInstitution, {
      body: {
        name: 'Musée des Lanternes et de l’Éclairage Public',
        kind: 'museum',
        city: 'Lyon',
        evidence: 'lanternes.example/equipe',
      },
    });
    await hideTarget({ targetType: 'experience', targetId: walk.id });

    await openApp(page, '/moderation', { account: moderator, settings: { language } });
    for (const [index, queue] of ['open', 'hidden', 'institutions'].entries()) {
      await page.getByRole('tab').nth(index).click();
      await expect(
        getEntry(page, queue === 'open' ? author.displayName : owner.displayName).first(),
      ).toBeVisible();
      await captureScreen(page, `moderation-${queue}-${language}`);
    }
    await getEntry(page, owner.displayName).getByRole('button').first().click();
    await expect(page.getByRole('textbox')).toBeVisible();
    await captureScreen(page, `moderation-decline-${language}`);

    await openApp(page, `/experience/${walk.id}/report?reviewId=${review.id}`);
    await page.getByRole('radio').last().click();
    await captureScreen(page, `moderation-report-${language}`);
  });

  test(`an appeal in ${language}`, async ({ page, browser }) => {
    const [{ owner, walk }, moderator] = await Promise.all([
      publishWalk(createAccount()),
      signInModerator(),
    ]);
    const { id } = await moderator.api.call(endpoints.createReport, {
      body: { targetType: 'experience', targetId: walk.id, reason: 'copyright' },
    });
    await moderator.api.call(endpoints.hideReported, {
      params: { id },
      body: { note: 'The photo at stop 2 belongs to an agency.' },
    });
    await openApp(page, '/library?tab=creations', { account: owner, settings: { language } });
    await expect(getText(page, /belongs to an agency/)).toBeVisible();
    await captureScreen(page, `moderation-hidden-notice-${language}`);

    await openApp(page, `/experience/${walk.id}/appeal`);
    await page.getByRole('textbox').fill('I replaced the photo with my own.');
    await captureScreen(page, `moderation-appeal-${language}`);
    await page.getByRole('button').last().click();
    await page.waitForURL((url) => url.pathname === '/');

    const moderatorPage = await browser.newPage();
    await openApp(moderatorPage, '/moderation', { account: moderator, settings: { language } });
    await expect(getEntry(moderatorPage, walk.title)).toBeVisible();
    await captureScreen(moderatorPage, `moderation-appeal-case-${language}`);
    await moderatorPage.close();
  });
}

test('an empty queue and an unreachable one', async ({ page }) => {
  await page.route(`${getApiUrl()}/moderation/reports?state=open`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openApp(page, '/account', { account: await signInModerator() });
  await expect(getButton(page, 'Open reports')).toBeVisible();
  await captureScreen(page, 'account-moderator');
  await getButton(page, 'Open reports').click();
  await expect(getText(page, 'No open reports')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await disconnectApi(page);
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'moderation-offline');
});

test('hiding from Detail', async ({ page }) => {
  const [{ walk }, moderator] = await Promise.all([publishWalk(), signInModerator()]);
  await openApp(page, `/experience/${walk.id}`, { account: moderator });
  await getButton(page, 'Hide this experience').click();
  await page.getByRole('radio', { name: 'Copyright' }).click();
  await captureScreen(page, 'moderation-hide');
});

test('a listener who opens Moderation', async ({ page }) => {
  await openApp(page, '/moderation', { account: await createListener() });
  await expect(getText(page, 'For moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-refused');
});
