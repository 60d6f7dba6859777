import {
  computeDestination,
  createEmptyProgress,
  type Experience,
  type Fix,
  type LocationAccess,
  type User,
} from '@cobbletale/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFormatters } from '@/i18n/formatters';
import { initialiseI18n } from '@/i18n/setup';
import { createPhoneAudio } from '@/services/phone/phoneAudio';
import { createProgressStore } from '@/store/progressStore';
import { createRecordStorage } from '@/store/recordStorage';
import { createSessionStore } from '@/store/sessionStore';
import { createSettingsStore, type Settings } from '@/store/settingsStore';

import { fakePlayers } from '../../test/fakeExpoAudio';
import { createMemoryBackend, createMemorySecrets } from '../../test/memoryStorage';
import { createListening } from './createListening';
import type { TourOptions } from './listeningTypes';

vi.mock('expo-audio', () => import('../../test/fakeExpoAudio'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const createPoint = (eastM: number) => computeDestination({ lat: 10, lng: 10 }, 90, eastM);
const flushPromises = () => vi.advanceTimersByTimeAsync(0);

const WALK = {
  id: 'walk',
  type: 'route',
  title: 'Walk',
  coverUrl: '',
  stops: Array.from({ length: 10 }, (_, order) => ({
    id: `stop${order}`,
    order,
    title: `Stop ${order}`,
    directions: `Directions ${order}`,
    audioUrl: `audio${order}`,
    audioSec: 60,
    triggerRadiusM: 30,
    photoUrls: [] as string[],
    ...createPoint(order * 300),
  })),
} as Experience;

type StartOptions = TourOptions & {
  experience?: Experience;
  settings?: Partial<Settings>;
  access?: LocationAccess;
};

async function startTour({
  experience = WALK,
  settings: initialSettings = {},
  access = 'granted',
  ...tourOptions
}: StartOptions = {}) {
  const storage = createRecordStorage(createMemoryBackend(), () => {});
  const session = createSessionStore(storage, createMemorySecrets());
  const settings = createSettingsStore(storage);
  const progress = createProgressStore(storage, session);
  const phone = {
    access,
    isRecording: false,
    wasTrackingAtPrompt: false,
    fixListener: null as ((fixes: Fix[]) => void) | null,
  };
  const services = {
    audio: createPhoneAudio(),
    alerts: {
      requestPermission: async () => void (phone.wasTrackingAtPrompt = phone.fixListener !== null),
      vibrate: vi.fn(),
      show: vi.fn(async () => {}),
      dismiss: vi.fn(async () => {}),
      onResponse: vi.fn(),
    },
    device: {
      openSettings: vi.fn(),
      focusView: vi.fn(),
      isScreenReaderEnabled: () => true,
      announce: vi.fn(async (_text: string) => {}),
    },
    location: {
      getAccess: async () => phone.access,
      requestAccess: vi.fn(async () => phone.access),
      getCurrentFix: vi.fn(),
      watchFixes: vi.fn(),
      startTourUpdates: async (_notice: unknown, listener: (fixes: Fix[]) => void) =>
        void (phone.fixListener = listener),
      stopTourUpdates: async () => void (phone.fixListener = null),
    },
  };
  const offline = {
    resolveMediaUri: (url: string) => url,
    retainExperience: () => () => {},
    prefetchStop: vi.fn(),
  };
  const listening = createListening({
    ...{ services, storage, session, settings, progress, offline },
    getFormatters: () => createFormatters('en', 'metric'),
    isRecording: () => phone.isRecording,
    onError: (error) => expect.unreachable(String(error)),
  });
  const milestones: string[] = [];
  listening.onMilestone(({ kind }) => milestones.push(kind));
  await Promise.all([settings.update(initialSettings), progress.load(), listening.load()]);
  void listening.startTour(experience, tourOptions);
  await flushPromises();

  const [player, chime] = [fakePlayers[0]!, fakePlayers[1]!];

  /** Moves the clock without running a timer, as on a locked Android phone. */
  function standAt(eastM: number) {
    for (let fixCount = 0; fixCount < 2; fixCount++) {
      vi.setSystemTime(Date.now() + 1000);
      phone.fixListener?.([{ ...createPoint(eastM), accuracyM: 5, timestampMs: Date.now() }]);
    }
  }

  function playToEnd(stopId: string) {
    listening.send({ type: 'play', stopId });
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ playing: false, didJustFinish: true });
  }

  return {
    listening,
    services,
    offline,
    phone,
    session,
    progress,
    settings,
    milestones,
    player,
    chime,
    standAt,
    playToEnd,
  };
}

