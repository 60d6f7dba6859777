import '@expo/metro-runtime';
import './panel/panel.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { BrowserApp } from './browser/BrowserApp';
import { createBrowserRuntime } from './browser/browserRuntime';
import { DesktopStage } from './panel/DesktopStage';

const MIN_DESKTOP_WIDTH = 820;

if (window.self === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(DesktopStage);
} else {
  const pendingRuntime = createBrowserRuntime();
  registerRootComponent(() => createElement(BrowserApp, { pendingRuntime }));
}
