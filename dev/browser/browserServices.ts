import type { FileStore } from '@/services/files';
import type { Services } from '@/services/services';
import type { Transport } from '@/services/transport';

import { BrowserMapView } from '../map/BrowserMapView';
import { inPagePush } from '../push/inPagePush';
import { applyNetworkSwitches } from '../switches/networkSwitches';
import { walkerSource } from '../walker/walkerSource';
import { browserAlerts } from './browserAlerts';
import { createBrowserAudio } from './browserAudio';
import { createBrowserDevice } from './browserDevice';
import { createBrowserLocation } from './browserLocation';
import { browserPermissions } from './browserPermissions';
import { createBrowserRecorder } from './browserRecorder';
import { browserSecrets } from './browserSecrets';
import { browserSharing } from './browserSharing';
import { browserUncaughtErrors } from './browserUncaughtErrors';
import { devSettings } from './devSettings';

export function createBrowserServices(transport: Transport, files: FileStore): Services {
  return {
    ...applyNetworkSwitches(devSettings, {
      transport,
      files,
      audio: createBrowserAudio(),
    }),
    secrets: browserSecrets,
    location: createBrowserLocation(walkerSource),
    recorder: createBrowserRecorder(files),
    alerts: browserAlerts,
    device: createBrowserDevice(),
    permissions: browserPermissions,
    sharing: browserSharing,
    uncaughtErrors: browserUncaughtErrors,
    MapView: BrowserMapView,
    push: inPagePush,
  };
}