initialiseI18n();
beforeEach(() => {
  vi.useFakeTimers();
  fakePlayers.length = 0;
  return () => void vi.clearAllTimers();
});

describe('an arrival', () => {
  it('chimes, vibrates and notifies', async () => {
    const { standAt, chime, services } = await startTour();
    standAt(0);
    expect(chime.playing).toBe(true);
    expect(services.alerts.vibrate).toHaveBeenCalledOnce();
    expect(services.alerts.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'You’ve arrived at Stop 0', actionLabel: 'Play' }),
    );
  });

  it('auto-plays only after the chime and the announcement', async () => {
    const { standAt, chime, player, services } = await startTour({ settings: { autoPlay: true } });
    standAt(0);
    player.changeStatus({ isLoaded: true });
    await flushPromises();
    expect(player.playing).toBe(false);

    chime.changeStatus({ playing: false, didJustFinish: true });
    await flushPromises();
    expect(services.device.announce).toHaveBeenLastCalledWith('You’ve arrived at Stop 0');
    expect(player.playing).toBe(true);
  });

  it('that auto-plays posts a notification that cannot replay the stop', async () => {
    const { standAt, services } = await startTour({ settings: { autoPlay: true } });
    standAt(0);
    expect(services.alerts.show).toHaveBeenCalledWith(
      expect.objectContaining({ target: { experienceId: WALK.id } }),
    );
  });

  it('is accepted by Play on the lock screen', async () => {
    const { standAt, player, listening } = await startTour();
    standAt(0);
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ playing: true });
    expect(listening.store.getState().tour?.state).toMatchObject({
      offer: null,
      playback: { kind: 'playing', stopId: 'stop0' },
    });
  });

  it('loses its notification once it is answered', async () => {
    const { standAt, listening, services } = await startTour();
    standAt(0);
    expect(services.alerts.dismiss).not.toHaveBeenCalled();
    listening.send({ type: 'dismiss_offer' });
    expect(services.alerts.dismiss).toHaveBeenCalledOnce();
  });

  it('makes no sound while the microphone records', async () => {
    const { standAt, phone, chime, listening } = await startTour({ settings: { autoPlay: true } });
    phone.isRecording = true;
    standAt(0);
    expect(chime.playing).toBe(false);
    expect(listening.store.getState().tour?.state.playback.kind).toBe('idle');
  });
});

describe('playback', () => {
  it('ends on the last of ten fast taps', async () => {
    const { listening, player } = await startTour();
    for (const stop of WALK.stops) listening.send({ type: 'play', stopId: stop.id });
    player.changeStatus({ isLoaded: true });
    expect(player).toMatchObject({ uri: 'audio9', playing: true });
    expect(player.calls.filter((call) => call === 'play')).toHaveLength(1);
  });

  it('starts its sound before screens are told to draw the story', async () => {
    const { listening, player } = await startTour();
    const soundStates: boolean[] = [];
    listening.store.subscribe(() => soundStates.push(player.playing));
    listening.send({ type: 'play', stopId: 'stop0' });
    player.changeStatus({ isLoaded: true });
    expect(soundStates).toEqual([true]);
  });

  it('is shown as loading when the audio is slow', async () => {
    const { listening } = await startTour({ stopId: 'stop0' });
    await vi.advanceTimersByTimeAsync(150);
    expect(listening.store.getState().tour?.isAudioLoading).toBe(true);
  });

  it('prefetches the next stop once the story plays', async () => {
    const { player, offline } = await startTour({ stopId: 'stop3' });
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ currentTime: 0.5 });
    expect(offline.prefetchStop).toHaveBeenLastCalledWith(WALK, WALK.stops[4]);
  });
});

describe('location', () => {
  it('is not requested for a museum guide', async () => {
    const { services, phone } = await startTour({ experience: { ...WALK, type: 'museum_guide' } });
    expect(services.location.requestAccess).not.toHaveBeenCalled();
    expect(phone.fixListener).toBeNull();
  });

  it('starts before the notification prompt pauses the Android activity', async () => {
    const { listening, phone } = await startTour({ access: 'undetermined' });
    phone.access = 'granted';
    await listening.requestPermissions();
    expect(phone.wasTrackingAtPrompt).toBe(true);
  });

  it('stops when the tour ends', async () => {
    const { listening, phone } = await startTour();
    listening.endTour();
    await flushPromises();
    expect(phone.fixListener).toBeNull();
  });

  it('starts when permission is granted during the tour', async () => {
    const { phone } = await startTour({ access: 'denied' });
    phone.access = 'granted';
    await vi.advanceTimersByTimeAsync(2000);
    expect(phone.fixListener).not.toBeNull();
  });

  it('stops after an inactive hour, with a notification that offers Resume', async () => {
    const { standAt, phone, services } = await startTour();
    standAt(-500);
    vi.setSystemTime(Date.now() + 3_600_000);
    standAt(-500);
    await flushPromises();
    expect(phone.fixListener).toBeNull();
    expect(services.alerts.show).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ actionLabel: 'Resume' }),
    );
  });
});

