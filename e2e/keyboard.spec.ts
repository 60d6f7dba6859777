import type { Page } from '@playwright/test';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance, skipToStoryEnd } from './support/audio';
import { createAccount, publishCopy } from './support/backend';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 40;

async function pressWithKeyboard(page: Page, name: string) {
  const button = getButton(page, name);
  await expect(button).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await button.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(button).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a walk can be completed by keyboard alone', async ({ page }) => {
  const walk = await publishCopy(await createAccount(), alamoToHaight);
  await openApp(page, `/experience/${walk.id}`, { settings: { autoPlay: null } });
  await pressWithKeyboard(page, 'Start tour');
  await pressWithKeyboard(page, 'Ask me');
  await pressWithKeyboard(page, 'Stops');
  await page.getByRole('dialog').press('Escape');
  for (const stop of walk.stops) {
    await pressWithKeyboard(page, 'I’m here');
    await pressWithKeyboard(page, 'Play');
    await expectAudioToAdvance(page, stop);
    await skipToStoryEnd(page);
  }
  await expect(getText(page, 'You explored it all')).toBeVisible();
  await pressWithKeyboard(page, 'Not now');
  await pressWithKeyboard(page, 'Walk again');
  await expect(getText(page, '0 of 2 stops done')).toBeVisible();
});

test('a museum visit can be completed by keyboard alone', async ({ page }) => {
  const guide = await publishCopy(await createAccount(), navigationMuseum);
  await openApp(page, `/experience/${guide.id}`);
  await pressWithKeyboard(page, 'Start guide');
  for (const stop of guide.stops) {
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type(`${stop.number}\n`);
    await expectAudioToAdvance(page, stop);
    await skipToStoryEnd(page);
  }
  await expect(getText(page, 'You explored it all')).toBeVisible();
});
