import { randomUUID } from 'node:crypto';

import { es } from '@/i18n/locales/es';
import { fr } from '@/i18n/locales/fr';

import { disconnectApi, getButton, getText, moveTo, openApp } from './support/app';
import { expectAudioToAdvance, skipToStoryEnd } from './support/audio';
import { test } from './support/fixtures';
import { publishLargestGuide } from './support/largestGuide';
import { captureScreen } from './support/screenAudit';
import {
  fetchMuseum,
  fetchWalk,
  getDetailUrl,
  getPointNear,
  pauseAt,
  playFromStopList,
  pressKeys,
  startTour,
} from './support/tours';

test('Experience Detail', async ({ page }) => {
  const walk = await fetchWalk();
  await openApp(page, `/experience/${walk.id}`, { position: getPointNear(walk.stops[0]!, 350) });
  await getButton(page, 'Start tour').waitFor();
  await captureScreen(page, 'detail-walk');
  await page.getByRole('button', { name: /^Play 3\./ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-stops');
  await openApp(page, `/experience/${(await fetchMuseum()).id}`);
  await getButton(page, 'Start guide').waitFor();
  await captureScreen(page, 'detail-museum');
});

test('Experience Detail without content', async ({ page }) => {
  const walk = await fetchWalk();
  await openApp(page, `/experience/${randomUUID()}`);
  await getButton(page, 'Go to Explore').waitFor();
  await captureScreen(page, 'detail-unavailable');
  await page.route(getDetailUrl(walk), () => undefined);
  await openApp(page, `/experience/${walk.id}`);
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'detail-loading');
  await page.route(getDetailUrl(walk), (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'detail-offline');
  await openApp(page, '/no-such-page');
  await getButton(page, 'Go to Explore').waitFor();
  await captureScreen(page, 'unknown-link');
});

test('a walk', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, {
    position: getPointNear(walk.stops[0]!, 20),
    settings: { autoPlay: null },
  });
  await captureScreen(page, 'player-first-start');
  await getButton(page, 'Ask me').click();
  await captureScreen(page, 'player-arrived');
  await getButton(page, 'Play').click();
  await getButton(page, 'Forward 15 seconds').click();
  await captureScreen(page, 'player-playing');
  await getButton(page, /^More about this stop/).click();
  await captureScreen(page, 'player-callout-sheet');
  await getButton(page, 'Close').click();
  await getButton(page, 'Transcript').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'player-transcript');
  await page.getByRole('radio', { name: 'Redwood' }).click();
  await captureScreen(page, 'player-callouts');
  await getButton(page, /^Enlarge picture/)
    .first()
    .click();
  await captureScreen(page, 'player-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Mark as read').click();
  await moveTo(page, getPointNear(walk.stops[1]!, 95));
  await captureScreen(page, 'player-walking');
  await getButton(page, 'Stops').click();
  await captureScreen(page, 'player-stop-list');
  await getButton(page, 'Close').click();
  for (const stop of walk.stops.slice(1)) {
    await playFromStopList(page, stop);
    await expectAudioToAdvance(page);
    await skipToStoryEnd(page);
    await getButton(page, 'Pause').waitFor({ state: 'hidden' });
  }
  await page.getByRole('slider', { name: 'Your rating' }).click({ position: { x: 190, y: 20 } });
  await captureScreen(page, 'player-finish');
});

test('a walk that goes wrong', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk);
  await getText(page, 'Location not allowed').waitFor();
  await captureScreen(page, 'player-denied');
  const reconnect = await disconnectApi(page);
  await playFromStopList(page, walk.stops[4]!);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'player-audio-failed');
  await getButton(page, 'Map').click();
  await captureScreen(page, 'player-offline-map');
  await reconnect();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'player-bar');
});

test('a walk on weak GPS', async ({ page }) => {
  const walk = await fetchWalk();
  const firstStop = walk.stops[0]!;
  await startTour(page, walk, { position: getPointNear(firstStop, 200) });
  await getButton(page, 'Keep streaming').click();
  await moveTo(page, getPointNear(firstStop, 10), 70);
  await getText(page, 'Weak GPS · within 70 m').waitFor();
  await captureScreen(page, 'player-weak-gps');
  await getText(page, `Are you at ${firstStop.title}?`).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'player-nearby');
  await moveTo(page, getPointNear(firstStop, 130));
  await getText(page, 'Behind you').waitFor();
  await captureScreen(page, 'player-passed');
  await disconnectApi(page);
  await playFromStopList(page, walk.stops[4]!);
  await getText(page, 'This story didn’t load').waitFor();
  await getButton(page, 'Map').click();
  await captureScreen(page, 'player-offer-with-story');
  await getButton(page, 'Later').click();
  await page.getByRole('img', { name: /^Map scale/ }).waitFor();
  await captureScreen(page, 'player-offline-position');
});

