import { computeDestination, type Experience, type Stop } from '@cobbletale/domain';
import { expect, type Page } from '@playwright/test';

import { alamoToHaight } from '../../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../../dev/demo/experiences/navigationMuseum';
import { getButton, openApp, type AppOptions } from './app';
import { fetchExperience, getApiUrl } from './backend';

export const fetchWalk = () => fetchExperience(alamoToHaight.id);
export const fetchMuseum = () => fetchExperience(navigationMuseum.id);

/** A point `distanceM` east of `stop`. */
export function getPointNear(stop: Stop, distanceM: number) {
  return computeDestination({ lat: stop.lat!, lng: stop.lng! }, 90, distanceM);
}

export async function startTour(page: Page, experience: Experience, options?: AppOptions) {
  await openApp(page, `/experience/${experience.id}`, options);
  await getButton(page, /^Start (tour|guide)$/).click();
}

export function getStopRow(page: Page, { number, order, title }: Stop) {
  return page.getByRole('button', { name: `Play ${number ?? order + 1}. ${title}` });
}

export async function playFromStopList(page: Page, stop: Stop) {
  await getButton(page, 'Stops').click();
  await getStopRow(page, stop).click();
}

export async function pressKeys(page: Page, digits: string) {
  for (const digit of digits) await getButton(page, digit).click();
}

export function getScrubber(page: Page) {
  return page.getByRole('slider', { name: 'Position in the story' });
}

/** Pauses, and moves to `positionSec`, a multiple of 15, with the skip buttons. */
export async function pauseAt(page: Page, positionSec: number) {
  await getButton(page, 'Pause').click();
  while ((await getScrubber(page).getAttribute('aria-valuenow')) !== '0')
    await getButton(page, 'Back 15 seconds').click();
  for (let sec = 0; sec < positionSec; sec += 15)
    await getButton(page, 'Forward 15 seconds').click();
  await expect(getScrubber(page)).toHaveAttribute('aria-valuenow', String(positionSec));
}

export function getDetailUrl({ id }: Experience) {
  return `${getApiUrl()}/experiences/${id}`;
}
