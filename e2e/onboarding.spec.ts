import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { getCard } from './explore.support';
import { getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { expect, test } from './support/fixtures';

const FRESH_INSTALL = {
  settings: { hasSeenOnboarding: false, autoPlay: null },
  devSettings: { locationSource: 'walker' },
} as const;

test('three panels and a location prompt that can be skipped are shown once', async ({ page }) => {
  await openApp(page, '/', FRESH_INSTALL);
  for (const [heading, button] of [
    ['Stories where they happened', 'Next'],
    ['A museum guide in your pocket', 'Next'],
    ['Tell the stories only you know', 'Get started'],
    ['Hear what’s around you', 'Not now'],
  ] as const) {
    await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
    await getButton(page, button).click();
  }

  await expect(getText(page, 'Best rated')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Best rated')).toBeVisible();
});

test('a first-time visitor hears a nearby story after five taps', async ({ page }) => {
  await openApp(page, '/', FRESH_INSTALL);
  await getButton(page, 'Skip').click();
  await getButton(page, 'Allow location').click();
  await getCard(page, alamoToHaight).click();
  await getButton(page, 'Start tour').click();
  await getButton(page, 'Play automatically').click();

  await expectAudioToAdvance(page);
});

test('a shared link on a fresh install lands on its experience', async ({ page }) => {
  await openApp(page, `/experience/${alamoToHaight.id}`, FRESH_INSTALL);

  await expect(page.getByRole('heading', { name: alamoToHaight.title })).toBeVisible();
  await expect(getButton(page, 'Start tour')).toBeVisible();
});

test('onboarding does not interrupt a visit that began from a label', async ({ page }) => {
  await openApp(page, `/e/${navigationMuseum.id}/12`, FRESH_INSTALL);
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});
