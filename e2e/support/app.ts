import type { LatLng, Session } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import type { Settings } from '@/store/settingsStore';

import type { DevSettings } from '../../dev/browser/devSettings';
import { getApiUrl, getAppUrl } from './backend';

export type AppOptions = {
  /** Starts signed in. */
  account?: Session;
  /** Grants location and sets the browser's position. Without it, a location prompt is denied. */
  position?: LatLng;
  settings?: Partial<Settings>;
  devSettings?: Partial<DevSettings>;
};

export async function moveTo(page: Page, { lat, lng }: LatLng, accuracy = 8) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Opens `path` on a phone that is past onboarding. The initial state is written once, so it survives reloads. */
export async function openApp(
  page: Page,
  path = '/',
  { account, position, settings, devSettings }: AppOptions = {},
) {
  const serialiseRecord = (value: unknown) => JSON.stringify({ version: 1, value });
  const initialStorage = {
    'dev-settings': JSON.stringify({
      version: 0,
      state: {
        apiUrl: getApiUrl(),
        locationSource: 'browser',
        isPanelHandleVisible: false,
        ...devSettings,
      },
    }),
    settings: serialiseRecord({ hasSeenOnboarding: true, autoPlay: false, ...settings }),
    ...(account && { user: serialiseRecord(account.user), 'secret/sessionToken': account.token }),
  };
  await page.context().addInitScript(`
    if (location.origin === ${JSON.stringify(getAppUrl())} && !localStorage.getItem('dev-settings')) {
      Object.assign(localStorage, ${JSON.stringify(initialStorage)});
    }
    // expo-audio keeps its elements out of the document, so they are recorded as they are made.
    window.audioElements = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.audioElements.push(this);
      }
    };
  `);
  if (position) {
    await page.context().grantPermissions(['geolocation']);
    await moveTo(page, position);
  }
  await page.goto(getAppUrl() + path);
}

export function getButton(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Visible text only: screens lower in the stack stay in the document. */
export function getText(scope: Pick<Page, 'getByText'>, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Makes the API and its media unreachable. Returns the function that reconnects them. */
export async function disconnectApi(page: Page) {
  const pattern = `${getApiUrl()}/**`;
  await page.context().route(pattern, (route) => route.abort('internetdisconnected'));
  return async () => {
    await page.context().unroute(pattern);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}
