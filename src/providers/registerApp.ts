import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createRuntime } from '@/runtime/createRuntime';
import type { Services } from '@/services/services';

import { CobbletaleApp } from './CobbletaleApp';

/** Starts the app on `services`, against the server that `EXPO_PUBLIC_API_URL` names. */
export function registerApp(services: Services): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be the URL of the Cobbletale server');
  const runtime = createRuntime(services, apiUrl);
  registerRootComponent(() => createElement(CobbletaleApp, { runtime }));
}
