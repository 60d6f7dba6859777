import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { vi } from 'vitest';

type StatusListener = (status: AudioStatus) => void;

/** A player that follows expo-audio's native order of events, driven by the test. */
function createFakePlayer() {
  const listeners = new Set<StatusListener>();
  const player = {
    uri: null as string | null,
    playing: false as boolean,
    isLoaded: false as boolean,
    currentTime: 0,
    volume: 1,
    calls: [] as string[],

    play() {
      player.calls.push('play');
      player.playing = true;
    },
    pause() {
      player.calls.push('pause');
      player.playing = false;
    },
    replace({ uri }: { uri: string }) {
      player.calls.push('replace');
      Object.assign(player, { uri, isLoaded: false, currentTime: 0 });
    },
    async seekTo(...args: Parameters<AudioPlayer['seekTo']>) {
      player.calls.push(`seekTo ${args}`);
      player.currentTime = args[0];
    },
    setPlaybackRate: (...args: Parameters<AudioPlayer['setPlaybackRate']>) =>
      void player.calls.push(`setPlaybackRate ${args}`),
    remove: vi.fn<AudioPlayer['remove']>(),
    release: vi.fn<AudioPlayer['release']>(),
    setActiveForLockScreen: vi.fn<AudioPlayer['setActiveForLockScreen']>(),
    updateLockScreenMetadata: vi.fn<AudioPlayer['updateLockScreenMetadata']>(),
    addListener(_name: string, listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    /** Delivers a status event without changing the player, as a late event would. */
    emitStatus(overrides: Partial<AudioStatus> = {}) {
      const { playing, isLoaded, currentTime } = { ...player, ...overrides };
      const status = {
        playing,
        isLoaded,
        currentTime,
        timeControlStatus: playing ? 'playing' : 'paused',
        error: null,
        ...overrides,
      };
      [...listeners].forEach((listener) => listener(status as AudioStatus));
    },
    /** Changes the player as the system would, and reports it. */
    changeStatus({ didJustFinish, ...changes }: Partial<AudioStatus>) {
      Object.assign(player, changes);
      player.emitStatus({ didJustFinish });
    },
  };
  return player;
}

/** The players in order of creation. */
export const fakePlayers: ReturnType<typeof createFakePlayer>[] = [];

export function createAudioPlayer() {
  fakePlayers.push(createFakePlayer());
  return fakePlayers.at(-1);
}

export const setAudioModeAsync = vi.fn<typeof import('expo-audio').setAudioModeAsync>();
export const setIsAudioActiveAsync = vi.fn<typeof import('expo-audio').setIsAudioActiveAsync>(
  async () => {},
);
