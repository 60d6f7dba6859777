import type { Services } from '@/services/services';

import { BrowserMapView } from '../map/BrowserMapView';
import { inPagePush } from '../push/inPagePush';
import { walkerSource } from '../walker/walkerSource';
import { browserAlerts } from './browserAlerts';
import { createBrowserAudio } from './browserAudio';
import { createBrowserDevice } from './browserDevice';
import { createBrowserFiles } from './browserFiles';
import { createBrowserLocation } from './browserLocation';
import { browserPermissions } from './browserPermissions';
import { browserRecorder } from './browserRecorder';
import { browserSecrets } from './browserSecrets';
import { browserSharing } from './browserSharing';
import { browserTransport } from './browserTransport';
import { browserUncaughtErrors } from './browserUncaughtErrors';

export async function createBrowserServices(): Promise<Services> {
  return {
    transport: browserTransport,
    secrets: browserSecrets,
    files: await createBrowserFiles(),
    location: createBrowserLocation(walkerSource),
    audio: createBrowserAudio(),
    recorder: browserRecorder,
    alerts: browserAlerts,
    device: createBrowserDevice(),
    permissions: browserPermissions,
    sharing: browserSharing,
    uncaughtErrors: browserUncaughtErrors,
    MapView: BrowserMapView,
    push: inPagePush,
  };
}
