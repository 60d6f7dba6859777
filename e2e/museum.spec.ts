import { disconnectApi, getButton, getText } from './support/app';
import { expectAudioToAdvance, expectSilence, skipToStoryEnd } from './support/audio';
import { expect, test } from './support/fixtures';
import { publishLargestGuide } from './support/largestGuide';
import { fetchMuseum, playFromStopList, pressKeys, startTour } from './support/tours';

/** Longer than the pause after which an unambiguous number starts by itself. */
const AUTO_START_WAIT_MS = 1500;

test('acceptance 7: 12 plays its stop, and 99 shows "No stop 99" while it plays on', async ({
  page,
}) => {
  const museum = await fetchMuseum();
  const sextant = museum.stops.find(({ number }) => number === 12)!;
  await startTour(page, museum);
  await pressKeys(page, '12');
  await expectAudioToAdvance(page, sextant);
  await expect(page.getByRole('heading', { name: sextant.title })).toBeVisible();

  await getButton(page, 'Keypad').click();
  await pressKeys(page, '99');
  await expect(getText(page, 'No stop 99')).toBeVisible();
  await expectAudioToAdvance(page, sextant);
});

test('a number does not start by itself over a playing story', async ({ page }) => {
  const museum = await fetchMuseum();
  await startTour(page, museum);
  await playFromStopList(page, museum.stops[0]!);
  await getButton(page, 'Keypad').click();
  await pressKeys(page, '12');
  await page.waitForTimeout(AUTO_START_WAIT_MS);
  await expect(getButton(page, 'Play stop 12')).toBeVisible();
});

test('with a screen reader, entries are announced, and only Play starts a story and focuses Pause', async ({
  page,
}) => {
  await startTour(page, await fetchMuseum(), { devSettings: { isScreenReaderEnabled: true } });
  await pressKeys(page, '99');
  await expect(page.getByRole('log')).toContainText('No stop 99');
  await getButton(page, 'Clear').click();
  await pressKeys(page, '12');
  await page.waitForTimeout(AUTO_START_WAIT_MS);
  await expectSilence(page);

  await getButton(page, 'Play stop 12').click();
  await expect(getButton(page, 'Pause')).toBeFocused();
});

test('a hardware keyboard enters 012 as 12', async ({ page }) => {
  await startTour(page, await fetchMuseum());
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('012\n');
  await expect(page.getByRole('heading', { name: 'Sextant' })).toBeVisible();
});

test('family mode asks the quiz after a story, and the keypad then returns', async ({ page }) => {
  const museum = await fetchMuseum();
  const { quiz } = museum.stops[0]!;
  await startTour(page, museum);
  await playFromStopList(page, museum.stops[0]!);
  await page.getByRole('switch', { name: 'Family mode' }).click();
  await expect(page.getByText(/quizzes are on\. Disconnect headphones/).first()).toBeVisible();
  await expectAudioToAdvance(page);
  await skipToStoryEnd(page);

  await page.getByRole('radio', { name: quiz!.options[quiz!.answerIndex], exact: true }).click();
  await expect(getText(page, 'That’s right!')).toBeVisible();
  await getButton(page, 'Carry on').click();
  await expect(getButton(page, 'Clear')).toBeVisible();
});

test('a photo opens full screen with its caption, and zooms', async ({ page }) => {
  const museum = await fetchMuseum();
  const { photoCaptions } = museum.stops[0]!;
  await startTour(page, museum);
  await playFromStopList(page, museum.stops[0]!);
  await getButton(page, `Enlarge picture: ${photoCaptions[0]}`).click();
  await getButton(page, 'Next picture').click();
  await getButton(page, 'Zoom in').click();
  const photo = page.getByRole('img', { name: photoCaptions[1] });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('a double tap on Play stop does not also leave the story', async ({ page }) => {
  await startTour(page, await fetchMuseum());
  await pressKeys(page, '1');
  await getButton(page, 'Play stop 1').dblclick({ delay: 60 });
  await expectAudioToAdvance(page);
  await expect(getButton(page, 'Enter another number')).toBeVisible();
});

test('a double tap on Keypad or Read does not press the next screen’s button', async ({ page }) => {
  const museum = await fetchMuseum();
  await startTour(page, museum);
  await playFromStopList(page, museum.stops[1]!);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Keypad').dblclick({ delay: 60 });
  await pressKeys(page, '1');
  await getButton(page, 'Read').dblclick({ delay: 60 });
  await expect(getButton(page, `Play ${museum.stops[0]!.title}`)).toBeVisible();
  await expectSilence(page);
});

test('with "Read instead of listening", a number opens the transcript in silence', async ({
  page,
}) => {
  await startTour(page, await fetchMuseum());
  await page.getByRole('switch', { name: 'Read instead of listening' }).click();
  await pressKeys(page, '12');
  await expect(getButton(page, 'Mark as read')).toBeVisible();
  await expectSilence(page);
});

test('a story that fails offline names the cause, and Retry restores its picture', async ({
  page,
}) => {
  const museum = await fetchMuseum();
  const stop = museum.stops[4]!;
  await startTour(page, museum);
  const reconnect = await disconnectApi(page);
  await playFromStopList(page, stop);
  await expect(page.getByText(/^No connection, and it isn’t downloaded/)).toBeVisible();
  await reconnect();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: stop.photoCaptions[0] })).toBeVisible();
});

test('ending early asks for a review once', async ({ page }) => {
  async function endTour() {
    await getButton(page, 'Stops').click();
    await getButton(page, 'End visit').click();
    await expect(getText(page, '1 of 8')).toBeVisible();
  }
  await startTour(page, await fetchMuseum());
  await pressKeys(page, '1');
  await getButton(page, 'Read').click();
  await getButton(page, 'Mark as read').click();
  await endTour();
  await getButton(page, 'Not now').click();

  await getButton(page, 'Continue').click();
  await endTour();
  await expect(getText(page, 'How was your visit?')).toBeHidden();
});

test('the last stop of a 999-stop guide plays by its number', async ({ page }) => {
  await startTour(page, await publishLargestGuide());
  await pressKeys(page, '999');
  await expectAudioToAdvance(page);
  await expect(page.getByRole('heading', { name: 'Exhibit 999' })).toBeVisible();
});
