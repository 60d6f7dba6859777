import type { Transport } from '@/services/transport';

import { browserTransport } from './browserTransport';
import { devSettings } from './devSettings';

const DEFAULT_API_URL = 'http://127.0.0.1:4000';

const configuredApiUrl =
  devSettings.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;

export const isFakeSelected = configuredApiUrl === 'fake';

/** The only import of the fake, so that it is one chunk, which the real-server mode never loads. */
export function loadFake(): Promise<typeof import('../fake/browser')> {
  return import('../fake/browser');
}

export async function connectBackend(): Promise<{ apiUrl: string; transport: Transport }> {
  if (!isFakeSelected) return { apiUrl: configuredApiUrl, transport: browserTransport };
  const { startBrowserFake } = await loadFake();
  // With the page's origin as the API's, a shared link opens in the app.
  return { apiUrl: location.origin, transport: await startBrowserFake() };
}
