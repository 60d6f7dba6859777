import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import type { FileStore } from '@/services/files';

import { startWalker } from '../walker/walkerMotion';
import { connectBackend } from './browserBackend';
import { createBrowserServices } from './browserServices';
import { devSettings } from './devSettings';
import { makeHiddenViewsInert } from './focusBehaviour';

export async function createBrowserRuntime(files: FileStore): Promise<Runtime> {
  const { apiUrl, transport } = await connectBackend();
  makeHiddenViewsInert();
  const runtime = createRuntime(createBrowserServices(transport, files), apiUrl);
  startWalker(runtime.listening);
  // As a phone reports airplane mode.
  devSettings.subscribe(({ isOffline }, previous) => {
    if (isOffline !== previous.isOffline) runtime.offline.handleNetworkChange(!isOffline);
  });
  return runtime;
}
