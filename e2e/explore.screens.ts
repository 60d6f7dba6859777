import {
  getCards,
  getLayoutTab,
  getMarker,
  getPlaceRows,
  HAYES_STREET,
  LISBON,
  test,
} from './explore.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { expect } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const SEARCH_URL = /\/experiences(\?|$)/;

test('Explore with results', async ({ page }) => {
  await openApp(page, '/', { position: HAYES_STREET });
  await expect(getCards(page).first()).toBeVisible();
  await captureScreen(page, 'explore-list');

  await getLayoutTab(page, 'Map').click();
  await expect(getMarker(page, /./).first()).toBeVisible();
  await captureScreen(page, 'explore-map');

  await getLayoutTab(page, 'List').click();
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Official' }).click();
  await captureScreen(page, 'explore-filters');

  await getButton(page, 'Show results').click();
  await page.getByRole('searchbox').fill('zzyzx');
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'explore-no-match');
});

test('Explore in a new city', async ({ page }) => {
  await openApp(page, '/', { position: LISBON });
  await expect(getText(page, 'Further away')).toBeVisible();
  await captureScreen(page, 'explore-new-city');

  await getButton(page, 'Change city').click();
  await expect(getText(page, 'Cities to explore')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'explore-city-picker');
  await page.getByRole('searchbox').fill('roma');
  await expect(getPlaceRows(page).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'explore-city-matches');
});

test('Explore without results', async ({ page }) => {
  await page.route(SEARCH_URL, () => undefined);
  await openApp(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'explore-loading');

  const error = { code: 'internal', message: 'Internal error' };
  await page.route(SEARCH_URL, (route) => route.fulfill({ status: 500, json: { error } }));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'explore-error');

  await page.unroute(SEARCH_URL);
  await disconnectApi(page);
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Nothing downloaded')).toBeVisible();
  await captureScreen(page, 'explore-offline');
});

for (const { language, filtersLabel } of [
  { language: 'es', filtersLabel: 'Filtros' },
  { language: 'fr', filtersLabel: 'Filtres' },
] as const) {
  test(`Explore with the longest text in ${language}`, async ({ page }) => {
    await page.route(SEARCH_URL, async (route) => {
      const { items } = await (await route.fetch()).json();
      const longest = {
        ...items[0],
        title:
          'Everything That Happened Between the Harbour and the Hill, Told by Its Neighbours'.slice(
            0,
            80,
          ),
        city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
        official: true,
        exclusive: true,
        ratingCount: 12_345,
        durationMin: 185,
      };
      await route.fulfill({ json: { items: [longest, ...items.slice(1)], nextCursor: null } });
    });
    await openApp(page, '/', { settings: { language } });
    await expect(getCards(page).first()).toBeVisible();
    await captureScreen(page, `explore-longest-${language}`);
    await getButton(page, filtersLabel).click();
    await captureScreen(page, `explore-filters-${language}`);
  });
}
