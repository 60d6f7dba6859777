import type { Page, Route } from '@playwright/test';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { piccoliNavigatori } from '../dev/demo/experiences/piccoliNavigatori';
import {
  chooseFilter,
  getCard,
  getCards,
  getLayoutTab,
  getMarker,
  getPlaceRows,
  HAYES_STREET,
  LISBON,
  listCardLabels,
  scrollResults,
  test,
} from './explore.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { getApiUrl } from './support/backend';
import { expect } from './support/fixtures';

const EMPTY_MESSAGE = 'No experiences here yet — create the first one';

async function expectEveryCardToMatch(page: Page, pattern: RegExp) {
  await expect(async () => {
    const labels = await listCardLabels(page);
    expect(labels.length).toBeGreaterThan(0);
    for (const label of labels) expect(label).toMatch(pattern);
  }).toPass({ timeout: 15_000 });
}

test('acceptance 1: an empty database shows the empty state with its create link', async ({
  page,
  startCatalogue,
}) => {
  await openApp(page, '/', {
    settings: { hasSeenOnboarding: false },
    devSettings: { apiUrl: await startCatalogue([]) },
  });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Not now').click();

  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();
  await getButton(page, 'Create an experience').click();
  await expect(page).toHaveURL(/create/);
});

test('acceptance 1: a new city shows the empty state above "Further away"', async ({ page }) => {
  await openApp(page, '/', { position: LISBON });

  await expect(getCards(page).first()).toBeVisible();
  await expect(getButton(page, 'Create an experience')).toBeVisible();
  const emptyState = await getText(page, EMPTY_MESSAGE).boundingBox();
  const furtherAway = await getText(page, 'Further away').boundingBox();
  expect(emptyState!.y).toBeLessThan(furtherAway!.y);
});

test('the nearest experience comes first, found from a rounded position', async ({ page }) => {
  const pendingRequest = page.waitForRequest(/\/experiences\?.*near=/);
  await openApp(page, '/', { position: HAYES_STREET });

  expect(new URL((await pendingRequest).url()).searchParams.get('near')).toBe('37.776,-122.431');
  await expect
    .poll(async () => (await listCardLabels(page))[0])
    .toMatch(
      new RegExp(
        `^${alamoToHaight.title}, Route, \\d+\\sminutes, 170\\smetres away, rated \\d\\.\\d`,
      ),
    );
  await expect(getCard(page, alamoToHaight).locator('img')).toHaveAttribute('src', /-small\.webp$/);
});

test('the type filter keeps only museum guides', async ({ page }) => {
  await openApp(page, '/', { position: HAYES_STREET });
  await page.getByRole('radio', { name: 'Museums' }).click();

  await expectEveryCardToMatch(page, /, Museum guide,/);
});

for (const { group, option, pattern, excluded } of [
  {
    group: 'Duration',
    option: '15 min',
    pattern: /, (\d|1[0-5])\sminutes,/,
    excluded: alamoToHaight,
  },
  { group: 'Made by', option: 'Official', pattern: /, Official/, excluded: alamoToHaight },
  {
    group: 'Made by',
    option: 'Community',
    pattern: /^(?!.*, Official)/,
    excluded: navigationMuseum,
  },
  { group: 'Language', option: 'Italiano', pattern: /, Italiano/, excluded: alamoToHaight },
]) {
  test(`the filter "${group}: ${option}" keeps only its matches`, async ({ page }) => {
    await openApp(page, '/', { position: HAYES_STREET });
    await expect(getCard(page, excluded)).toBeVisible();
    await chooseFilter(page, group, option);

    await expectEveryCardToMatch(page, pattern);
  });
}

test('the rating filter keeps only the well rated', async ({ page, startCatalogue }) => {
  const apiUrl = await startCatalogue([
    { title: 'Praised', ratingAvg: 4.8, ratingCount: 50 },
    { title: 'Middling', ratingAvg: 4.2, ratingCount: 50 },
  ]);
  await openApp(page, '/', { devSettings: { apiUrl } });
  await expect(getCards(page)).toHaveCount(2);
  await chooseFilter(page, 'Rating', '4.5+');

  await expectEveryCardToMatch(page, /^Praised/);
});

