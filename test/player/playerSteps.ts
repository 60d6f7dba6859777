import { fireEvent, screen } from '@testing-library/react-native';

import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import { startTour } from '../screens/listenerSteps';
import { finishPlayback } from '../screens/mocks/expoAudio';
import { renderApp, settleScreen, startRuntime } from '../screens/phoneApp';
import type { ScreenCase } from '../screens/screenCase';

export async function openScreen(url: string, prepare: NonNullable<ScreenCase['prepare']>) {
  const runtime = await startRuntime();
  await prepare(runtime);
  await renderApp(runtime, url);
  return runtime;
}

/** Opens the Player on the keypad, or on the story of `stopId`. */
export function openMuseum(stopId?: string) {
  return openScreen('/player', (runtime) => startTour(runtime, museum, stopId));
}

/** Presses the keys with no pause between them. */
export function pressKeys(digits: string) {
  for (const name of digits) fireEvent.press(screen.getByRole('button', { name }));
}

export async function finishStory() {
  finishPlayback();
  await settleScreen();
}
