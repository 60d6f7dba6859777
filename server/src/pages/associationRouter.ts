import { getExperiencePath } from '@cobbletale/domain';
import { Router } from 'express';

import type { Settings } from '../settings';

/** The files by which iOS and Android let the app open share links. Each needs its app's ids. */
export function createAssociationRouter({
  iosAppId,
  androidPackage,
  androidCertSha256,
}: Settings): Router {
  const router = Router();
  if (iosAppId) {
    const details = [{ appIDs: [iosAppId], components: [{ '/': getExperiencePath('*') }] }];
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details } });
    });
  }
  if (androidPackage && androidCertSha256) {
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertSha256,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