test('the list and map toggle keeps the search and the filters', async ({ page }) => {
  await openApp(page, '/', { position: HAYES_STREET });
  await page.getByRole('searchbox').fill('  LODESTAR musuem');
  await expect(getCards(page)).toHaveCount(2);
  await chooseFilter(page, 'Language', 'Italiano');

  await getLayoutTab(page, 'Map').click();
  await expect(getMarker(page, /./)).toHaveAccessibleName(
    new RegExp(`^${piccoliNavigatori.title}, \\d+\\smetres away$`),
  );
  await getLayoutTab(page, 'List').click();
  await expect(getCards(page)).toContainText(piccoliNavigatori.title);
});

test('a search with no match is announced, and offers "Clear filters"', async ({ page }) => {
  await openApp(page, '/', {
    position: HAYES_STREET,
    devSettings: { isScreenReaderEnabled: true },
  });
  await page.getByRole('radio', { name: 'Museums' }).click();
  await page.getByRole('searchbox').fill('100% "zzyzx" &|!:_');
  await expect(page.getByRole('log')).toContainText('Nothing matches');
  await getButton(page, 'Clear filters').click();

  await expect(getCard(page, alamoToHaight)).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a slow reply never replaces a newer one', async ({ page }) => {
  await openApp(page, '/', { position: HAYES_STREET });
  let slowRoute: Route | undefined;
  await page.route(/query=painted/, (route) => {
    slowRoute = route;
  });
  await page.getByRole('searchbox').fill('painted');
  await expect.poll(() => slowRoute !== undefined).toBe(true);
  await page.getByRole('searchbox').fill('piccoli');
  await expectEveryCardToMatch(page, /^Piccoli/);

  await slowRoute!.fulfill({ response: await slowRoute!.fetch() });
  await page.waitForTimeout(500);
  await expectEveryCardToMatch(page, /^Piccoli/);
});

test('a picked city takes the place of the position until "Near me"', async ({ page }) => {
  await openApp(page, '/', { position: LISBON });
  await getButton(page, 'Change city').click();
  await page.getByRole('searchbox', { name: 'Search a city' }).fill('san francisco');
  await getPlaceRows(page)
    .filter({ hasText: 'CA, United States' })
    .first()
    .click({ timeout: 60_000 });

  await expect(getText(page, 'In San Francisco')).toBeVisible();
  await expect(getCard(page, alamoToHaight)).toContainText('from centre');
  await getButton(page, 'Change city').click();
  await getButton(page, 'Near me').click();
  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();
});

test('without a position, a suggested city is kept after a relaunch', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Pick a city').click();
  await getButton(page, /^San Francisco/).click({ timeout: 60_000 });
  await expect(getText(page, 'In San Francisco')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'In San Francisco')).toBeVisible();
});

test('scrolling loads every page', async ({ page, startCatalogue }) => {
  const rows = Array.from({ length: 45 }, (_, index) => ({
    title: `Walk ${index + 1}`,
    startLat: LISBON.lat + index / 100,
    startLng: LISBON.lng,
  }));
  await openApp(page, '/', {
    position: LISBON,
    devSettings: { apiUrl: await startCatalogue(rows) },
  });
  await expect(getCard(page, { title: 'Walk 1' })).toBeVisible();

  await expect(async () => {
    await scrollResults(page, 5000);
    await expect(getCard(page, { title: 'Walk 45' })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

async function openAppWithDownload(page: Page) {
  await openApp(page, '/', { position: HAYES_STREET });
  await getCard(page, piccoliNavigatori).click();
  await getButton(page, /^Download/).click();
  await expect(getButton(page, /^Downloaded/)).toBeVisible();
  await getButton(page, 'Back').click();
}

test('the downloads show while the server hangs', async ({ page }) => {
  await openAppWithDownload(page);
  await page.route(`${getApiUrl()}/**`, () => undefined);
  await page.reload();

  await expect(getText(page, 'Still connecting…')).toBeVisible();
  await expect(getCards(page)).toContainText(piccoliNavigatori.title);
});

test('offline, the search runs over the downloads', async ({ page }) => {
  await openAppWithDownload(page);
  await disconnectApi(page);

  await page.getByRole('searchbox').fill('painted');
  await expect(getText(page, "You're offline — showing downloads")).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
  await page.getByRole('searchbox').fill(piccoliNavigatori.stops[0]!.title.toUpperCase());
  await expect(getCards(page)).toContainText(piccoliNavigatori.title);
});
