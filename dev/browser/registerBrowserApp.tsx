import { registerRootComponent } from 'expo';

import { CobbletaleApp } from '@/providers/CobbletaleApp';
import type { FileStore } from '@/services/files';

import { DevPanel } from '../panel/DevPanel';
import { createBrowserRuntime } from './browserRuntime';

export async function registerBrowserApp(files: FileStore): Promise<void> {
  const runtime = await createBrowserRuntime(files);
  registerRootComponent(() => (
    <>
      <CobbletaleApp runtime={runtime} />
      <DevPanel runtime={runtime} />
    </>
  ));
}
