import {
  computeDestination,
  type Experience,
  type Fix,
  type LocationAccess,
} from '@cobbletale/domain';
import { expect, vi } from 'vitest';

import { createFormatters } from '@/i18n/formatters';
import { initialiseI18n } from '@/i18n/setup';
import { createPhoneAudio } from '@/services/phone/phoneAudio';
import { createProgressStore } from '@/store/progressStore';
import { createRecordStorage } from '@/store/recordStorage';
import { createSessionStore } from '@/store/sessionStore';
import { createSettingsStore, type Settings } from '@/store/settingsStore';

import { fakePlayers } from '../../../test/fakeExpoAudio';
import { createMemoryBackend, createMemorySecrets } from '../../../test/memoryStorage';
import { createListening } from '../createListening';
import type { TourOptions } from '../listeningTypes';

const createPoint = (eastM: number) => computeDestination({ lat: 10, lng: 10 }, 90, eastM);
export const flushPromises = () => vi.advanceTimersByTimeAsync(0);

export const WALK = {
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

export async function startTour({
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
    isInForeground: true,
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
      showGuidance: vi.fn(async (_text: string) => {}),
      dismissGuidance: vi.fn(async () => {}),
      onResponse: vi.fn(),
    },
    device: {
      openSettings: vi.fn(),
      focusView: vi.fn(),
      isScreenReaderEnabled: () => true,
      isInForeground: () => phone.isInForeground,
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
  await Promise.all([
    settings.update({ autoPlay: false, ...initialSettings }),
    progress.load(),
    listening.load(),
  ]);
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

export function resetTestPhone() {
  initialiseI18n();
  vi.useFakeTimers();
  vi.clearAllTimers();
  fakePlayers.length = 0;
}
