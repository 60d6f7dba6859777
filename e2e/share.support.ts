import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { endpoints, type DraftStop } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { getButton, openApp, type AppOptions } from './support/app';
import { createAccount, publishCopy, type Account } from './support/backend';

/** A new account's copy of the demo museum's first stops, numbered 1, 4, 7, 10 and so on. */
export async function publishGuide(stopCount: number, title = 'Harbour instruments') {
  const account = await createAccount();
  const stops = navigationMuseum.stops.slice(0, stopCount).map((stop) => ({ ...stop, photos: [] }));
  return { account, guide: await publishCopy(account, navigationMuseum, { title, stops }) };
}

export async function editStops(
  { api }: Account,
  id: string,
  edit: (stops: DraftStop[]) => DraftStop[],
) {
  const draft = await api.call(endpoints.getDraft, { params: { id } });
  const body = { ...draft, stops: edit(draft.stops), writeId: randomUUID() };
  await api.call(endpoints.saveDraft, { params: { id }, body });
}

export async function openCreationMenu(page: Page, options: AppOptions) {
  await openApp(page, '/library?tab=creations', options);
  await getButton(page, /^Options for/).click();
}

export async function requestPublication(page: Page, account: Account) {
  await openCreationMenu(page, { account });
  await getButton(page, 'Publish changes').click();
  await page.waitForURL('**/preview');
  await getButton(page, 'Publish changes').click();
}

export async function downloadPdf(page: Page) {
  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Print or share PDF').click();
  const download = await downloadStarted;
  return { fileName: download.suggestedFilename(), pdf: await readFile(await download.path()) };
}
