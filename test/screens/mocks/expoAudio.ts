import { jest } from '@jest/globals';

type StatusListener = (status: object) => void;

let finishLastPlayer = () => {};

/** Makes the player that started last reach the end of its source. */
export function finishPlayback() {
  finishLastPlayer();
}

/** A player that loads any source at once, and reports each change on the next tick. */
export function createAudioPlayer() {
  const listeners = new Set<StatusListener>();

  function changeStatus(
    changes: { playing?: boolean; isLoaded?: boolean; currentTime?: number },
    didJustFinish = false,
  ) {
    Object.assign(player, changes);
    setTimeout(() => listeners.forEach((listener) => listener({ ...player, didJustFinish })));
  }

  const player = {
    playing: false,
    isLoaded: false,
    currentTime: 0,
    play() {
      finishLastPlayer = () => changeStatus({ playing: false }, true);
      changeStatus({ playing: true });
    },
    pause: () => changeStatus({ playing: false }),
    replace: () => changeStatus({ isLoaded: true, currentTime: 0 }),
    seekTo: async (currentTime: number) => changeStatus({ currentTime }),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    addListener(_eventName: string, listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return player;
}

const previewPlayer = createAudioPlayer();

export const useAudioPlayer = () => previewPlayer;
export const useAudioPlayerStatus = () => previewPlayer;
export const setAudioModeAsync = async () => {};
export const setIsAudioActiveAsync = async () => {};
export const getRecordingPermissionsAsync = async () => ({ granted: true });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
export const RecordingPresets = { HIGH_QUALITY: {} };
export const AudioModule = {
  AudioRecorder: jest.fn(() => ({
    prepareToRecordAsync: jest.fn(),
    uri: 'file:///documents/Audio/take.m4a',
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    release: jest.fn(),
    getStatus: () => ({ isRecording: true, durationMillis: 7000, metering: -20 }),
  })),
};
