import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { alamoToHaight } from '../../dev/demo/experiences/alamoToHaight';
import { createSeededFake } from '../nodeFake';
import { renderApp, settleScreen, startRuntime } from '../screens/phoneApp';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

// A browser has no pull to refresh, so only the phone presets can test it.
it('shows what changed on the server after a pull on Explore', async () => {
  const { transport } = createSeededFake();
  let publishedTitle = alamoToHaight.title;
  const send: typeof transport.send = async (request) => {
    const response = await transport.send(request);
    return { ...response, body: response.body.replace(alamoToHaight.title, publishedTitle) };
  };
  await renderApp(await startRuntime(undefined, { transport: { ...transport, send } }), '/');
  expect(screen.getByText(alamoToHaight.title)).toBeDefined();

  publishedTitle = 'A new title';
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleScreen();

  expect(screen.getByText('A new title')).toBeDefined();
});
