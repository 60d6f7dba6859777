import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { en } from '@/i18n/locales/en';

import { alamoToHaight as walk } from '../../dev/demo/experiences/alamoToHaight';
import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import { arriveAtWalkStop, downloadWalk, playWalkStop, walkStop } from '../screens/listenerSteps';
import { pressButton, settleScreen } from '../screens/phoneApp';
import { finishStory, openMuseum, openScreen } from './playerSteps';

const DOWNLOAD_OFFER = /^Download for offline/;
const PHOTO_URL = `/player/photo?stopId=${walkStop.id}&index=0`;
const TRANSCRIPT_URL = `/player/transcript?stopId=${walkStop.id}`;

const laterStop = walk.stops[3]!;
const LATER_TRANSCRIPT_URL = `/player/transcript?stopId=${laterStop.id}`;

async function openWithQueuedOffer(url: string) {
  const { listening } = await openScreen(url, arriveAtWalkStop);
  act(() => listening.send({ type: 'play', stopId: laterStop.id }));
  await settleScreen();
  return listening;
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
    await finishStory();
    await pressButton('Ask me');
    expect(screen.queryByText(DOWNLOAD_OFFER)).toBeNull();
  });

  it('stays dismissed when the Player is reopened', async () => {
    await openMuseum();
    await pressButton('Keep streaming');
    await pressButton('Minimise player');
    await pressButton(/^Open player/);
    expect(screen.queryByText(DOWNLOAD_OFFER)).toBeNull();
  });
});

describe('the transcript', () => {
  it.each([
    ['paragraph', walkStop.text.split('\n')[0]!, 20],
    ['caption', walkStop.photos[0]!.caption, 16],
    ['call-out label', en.player.callouts[walkStop.callouts![0]!.kind], 16],
    ['quiz option', walkStop.quiz!.options[0]!, 16],
  ])('enlarges a %s with the text size button', async (_kind, text, expectedFontSize) => {
    await openScreen(TRANSCRIPT_URL, playWalkStop);
    await pressButton('Larger text');
    const { style } = screen.getByText(text, { includeHiddenElements: true }).props;
    expect(StyleSheet.flatten(style)).toMatchObject({ fontSize: expectedFontSize });
  });

  it('has one Play button while another story is paused', async () => {
    await openScreen(LATER_TRANSCRIPT_URL, playWalkStop);
    await pressButton('Pause');
    expect(screen.getAllByRole('button', { name: /^Play/ })).toHaveLength(1);
  });

  it('shows an arrival at another stop', async () => {
    await openScreen(LATER_TRANSCRIPT_URL, arriveAtWalkStop);
    expect(screen.getByText('You’ve arrived')).toBeDefined();
  });

  it('replaces Mark as read with Done when its story ends', async () => {
    await openScreen(TRANSCRIPT_URL, playWalkStop);
    await finishStory();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDefined();
  });
});

describe('the story view', () => {
  it('opens every call-out from the preview', async () => {
    await openScreen('/player', playWalkStop);
    await pressButton(/^More about this stop/);
    expect(screen.getByText(walkStop.callouts![1]!.text)).toBeDefined();
  });

  it('labels the close button End rehearsal in a rehearsal', async () => {
    await openScreen('/player', async ({ listening, offline }) =>
      listening.startTour(await offline.loadExperience(museum.id), { mode: 'rehearsal' }),
    );
    expect(screen.getByRole('button', { name: 'End rehearsal' })).toBeDefined();
  });
});

describe('Detail', () => {
  it.each([
    [/^Downloaded and ready/, downloadWalk],
    [/^Not downloaded/, playWalkStop],
  ])('shows %s while offline', async (expectedText, prepare) => {
    const { offline } = await openScreen(`/experience/${walk.id}`, prepare);
    act(() => offline.handleNetworkChange(false));
    expect(screen.getByText(expectedText)).toBeDefined();
  });

  it('returns to the running tour from its primary button', async () => {
    await openScreen(`/experience/${walk.id}`, playWalkStop);
    await pressButton('Return to tour');
    expect(screen.getByRole('heading', { name: walkStop.title })).toBeDefined();
  });

  it('gives the rating button a spoken label', async () => {
    await openScreen(`/experience/${walk.id}`, downloadWalk);
    expect(
      screen.getByRole('button', { name: /^Rated \d\.\d out of 5, \d+ reviews$/ }),
    ).toBeDefined();
  });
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
