import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { alamoToHaight as walk } from '../../dev/demo/experiences/alamoToHaight';
import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import { arriveAtWalkStop, playWalkStop, startTour, walkStop } from '../screens/listenerSteps';
import { finishPlayback } from '../screens/mocks/expoAudio';
import { pressButton, renderApp, settleScreen, startRuntime } from '../screens/phoneApp';
import type { ScreenCase } from '../screens/screenCase';

const DOWNLOAD_OFFER = /^Download for offline/;
const PHOTO_URL = `/player/photo?stopId=${walkStop.id}&index=0`;
const TRANSCRIPT_URL = `/player/transcript?stopId=${walkStop.id}`;

const laterStop = walk.stops[3]!;

async function openScreen(url: string, prepare: NonNullable<ScreenCase['prepare']>) {
  const runtime = await startRuntime();
  await prepare(runtime);
  await renderApp(runtime, url);
  return runtime;
}

async function openWithQueuedOffer(url: string) {
  const { listening } = await openScreen(url, arriveAtWalkStop);
  act(() => listening.send({ type: 'play', stopId: laterStop.id }));
  await settleScreen();
  return listening;
}

function openKeypad() {
  return openScreen('/player', (runtime) => startTour(runtime, museum));
}

/** Presses the keys with no pause between them. */
function pressKeys(digits: string) {
  for (const name of digits) fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe('a story with an offer queued behind it', () => {
  it.each(['/player', '/library'])('resumes after Pause and Play at %s', async (url) => {
    const listening = await openWithQueuedOffer(url);
    await pressButton('Pause');
    await pressButton('Play');
    expect(listening.store.getState().tour?.state.playback).toEqual({
      kind: 'playing',
      stopId: laterStop.id,
    });
  });

  it('can be reopened from the offer while it is paused', async () => {
    await openWithQueuedOffer('/player');
    await pressButton('Pause');
    await pressButton('Map');
    await pressButton(/^Open player/);
    expect(screen.getByRole('heading', { name: laterStop.title })).toBeDefined();
  });
});

describe('the download offer', () => {
  it('is shown during a story that starts at once', async () => {
    await openScreen('/player', playWalkStop);
    expect(screen.getByText(DOWNLOAD_OFFER)).toBeDefined();
  });

  it('is withdrawn when a story ends', async () => {
    await openScreen('/player', playWalkStop);
    finishPlayback();
    await settleScreen();
    await pressButton('Ask me');
    expect(screen.queryByText(DOWNLOAD_OFFER)).toBeNull();
  });

  it('stays dismissed when the Player is reopened', async () => {
    await openKeypad();
    await pressButton('Keep streaming');
    await pressButton('Minimise player');
    await pressButton(/^Open player/);
    expect(screen.queryByText(DOWNLOAD_OFFER)).toBeNull();
  });
});

describe('the keypad after a missing number', () => {
  it.each([
    ['99', '12', 'Play stop 12'],
    ['9', '12', 'Play stop 12'],
    ['9', '9', 'No stop 99'],
  ])('turns %s, a pause and %s into "%s"', async (missingDigits, nextDigits, expectedText) => {
    await openKeypad();
    pressKeys(missingDigits);
    await settleScreen();
    pressKeys(nextDigits);
    expect(screen.getByText(expectedText)).toBeDefined();
  });

  it('appends a digit that follows at once', async () => {
    await openKeypad();
    pressKeys('91');
    expect(screen.getByText('No stop 91')).toBeDefined();
  });
});

describe('the transcript', () => {
  it('grows with the text size button', async () => {
    await openScreen(TRANSCRIPT_URL, playWalkStop);
    await pressButton('Larger text');
    const { style } = screen.getByText(walkStop.text.split('\n')[0]!).props;
    expect(StyleSheet.flatten(style)).toMatchObject({ fontSize: 20 });
  });

  it('replaces Mark as read with Done when its story ends', async () => {
    await openScreen(TRANSCRIPT_URL, playWalkStop);
    finishPlayback();
    await settleScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDefined();
  });
});

it('turns family mode on from the stop list before any story', async () => {
  const { settings } = await openKeypad();
  await pressButton('Stops');
  fireEvent.press(screen.getByRole('switch', { name: /^Family mode/ }));
  await settleScreen();
  expect(settings.getState().familyMode).toBe(true);
});

it('says where a tour is saved when another one replaces it', async () => {
  await openScreen(`/experience/${museum.id}`, playWalkStop);
  await pressButton('Start guide');
  expect(screen.getByText(`Your place in “${walk.title}” is saved in the Library.`)).toBeDefined();
});

it('shows a picture that failed to load again after reconnecting', async () => {
  const { offline } = await openScreen(PHOTO_URL, playWalkStop);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  for (const isConnected of [false, true]) {
    act(() => offline.handleNetworkChange(isConnected));
    await settleScreen();
  }
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

it('announces the caption of the next picture', async () => {
  const { services } = await openScreen(PHOTO_URL, playWalkStop);
  const announce = jest.spyOn(services.device, 'announce');
  await pressButton('Next picture');
  expect(announce).toHaveBeenCalledWith(walkStop.photos[1]!.caption);
});

it('gives no bearing to a stop that the listener stands on', async () => {
  await openWithQueuedOffer('/player');
  expect(screen.getByText('Right here')).toBeDefined();
});
