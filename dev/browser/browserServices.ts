import type { Services } from '@/services/services';

import { walkerSource } from '../walker/walkerSource';
import { createBrowserDevice } from './browserDevice';
import { createBrowserLocation } from './browserLocation';
import { browserSecrets } from './browserSecrets';
import { browserTransport } from './browserTransport';

export async function createBrowserServices(): Promise<Services> {
  return {
    transport: browserTransport,
    secrets: browserSecrets,
    location: createBrowserLocation(walkerSource),
    device: createBrowserDevice(),
  };
}
