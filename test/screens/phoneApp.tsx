import { endpoints } from '@cobbletale/domain';
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import { PhoneMapView } from '@/services/phone/PhoneMapView';
import { createPhoneServices } from '@/services/phone/phoneServices';
import type { Services } from '@/services/services';

import { TEST_LOGINS, type TestLoginName } from '../../dev/demo/testLogins';
import { API_URL, createSeededFake } from '../nodeFake';

const SETTLE_ROUND_COUNT = 4;
const SETTLE_ROUND_MS = 250;
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } },
  persist() {},
};

const measuredViews = new WeakSet<object>();

export function listNativeViews() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Runs pending requests, timers and renders. No layout engine runs, so it also sends `onLayout`. */
export async function settleScreen() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(async () => {
      for (const view of listNativeViews().filter((view) => !measuredViews.has(view))) {
        measuredViews.add(view);
        view.props.onLayout?.(LAYOUT_EVENT);
      }
      await jest.advanceTimersByTimeAsync(SETTLE_ROUND_MS);
    });
  }
}

/** A fresh install on the phone's own services, past onboarding, with the fake as its server. */
export async function startRuntime(login?: TestLoginName, services?: Partial<Services>) {
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();

  const { transport, mediaStore } = createSeededFake();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    const file = new File(destination.uri);
    file.write(new Uint8Array(await mediaStore.getBytes(url.replace('-small.webp', '.webp'))));
    return file;
  });

  const runtime = createRuntime(
    { ...createPhoneServices(), transport, MapView: PhoneMapView, ...services },
    API_URL,
  );
  await runtime.ready;
  await runtime.settings.update({ hasSeenOnboarding: true });
  if (login) {
    const session = await runtime.api.call(endpoints.signIn, { body: TEST_LOGINS[login] });
    await runtime.session.start(session);
  }
  return runtime;
}

/** Mounts the routes of `app/` at `url`. */
export async function renderApp(runtime: Runtime, url: string) {
  function Wrapper({ children }: { children: ReactNode }) {
    return <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  }
  const app = renderRouter('./app', { initialUrl: url, wrapper: Wrapper });
  await settleScreen();
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleScreen();
}
