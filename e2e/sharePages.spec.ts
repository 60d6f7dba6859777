import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { getButton } from './support/app';
import { getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/screenAudit';

const getGuideUrl = () => `${getApiUrl()}/e/${navigationMuseum.id}`;
const getWalkUrl = () => `${getApiUrl()}/e/${alamoToHaight.id}`;

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the number box reports a missing stop, then opens a real one', async ({ page }) => {
    await page.goto(getGuideUrl());
    await page.getByLabel('Enter the number on the label').fill('99');
    await getButton(page, 'Open').click();
    await expect(page.getByRole('alert')).toHaveText('No stop 99');

    await page.getByLabel('Enter the number on the label').fill(' 012 ');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sextant');
  });

  test('a walk leads from stop to stop', async ({ page }) => {
    await page.goto(getWalkUrl());
    await page.getByRole('link', { name: 'Start listening' }).click();
    await page.getByRole('link', { name: 'Next stop' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(alamoToHaight.stops[1]!.title);
  });

  test('a quiz hides its answer until asked', async ({ page }) => {
    await page.goto(`${getGuideUrl()}/12`);
    await expect(page.locator('details p')).toBeHidden();
    await page.getByText('Show the answer').click();
    await expect(page.locator('details p')).toBeVisible();
  });

  test('a stop links to the same stop in the app', async ({ page }) => {
    await page.goto(`${getGuideUrl()}/12`);
    await expect(page.getByRole('link', { name: 'Open in Cobbletale' })).toHaveAttribute(
      'href',
      `cobbletale://e/${navigationMuseum.id}/12`,
    );
  });
});

test("a stop's page transfers under 30 kB with its styles and font", async ({ page }) => {
  await page.goto(`${getGuideUrl()}/12`);
  const transfers = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map(({ name, encodedBodySize }) => ({ name, encodedBodySize }));
  });
  const files = transfers.filter(({ name }) => !/\.(png|webp|mp3|m4a)$/.test(name));
  expect(files.map(({ name }) => name)).toContainEqual(expect.stringMatching(/\.woff2$/));
  expect(files.reduce((total, file) => total + file.encodedBodySize, 0)).toBeLessThan(30_000);
});

test('axe finds no violation on any public page', async ({ page }) => {
  const urls = [
    getWalkUrl(),
    `${getWalkUrl()}/2`,
    getGuideUrl(),
    `${getGuideUrl()}/12`,
    `${getGuideUrl()}/99`,
    `${getApiUrl()}/e/unknown`,
  ];
  for (const url of urls) {
    await page.goto(url);
    expect(await listAxeViolations(page), url).toEqual([]);
  }
});
