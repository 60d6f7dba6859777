import type { Locator } from '@playwright/test';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { piccoliNavigatori } from '../dev/demo/experiences/piccoliNavigatori';
import { saveDraft } from './create.support';
import { dragMap, getMarker, getPlaceRows, HAYES_STREET, LISBON, test } from './explore.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { createAccount } from './support/backend';
import { expect } from './support/fixtures';

/** The first place search on a new database imports the world's cities. */
const PLACE_SEARCH = { timeout: 60_000 };

async function getLeftEdge(locator: Locator) {
  return (await locator.boundingBox())!.x;
}

test('a pin opens its card, which leads to the experience', async ({ page }) => {
  await openApp(page, '/map', { position: HAYES_STREET });
  await page.getByRole('radio', { name: 'Routes' }).click();
  await getButton(page, 'Show my position').click();
  await getMarker(page, alamoToHaight.title).click();

  await expect(page.getByTestId('pin-card')).toContainText(alamoToHaight.title);
  await page.getByTestId('pin-card').click();
  await expect(page).toHaveURL(new RegExp(`/experience/${alamoToHaight.id}`));
});

test('a cluster zooms in to its members, also across the antimeridian', async ({
  page,
  startCatalogue,
}) => {
  const apiUrl = await startCatalogue([
    { title: 'West of the line', startLat: -16.8, startLng: 179.998 },
    { title: 'East of the line', startLat: -16.8, startLng: -179.998 },
  ]);
  await openApp(page, '/map', { position: { lat: -17, lng: 179.9 }, devSettings: { apiUrl } });
  await getMarker(page, '2 experiences').click();

  await expect(getMarker(page, 'West of the line')).toBeInViewport();
  await expect(getMarker(page, 'East of the line')).toBeInViewport();
  expect(await getLeftEdge(getMarker(page, 'West of the line'))).toBeLessThan(
    await getLeftEdge(getMarker(page, 'East of the line')),
  );
});

test('a cluster lists the members that share a venue', async ({ page }) => {
  await openApp(page, '/map', { position: LISBON });
  await page.getByRole('searchbox').fill('lodestar');
  await getPlaceRows(page).filter({ hasText: 'San Francisco' }).click(PLACE_SEARCH);
  await getMarker(page, '2 experiences start here').click();

  await expect(page.getByRole('dialog')).toContainText(navigationMuseum.title);
  await page.getByRole('dialog').getByText(piccoliNavigatori.title).click();
  await expect(page).toHaveURL(new RegExp(`/experience/${piccoliNavigatori.id}`));
});

test('a place search moves the map to the city', async ({ page }) => {
  await openApp(page, '/map', { position: { lat: 48.137, lng: 11.575 } });
  const userMarker = page.getByRole('img', { name: 'Your position' });
  await expect(userMarker).toBeInViewport();

  await page.getByRole('searchbox').fill('東京');
  await expect(getPlaceRows(page).first()).toContainText('Tokyo', PLACE_SEARCH);
  await getPlaceRows(page).first().click();
  await expect(getButton(page, 'Show my position')).toBeVisible();
  await expect(userMarker).toBeHidden();

  await page.getByRole('searchbox').fill('München');
  await page.keyboard.press('Enter');
  await expect(userMarker).toBeInViewport();
});

test('a search prefers an experience in the area to a distant town of that name', async ({
  page,
  startCatalogue,
}) => {
  const apiUrl = await startCatalogue([
    { title: 'Castro by night', startLat: 37.76, startLng: -122.435 },
  ]);
  await openApp(page, '/map', { position: HAYES_STREET, devSettings: { apiUrl } });
  await expect(getMarker(page, 'Castro by night')).toBeVisible();
  const town = { kind: 'city', name: 'Castro', area: 'Brazil', lat: -24.8, lng: -50 };
  await page.route(`${apiUrl}/places?*`, (route) =>
    route.fulfill({ json: { items: [town], nextCursor: null } }),
  );
  await page.getByRole('searchbox').fill('Castro');
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('pin-card')).toContainText('Castro by night');
});

test('an empty area offers the nearest experience', async ({ page }) => {
  await openApp(page, '/map', { position: LISBON });
  await expect(getText(page, 'Nothing starts in this area')).toBeVisible();
  await getButton(page, 'Show nearest').click();

  await expect(getMarker(page, /./).first()).toBeInViewport();
});

test('"Show my position" offers Settings when location is denied', async ({ page }) => {
  await openApp(page, '/map', {
    devSettings: { locationSource: 'walker', locationAccess: 'denied' },
  });
  await getButton(page, 'Show my position').click();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('offline, the map is a drawing that pans and zooms', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/map', { position: HAYES_STREET });
  const scaleBar = page.getByRole('img', { name: 'Map scale' });
  const userMarker = page.getByRole('img', { name: 'Your position' });
  await expect(scaleBar).toHaveText(/^1\skm$/);

  await getButton(page, 'Zoom in').click();
  await expect(scaleBar).toHaveText(/^500\sm$/);
  const initialLeftEdge = await getLeftEdge(userMarker);
  await dragMap(page, -120, 0);
  await expect.poll(() => getLeftEdge(userMarker)).toBeLessThan(initialLeftEdge - 60);
});

test('offline, a long press on the drawing drops a pin', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  await openApp(page, `/create/${(await saveDraft(account)).id}/stops`, { account });
  await expect(page.getByTestId('map')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('img', { name: 'Map scale' })).toBeVisible();

  await page.getByTestId('map').click({ position: { x: 60, y: 60 }, delay: 1000 });
  await expect(page.getByRole('heading', { name: 'Stop 3' })).toBeVisible();
});