describe('a screen reader', () => {
  it('hears the directions after a story, then each distance milestone once', async () => {
    const { standAt, playToEnd, services } = await startTour({ stopId: 'stop0' });
    standAt(0);
    playToEnd('stop0');
    expect(services.device.announce).toHaveBeenCalledWith(
      'Next: Stop 1. 300\u00a0m east. Directions 1',
    );

    services.device.announce.mockClear();
    for (const eastM of [50, 110, 90, 120, 210]) standAt(eastM);
    expect(services.device.announce.mock.calls.flat()).toEqual([
      '190\u00a0m east',
      '90\u00a0m east',
    ]);
  });

  it("hears the first stop's directions at Start, also without location", async () => {
    const { services } = await startTour({ access: 'denied' });
    expect(services.device.announce).toHaveBeenCalledWith('Next: Stop 0. Directions 0');
  });

  it('hears nothing over a story that Start plays', async () => {
    const { services } = await startTour({ stopId: 'stop0' });
    expect(services.device.announce).not.toHaveBeenCalled();
  });

  it('hears the directions to a chosen stop', async () => {
    const { listening, services } = await startTour();
    listening.send({ type: 'choose_next', stopId: 'stop4' });
    expect(services.device.announce).toHaveBeenLastCalledWith('Next: Stop 4. Directions 4');
  });

  it('hears that a story failed', async () => {
    const { player, services } = await startTour({ stopId: 'stop0' });
    player.emitStatus({ error: 'Source error' });
    expect(services.device.announce).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining('This story didn’t load'),
    );
  });

  it('hears that the tour is complete', async () => {
    const { playToEnd, services } = await startTour();
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect(services.device.announce).toHaveBeenLastCalledWith('You heard it all');
  });

  it('hears that the signal is lost', async () => {
    const { standAt, services } = await startTour();
    standAt(-500);
    await vi.advanceTimersByTimeAsync(30_000);
    expect(services.device.announce).toHaveBeenLastCalledWith(
      expect.stringContaining('No GPS signal'),
    );
  });
});

describe('records', () => {
  const createSession = (id: string) => ({ token: id, user: { id } as User });

  it('hearing every stop ends the tour with a recap', async () => {
    const { playToEnd, listening } = await startTour();
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect(listening.store.getState()).toMatchObject({ tour: null, recap: { experience: WALK } });
  });

  it('each milestone is counted once', async () => {
    const { playToEnd, milestones } = await startTour({
      experience: { ...WALK, stops: WALK.stops.slice(0, 2) },
    });
    ['stop0', 'stop0', 'stop1'].forEach(playToEnd);
    expect(milestones).toEqual(['started', 'stop_heard', 'finished', 'stop_heard']);
  });

  it('a rehearsal saves and counts nothing', async () => {
    const { playToEnd, progress, milestones, settings } = await startTour({ mode: 'rehearsal' });
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect([progress.getState(), milestones, settings.getState().finishedTourCount]).toEqual([
      {},
      [],
      0,
    ]);
  });

  it('progress merged from another device during a tour is kept', async () => {
    const { playToEnd, progress } = await startTour();
    await progress.set(WALK.id, {
      ...createEmptyProgress(WALK.id),
      completedStopIds: ['stop5'],
      stamp: 1,
    });
    playToEnd('stop0');
    expect(progress.getState()[WALK.id]?.completedStopIds).toEqual(['stop0', 'stop5']);
  });

  it("a guest's tour continues after signing in", async () => {
    const { playToEnd, progress, session } = await startTour();
    playToEnd('stop0');
    await session.start(createSession('ana'));
    playToEnd('stop1');
    expect(progress.getState()[WALK.id]?.completedStopIds).toEqual(['stop0', 'stop1']);
  });

  it('signing out ends the tour and leaves none of it to the guest', async () => {
    const { listening, progress, session } = await startTour({ stopId: 'stop0' });
    await session.start(createSession('ana'));
    await session.end();
    expect([listening.store.getState().tour, progress.getState()]).toEqual([null, {}]);
  });
});