test('a walk left in the middle of a story', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { position: getPointNear(walk.stops[1]!, 10) });
  await getButton(page, 'Play').click();
  await moveTo(page, getPointNear(walk.stops[2]!, 10));
  await getText(page, 'Waiting for this story to end').waitFor();
  await pauseAt(page, 90);
  await captureScreen(page, 'player-waiting-stop');
  await getButton(page, /^Speed/).click();
  await captureScreen(page, 'player-speed');
  await openApp(page, `/experience/${walk.id}`);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'detail-continue');
});

test('an arrival behind the transcript, then Detail offline', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk, { position: getPointNear(walk.stops[1]!, 10) });
  await getButton(page, 'Read').click();
  await moveTo(page, getPointNear(walk.stops[2]!, 10));
  await page.getByRole('button', { name: `Open player: ${walk.stops[2]!.title}` }).waitFor();
  await captureScreen(page, 'transcript-arrival');
  await getButton(page, 'Close').click();
  await getButton(page, 'Minimise player').click();
  await disconnectApi(page);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await page.getByText(/^Not downloaded/).waitFor();
  await captureScreen(page, 'detail-not-downloaded');
});

test('a museum guide', async ({ page }) => {
  await startTour(page, await fetchMuseum(), {
    settings: { familyMode: true },
    devSettings: { isScreenReaderEnabled: true },
  });
  await captureScreen(page, 'keypad-empty');
  await pressKeys(page, '99');
  await captureScreen(page, 'keypad-missing');
  await getButton(page, 'Clear').click();
  await pressKeys(page, '12');
  await captureScreen(page, 'keypad-match');
  await getButton(page, 'Play stop 12').click();
  await captureScreen(page, 'keypad-story');
  await getButton(page, 'Keypad').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'keypad-with-story');
  await getButton(page, 'Play').click();
  await expectAudioToAdvance(page);
  await skipToStoryEnd(page);
  await getButton(page, /^Family quiz/).waitFor();
  await captureScreen(page, 'keypad-quiz-bar');
  await getButton(page, /^Family quiz/).click();
  await captureScreen(page, 'keypad-quiz');
  await getButton(page, 'Carry on').click();
  await captureScreen(page, 'keypad-next-stop');
  await getButton(page, 'Minimise player').click();
  await captureScreen(page, 'detail-running');
  await getButton(page, 'Return to guide').click();
  await getButton(page, 'Stops').click();
  await captureScreen(page, 'keypad-stop-list');
  await getButton(page, 'End visit').click();
  await captureScreen(page, 'player-finish-partial');
});

test('a museum guide read in the largest text', async ({ page }) => {
  await startTour(page, await fetchMuseum(), {
    settings: { prefersReading: true, transcriptFontSize: 30 },
  });
  await pressKeys(page, '1');
  await captureScreen(page, 'keypad-reading');
  await getButton(page, 'Read stop 1').click();
  await captureScreen(page, 'transcript-largest-text');
  await getText(page, 'Look for').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transcript-largest-callout');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'transcript-largest-quiz');
});

test('the largest guide', async ({ page }) => {
  await openApp(page, `/experience/${(await publishLargestGuide()).id}`);
  await getButton(page, 'Start guide').waitFor();
  await captureScreen(page, 'largest-detail');
  await getButton(page, 'Start guide').click();
  await pressKeys(page, '1');
  await captureScreen(page, 'largest-keypad');
  await getButton(page, 'Play stop 1').click();
  await captureScreen(page, 'largest-story');
  await getButton(page, 'Transcript').click();
  await captureScreen(page, 'largest-transcript');
  await getButton(page, 'Mark as read').click();
  await pressKeys(page, '50');
  await getButton(page, 'Play stop 50').click();
  await captureScreen(page, 'largest-plain-stop');
});

for (const [language, { experience, player }] of [
  ['es', es],
  ['fr', fr],
] as const) {
  test(`a walk in ${language}`, async ({ page }) => {
    await openApp(page, `/experience/${(await fetchWalk()).id}`, { settings: { language } });
    await getButton(page, experience.startTour).waitFor();
    await captureScreen(page, `detail-${language}`);
    await getButton(page, experience.startTour).click();
    await captureScreen(page, `player-denied-${language}`);
    await getButton(page, player.imHere).click();
    await captureScreen(page, `player-arrived-${language}`);
    await getButton(page, player.play).click();
    await captureScreen(page, `player-playing-${language}`);
    await skipToStoryEnd(page);
    await getButton(page, player.imHere).waitFor();
    await getButton(page, player.stops).click();
    await getButton(page, player.endTour).click();
    await captureScreen(page, `player-finish-${language}`);
    await openApp(page, `/experience/${(await fetchMuseum()).id}`);
    await getButton(page, experience.startGuide).click();
    await pressKeys(page, '99');
    await captureScreen(page, `keypad-${language}`);
    await getButton(page, player.keypad.clear).click();
    await captureScreen(page, `keypad-empty-${language}`);
  });
}
