import { endpoints } from '@cobbletale/domain';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { getButton, getText, moveTo } from './support/app';
import { expectAudioToAdvance, skipToStoryEnd } from './support/audio';
import { createAccount, createLogin, publishCopy, waitForMailLink } from './support/backend';
import { expect, test } from './support/fixtures';
import { getPointNear, startTour } from './support/tours';

test('a guest walks a whole route, signs up, verifies by mail and changes its average', async ({
  page,
  context,
}) => {
  test.slow();
  const stops = alamoToHaight.stops.map((stop) => ({
    ...stop,
    photos: [],
    position: { lat: -stop.position!.lat, lng: stop.position!.lng },
  }));
  const walk = await publishCopy(await createAccount(), alamoToHaight, { stops });
  const earlierReviewer = await createAccount({ isVerified: false });
  await earlierReviewer.api.call(endpoints.saveReview, {
    params: { id: walk.id },
    body: { stars: 5 },
  });

  await startTour(page, walk, {
    position: getPointNear(walk.stops[0]!, 100),
    settings: { autoPlay: true },
  });
  for (const stop of walk.stops) {
    await moveTo(page, getPointNear(stop, 10));
    await expectAudioToAdvance(page, stop);
    await skipToStoryEnd(page);
    await expect(getButton(page, 'Pause')).toBeHidden();
  }
  await expect(getText(page, 'You explored it all')).toBeVisible();
  await page.getByRole('slider', { name: 'Your rating' }).click({ position: { x: 190, y: 27 } });
  await getButton(page, 'Write a review').click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Worth every hill.');
  await getButton(page, 'Sign in to post').click();

  const login = createLogin();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(login.displayName);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(login.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(login.password);
  await getButton(page, 'Create account').click();

  const mailPage = await context.newPage();
  await mailPage.goto((await waitForMailLink(login.email, '/verify')).href);
  await mailPage.getByRole('button').click();
  await expect(mailPage.getByRole('heading')).toContainText(/verified|confirmed/i);
  await mailPage.close();

  await expect(getText(page, 'Worth every hill.')).toBeVisible();
  await expect(getText(page, '4.5')).toBeVisible();
});
