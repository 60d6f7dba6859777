import { decodeLabel, readPdfPages } from '../server/test/pdfReader';
import {
  downloadPdf,
  editStops,
  openCreationMenu,
  publishGuide,
  requestPublication,
} from './share.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';

/** Where Chromium's own audio controls have their play button. */
const PLAY_BUTTON_POSITION = { x: 28, y: 29 };

test("a printed label's code opens a page that plays its stop", async ({ page }) => {
  const { account, guide } = await publishGuide(2);
  const stop = guide.stops[1]!;
  await openCreationMenu(page, { account });
  await getButton(page, 'Print kit').click();
  const { pdf } = await downloadPdf(page);

  await page.goto((await decodeLabel(pdf, 1))!);
  const audio = page.locator('audio');
  await expect(audio).not.toHaveJSProperty('readyState', 0);
  await audio.click({ position: PLAY_BUTTON_POSITION });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(stop.title);
  await expect(audio).toHaveJSProperty('currentSrc', stop.audioUrl);
  await expect
    .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime))
    .toBeGreaterThan(0.3);
});

test('the print kit gives the chosen document on the chosen paper', async ({ page }) => {
  const { account, guide } = await publishGuide(2, 'Musée <b>"1/2"');
  await openApp(page, `/experience/${guide.id}/print`, { account });
  await page.getByRole('radio', { name: 'Entrance poster' }).click();
  await page.getByRole('tab', { name: 'Letter' }).click();

  const { fileName, pdf } = await downloadPdf(page);

  expect(fileName).toBe('Musée-b-1-2-poster-letter.pdf');
  expect(await readPdfPages(pdf)).toMatchObject([
    { height: 792, text: expect.stringContaining('Musée <b>"1/2"') },
  ]);
});

test('a failed download can be tried again', async ({ page }) => {
  const { account, guide } = await publishGuide(2);
  await openApp(page, `/experience/${guide.id}/print`, { account });
  await expect(getText(page, 'Stop labels')).toBeVisible();
  const reconnect = await disconnectApi(page);
  await getButton(page, 'Print or share PDF').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await reconnect();
  expect((await downloadPdf(page)).fileName).toBe('Harbour-instruments-labels-a4.pdf');
});

test('one small label can be printed alone', async ({ page }) => {
  const { account, guide } = await publishGuide(3);
  await openApp(page, `/experience/${guide.id}/print`, { account });
  await page.getByRole('tab', { name: '60×50 mm' }).click();
  await page.getByRole('tab', { name: 'Choose' }).click();
  await page.getByRole('checkbox', { name: 'Traverse board' }).click();
  const { pdf } = await downloadPdf(page);
  expect(await decodeLabel(pdf, 0, 'small')).toContain(`/e/${guide.id}/7`);
});

test('publishing says which labels will be wrong, then offers only those', async ({ page }) => {
  const { account, guide } = await publishGuide(3);
  await editStops(account, guide.id, ([first, second]) => [first!, { ...second!, number: 40 }]);
  await requestPublication(page, account);

  await expect(page.getByRole('dialog')).toContainText(
    /2 printed labels will be wrong.*4Chip log and sandglassBecomes 40.*7Traverse boardRemoved/,
  );
  expect((await fetchExperience(guide.id)).version).toBe(1);

  await getButton(page, 'Publish anyway').click();
  await expect(getText(page, 'Replaces label 4')).toBeVisible();
  await expect(getText(page, '1 label on 1 sheet')).toBeVisible();
  const { pdf } = await downloadPdf(page);
  expect(await decodeLabel(pdf, 0)).toContain(`/e/${guide.id}/40`);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a long list of stale labels keeps both buttons in view', async ({ page }) => {
    const { account, guide } = await publishGuide(8);
    await editStops(account, guide.id, (stops) => stops.slice(0, 2));
    await requestPublication(page, account);

    await expect(getButton(page, 'Publish anyway')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Keep editing')).toBeInViewport({ ratio: 1 });
  });

  test('Choose scrolls to the stops', async ({ page }) => {
    const { account, guide } = await publishGuide(3);
    await openApp(page, `/experience/${guide.id}/print`, { account });
    await page.getByRole('tab', { name: 'Choose' }).click();

    await expect(page.getByRole('checkbox').first()).toBeInViewport({ ratio: 1 });
  });

  test('publishing scrolls to the changed labels', async ({ page }) => {
    const { account, guide } = await publishGuide(3);
    await editStops(account, guide.id, (stops) => stops.slice(1));
    await requestPublication(page, account);
    await getButton(page, 'Publish anyway').click();

    await expect(getText(page, 'Take this label down')).toBeInViewport({ ratio: 1 });
  });
});
