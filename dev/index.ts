import '@expo/metro-runtime';
import './panel/panel.css';

import { registerRootComponent } from 'expo';

import { createBrowserFiles } from './browser/browserFiles';
import { DesktopStage } from './panel/DesktopStage';

const MIN_DESKTOP_WIDTH = 820;

/** A phone's files need no opening, so the stand-in opens its own while the app's code loads. */
async function startApp(): Promise<void> {
  const [files, { registerBrowserApp }] = await Promise.all([
    createBrowserFiles(),
    import('./browser/registerBrowserApp'),
  ]);
  await registerBrowserApp(files);
}

if (window.self === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(DesktopStage);
} else {
  void startApp();
}
