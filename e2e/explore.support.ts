import type { Page } from '@playwright/test';

import { startScratchBackend } from '../dev/stack/scratchBackend';
import { insertPublishedRows, type GeneratedExperience } from '../server/test/experienceRows';
import { getButton } from './support/app';
import { test as base } from './support/fixtures';

/** A block east of Alamo Square. */
export const HAYES_STREET = { lat: 37.77589, lng: -122.43111 };
export const LISBON = { lat: 38.7223, lng: -9.1393 };

/** `startCatalogue` starts a server that has only `rows`, and resolves with its address. */
export const test = base.extend<{
  startCatalogue: (rows: GeneratedExperience[]) => Promise<string>;
}>({
  startCatalogue: async ({ page }, runTest) => {
    const backend = await startScratchBackend();
    await runTest(async (rows) => {
      await insertPublishedRows(backend.db, rows);
      return backend.url;
    });
    await page.close();
    await backend.close();
  },
});

export function getCards(page: Page) {
  return page.getByTestId('experience-card').filter({ visible: true });
}

export function getCard(page: Page, { title }: { title: string }) {
  return getCards(page).filter({ has: page.getByText(title, { exact: true }) });
}

/** In screen order. The list recycles its views, so document order says nothing. */
export function listCardLabels(page: Page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((card) => card.ariaLabel),
  );
}

/** A string matches part of the label, because a pin's title is followed by its distance. */
export function getMarker(page: Page, name: string | RegExp) {
  return page.getByTestId('map').getByRole('button', { name });
}

export function getLayoutTab(page: Page, name: 'List' | 'Map') {
  return page.getByRole('tablist').filter({ hasText: 'List' }).getByRole('tab', { name });
}

export function getPlaceRows(page: Page) {
  return page.getByTestId('place-results').getByRole('button');
}

export async function chooseFilter(page: Page, groupName: string, optionName: string) {
  await getButton(page, /^Filters/).click();
  await page
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name: optionName })
    .click();
  await getButton(page, 'Show results').click();
}

export async function dragMap(page: Page, shiftX: number, shiftY: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2 - shiftX / 2, height / 2 - shiftY / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + shiftX / 2, height / 2 + shiftY / 2, { steps: 6 });
  // A pause before the release keeps the map from coasting.
  await page.waitForTimeout(150);
  await page.mouse.up();
}

export function scrollResults(page: Page, distance: number) {
  return page.getByTestId('result-list').evaluate((list, top) => {
    const scroller = [list, ...list.children].find(
      (element) => element.scrollHeight > element.clientHeight,
    );
    if (scroller) scroller.scrollTop += top;
  }, distance);
}
