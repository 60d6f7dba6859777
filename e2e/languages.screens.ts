import { PHOTO_PATH, saveDraft } from './create.support';
import { getMarker } from './explore.support';
import { openApp } from './support/app';
import { createAccount } from './support/backend';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

for (const language of ['es', 'fr'] as const) {
  test(`the screens that no feature captures in ${language}`, async ({ page }) => {
    const account = await createAccount();
    const photo = await account.api.upload(PHOTO_PATH);
    const { id, stops } = await saveDraft(account, [
      { title: 'The Crane', photoUrls: [photo.url] },
      { title: 'The Jam Factory' },
    ]);
    const stopPath = `/create/${id}/stop/${stops[0]!.id}`;
    const pathsByName = {
      'create-start': '/create',
      'create-details': `/create/${id}`,
      'create-language': `/create/${id}/language`,
      'create-map': `/create/${id}/map`,
      'create-venue': `/create/${id}/venue`,
      'create-counts': `/create/${id}/counts`,
      'create-callouts': `${stopPath}/callouts`,
      'create-directions': `${stopPath}/directions`,
      'create-photos': `${stopPath}/photos`,
      'create-quiz': `${stopPath}/quiz`,
      'library-creations': '/library?tab=creations',
      'library-favourites': '/library?tab=favourites',
      'library-progress': '/library?tab=progress',
      'explore-city': '/city',
      map: '/map',
    };
    for (const [name, path] of Object.entries(pathsByName)) {
      await openApp(page, path, { account, settings: { language } });
      await page.getByRole('button').first().waitFor();
      if (name === 'map') await getMarker(page, /./).first().waitFor();
      await captureScreen(page, `language-${language}-${name}`);
    }
  });
}
