import { disconnectApi, getButton, getText, moveTo, openApp } from './support/app';
import { expectAudioToAdvance, expectSilence, skipToStoryEnd } from './support/audio';
import { expect, test } from './support/fixtures';
import {
  fetchWalk,
  getPointNear,
  getScrubber,
  getStopRow,
  pauseAt,
  playFromStopList,
  startTour,
} from './support/tours';

test('acceptance 5: stop 1 is offered once to a listener 20 m from it', async ({ page }) => {
  const walk = await fetchWalk();
  const firstStop = walk.stops[0]!;
  await startTour(page, walk, { position: getPointNear(firstStop, 20) });
  await expect(page.getByRole('heading', { name: firstStop.title, exact: true })).toBeVisible();
  await expect(getText(page, 'You’ve arrived')).toBeVisible();
  await expectSilence(page);

  await getButton(page, 'Later').click();
  for (const distanceM of [40, 22, 18, 12]) {
    await moveTo(page, getPointNear(firstStop, distanceM));
    await expect(getText(page, `${distanceM} m west`)).toBeVisible();
  }
  await expect(getText(page, 'You’ve arrived')).toBeHidden();
});

test('acceptance 6: a route plays by manual selection when location is denied', async ({
  page,
}) => {
  const walk = await fetchWalk();
  await startTour(page, walk);
  await expect(getText(page, 'Location not allowed')).toBeVisible();
  await expect(page.getByLabel('Your position')).toHaveCount(0);

  await getButton(page, 'I’m here').click();
  await getButton(page, 'Play').click();
  await expectAudioToAdvance(page, walk.stops[0]);
  await playFromStopList(page, walk.stops[4]!);
  await expectAudioToAdvance(page, walk.stops[4]);
});

test('acceptance 12: Continue resumes stop 2 at 1:30 after the app is killed', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { position: getPointNear(walk.stops[1]!, 10) });
  await getButton(page, 'Play').click();
  await expectAudioToAdvance(page, walk.stops[1]);
  await pauseAt(page, 90);

  await openApp(page, '/');
  await getButton(page, /^Continue /).click();
  const { currentTime } = await expectAudioToAdvance(page, walk.stops[1]);
  expect(currentTime).toBeGreaterThanOrEqual(89.9);
  expect(currentTime).toBeLessThan(96);
});

test('an arrival during a story plays after it, at the same speed', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, {
    position: getPointNear(walk.stops[0]!, 5),
    settings: { autoPlay: null },
  });
  await getButton(page, 'Play automatically').click();
  await getButton(page, /^Speed/).click();
  await page.getByRole('radio', { name: '1.5×' }).click();

  await moveTo(page, getPointNear(walk.stops[1]!, 5));
  await expect(getText(page, 'Waiting for this story to end')).toBeVisible();
  await expectAudioToAdvance(page, walk.stops[0]);
  await skipToStoryEnd(page);
  expect(await expectAudioToAdvance(page, walk.stops[1])).toMatchObject({ playbackRate: 1.5 });
});

test('a stop that weak GPS missed is prompted and not played', async ({ page }) => {
  const walk = await fetchWalk();
  const firstStop = walk.stops[0]!;
  await startTour(page, walk, {
    position: getPointNear(firstStop, 200),
    settings: { autoPlay: true },
  });
  await moveTo(page, getPointNear(firstStop, 10), 70);
  await expect(getText(page, 'Weak GPS · within 70 m')).toBeVisible();
  await moveTo(page, getPointNear(firstStop, 130));
  await expect(getText(page, `You passed ${firstStop.title}. Play it?`)).toBeVisible();
  await expectSilence(page);
});

test('a story that fails to load keeps its position for Retry', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk);
  const reconnect = await disconnectApi(page);
  await playFromStopList(page, walk.stops[3]!);
  await expect(getText(page, 'This story didn’t load')).toBeVisible();
  await getScrubber(page).press('ArrowRight');
  await getScrubber(page).press('ArrowRight');
  await reconnect();
  await getButton(page, 'Retry').click();
  expect((await expectAudioToAdvance(page, walk.stops[3])).currentTime).toBeGreaterThanOrEqual(
    29.9,
  );
});

test('a tap on the scrubber seeks', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk);
  await playFromStopList(page, walk.stops[1]!);
  await expectAudioToAdvance(page, walk.stops[1]);
  await getScrubber(page).click();
  expect((await expectAudioToAdvance(page)).currentTime).toBeGreaterThan(
    walk.stops[1]!.audioSec / 2 - 2,
  );
});

test('a double tap on I’m here does not also press Play', async ({ page }) => {
  await startTour(page, await fetchWalk());
  await getButton(page, 'I’m here').dblclick({ position: { x: 300, y: 28 } });
  await expect(getButton(page, 'Play')).toBeEnabled();
  await expect(getText(page, 'You’ve arrived')).toBeVisible();
});

test('the now-playing bar controls the story from Explore', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { settings: { autoPlay: true } });
  await getButton(page, 'I’m here').click();
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  await expectAudioToAdvance(page, walk.stops[0]);
  await getButton(page, 'Pause').click();
  await expectSilence(page);
});

test('a paused story is closed from the bar in one tap, and can be continued', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { settings: { autoPlay: true } });
  await getButton(page, 'I’m here').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Close player').click();
  await expect(getText(page, 'Your place is saved.')).toBeVisible();
  await expect(getButton(page, /^Open player/)).toBeHidden();
  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a sample that was paused continues at its position after a restart', async ({ page }) => {
  const walk = await fetchWalk();
  const stop = walk.stops[1]!;
  await openApp(page, `/experience/${walk.id}`);
  await getStopRow(page, stop).click();
  await expectAudioToAdvance(page, stop);
  await pauseAt(page, 90);

  await openApp(page, `/experience/${walk.id}`);
  await getButton(page, 'Continue').click();
  expect((await expectAudioToAdvance(page, stop)).currentTime).toBeGreaterThanOrEqual(90);
});

test('a stop sampled from home leaves the walk to be started at stop 1', async ({ page }) => {
  const walk = await fetchWalk();
  await openApp(page, `/experience/${walk.id}`, { position: getPointNear(walk.stops[0]!, 2000) });
  await getStopRow(page, walk.stops[2]!).click();
  await expectAudioToAdvance(page, walk.stops[2]);
  await skipToStoryEnd(page);
  await expect(getText(page, `Next: ${walk.stops[3]!.title}`)).toBeVisible();
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Close player').click();
  await getButton(page, 'Start tour').click();
  await expect(getText(page, `Next: ${walk.stops[0]!.title}`)).toBeVisible();
});

test('a stop can be completed in silence by reading it', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { position: getPointNear(walk.stops[0]!, 5) });
  await getButton(page, 'Read').click();
  await expect(page.getByText('Hello, and welcome.')).toBeVisible();
  await getButton(page, 'Mark as read').click();
  await expect(getText(page, '1 of 8 stops done')).toBeVisible();
  await expectSilence(page);
});

test('Start alone takes the simulated walker from stop to stop', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, {
    settings: { autoPlay: true },
    devSettings: { locationSource: 'walker', paceFactor: 40 },
  });
  await expectAudioToAdvance(page, walk.stops[0]);
  await skipToStoryEnd(page);
  await expectAudioToAdvance(page, walk.stops[1]);
});
