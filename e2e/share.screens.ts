import { endpoints } from '@cobbletale/domain';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { editStops, publishGuide, requestPublication } from './share.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const PUBLIC_PATHS = {
  walk: `/e/${alamoToHaight.id}`,
  'walk-stop': `/e/${alamoToHaight.id}/2`,
  guide: `/e/${navigationMuseum.id}`,
  'guide-stop': `/e/${navigationMuseum.id}/12`,
  'no-stop': `/e/${navigationMuseum.id}/99`,
  'not-found': '/e/unknown',
};

for (const language of ['en', 'es', 'fr'] as const) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('public pages', async ({ page }) => {
      for (const [name, path] of Object.entries(PUBLIC_PATHS)) {
        await page.goto(getApiUrl() + path);
        await captureScreen(page, `share-page-${name}-${language}`);
      }
    });

    test('listening counts', async ({ page }) => {
      const { account, guide } = await publishGuide(3);
      for (const number of [1, 4, 4]) await fetch(`${getApiUrl()}/e/${guide.id}/${number}`);
      await openApp(page, `/create/${guide.id}/counts`, { account, settings: { language } });
      await expect(getText(page, guide.stops[0]!.title)).toBeVisible();
      await captureScreen(page, `share-counts-${language}`);
    });

    test('print kit', async ({ page }) => {
      const { account, guide } = await publishGuide(5);
      await openApp(page, `/experience/${guide.id}/print`, { account, settings: { language } });
      await expect(page.getByRole('radio')).toHaveCount(3);
      await captureScreen(page, `share-print-${language}`);
      await page.getByRole('tab').last().click();
      await page.getByRole('checkbox').nth(1).click();
      await captureScreen(page, `share-print-choose-${language}`);
    });
  });
}

test('print kit while loading, offline and unpublished', async ({ page }) => {
  const { account, guide } = await publishGuide(2);
  const experienceUrl = `${getApiUrl()}/experiences/${guide.id}`;
  await page.route(experienceUrl, () => {});
  await openApp(page, `/experience/${guide.id}/print`, { account });
  await expect(getText(page, 'Print kit')).toBeVisible();
  await captureScreen(page, 'share-print-loading');

  await page.unroute(experienceUrl);
  await page.reload();
  await expect(getText(page, 'Stop labels')).toBeVisible();
  const reconnect = await disconnectApi(page);
  await getButton(page, 'Print or share PDF').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'share-print-offline');

  await reconnect();
  await account.api.call(endpoints.unpublishExperience, { params: { id: guide.id } });
  await page.reload();
  await expect(getText(page, 'Publish it first')).toBeVisible();
  await captureScreen(page, 'share-print-unpublished');
});

test('stale labels', async ({ page }) => {
  const { account, guide } = await publishGuide(8);
  await editStops(account, guide.id, (stops) =>
    stops.slice(1).map((stop, index) => ({ ...stop, number: 101 + index })),
  );
  await requestPublication(page, account);
  await expect(getButton(page, 'Publish anyway')).toBeVisible();
  await captureScreen(page, 'share-stale-labels');
  await getButton(page, 'Publish anyway').click();
  await expect(getText(page, '7 labels on 2 sheets')).toBeVisible();
  await captureScreen(page, 'share-print-changed');
});

test('print kit with missing transcripts and unpublished changes', async ({ page }) => {
  const { account, guide } = await publishGuide(3);
  await editStops(account, guide.id, (stops) => stops.map((stop) => ({ ...stop, text: '' })));
  await account.api.call(endpoints.publishExperience, {
    params: { id: guide.id },
    body: { revision: 2 },
  });
  await editStops(account, guide.id, (stops) => stops.slice(1));
  await openApp(page, `/experience/${guide.id}/print`, { account });
  await page.getByRole('radio', { name: 'Large-print booklet' }).click();
  await expect(getText(page, '3 of 3 stops have no transcript')).toBeVisible();
  await expect(getText(page, 'Unpublished changes')).toBeVisible();
  await captureScreen(page, 'share-print-warnings');
});
