import { createRuntime, type Runtime } from '@/runtime/createRuntime';

import { startWalker } from '../walker/walkerMotion';
import { createBrowserServices } from './browserServices';
import { devSettings } from './devSettings';
import { makeHiddenViewsInert } from './focusBehaviour';

const DEFAULT_API_URL = 'http://127.0.0.1:4000';

export async function createBrowserRuntime(): Promise<Runtime> {
  const apiUrl =
    devSettings.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  makeHiddenViewsInert();
  const runtime = createRuntime(await createBrowserServices(), apiUrl);
  startWalker(runtime.listening);
  return runtime;
}
