import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../test/testServer';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  iosAppId: 'ABCDE12345.app.cobbletale',
  androidPackage: 'app.cobbletale',
  androidCertSha256: [FINGERPRINT],
});
afterAll(server.close);

describe('the association files', () => {
  it('give share links to the iOS app', async () => {
    expect(await (await fetch(server.url + APPLE_PATH)).json()).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.app.cobbletale'], components: [{ '/': '/e/*' }] }],
      },
    });
  });

  it('give links to the Android app', async () => {
    expect(await (await fetch(server.url + ANDROID_PATH)).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.cobbletale',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it("are absent without the apps' ids", async () => {
    const { url, close } = await startTestServer();
    onTestFinished(close);
    const responses = await Promise.all(
      [APPLE_PATH, ANDROID_PATH].map((path) => fetch(url + path)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });
});
