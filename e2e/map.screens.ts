import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { getMarker, getPlaceRows, HAYES_STREET, test } from './explore.support';
import { disconnectApi, getButton, openApp } from './support/app';
import { expect } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

test('the Map in a city', async ({ page }) => {
  await openApp(page, '/map', { position: HAYES_STREET });
  await expect(getMarker(page, /./).first()).toBeVisible();
  await captureScreen(page, 'map-pins');

  await page.getByRole('searchbox').fill('lode');
  const venueRow = getPlaceRows(page).filter({ hasText: 'Lodestar' });
  await expect(venueRow).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'map-places');

  await venueRow.click();
  await getMarker(page, alamoToHaight.title).click();
  await captureScreen(page, 'map-pin-card');
  await getMarker(page, '2 experiences start here').click();
  await captureScreen(page, 'map-same-spot');
});

test('the Map finds an experience', async ({ page }) => {
  await openApp(page, '/map', { position: HAYES_STREET });
  await expect(getMarker(page, /./).first()).toBeVisible();
  await page.getByRole('searchbox').fill('castro');
  await expect(getPlaceRows(page).first()).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'In this area' })).toBeVisible();
  await captureScreen(page, 'map-search-experiences');
});

test('the Map of the world', async ({ page, startCatalogue }) => {
  await openApp(page, '/map', { devSettings: { apiUrl: await startCatalogue([]) } });
  await expect(page.getByText('Nothing starts in this area')).toBeVisible();
  await captureScreen(page, 'map-world');
});

test('the Map offline', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/map', { position: HAYES_STREET });
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await captureScreen(page, 'map-offline');
});
