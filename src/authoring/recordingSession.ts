import { LIMITS } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import type { FileStore } from '@/services/files';
import type { ActiveRecording, RecordedFile, RecorderService } from '@/services/recorder';
import type { ReadonlyStore } from '@/store/readonlyStore';

import type { MediaImporter, TakeTarget } from './mediaImporter';

export const LEVEL_HISTORY_LENGTH = 44;
const POLL_INTERVAL_MS = 100;
/** A second early, so that polling delay and encoder padding cannot push a take past the limit. */
const AUTO_STOP_SEC = LIMITS.audioSec.max - 1;
/** The longest take and its copy. */
const MIN_FREE_BYTES = 20_000_000;

export type RecordingNotice =
  | 'microphone_denied'
  | 'storage_full'
  | 'recorder_failed'
  | 'save_failed'
  | 'interrupted'
  | 'limit_reached';

type RecordingState = {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  durationSec: number;
  /** The latest input levels in dBFS, oldest first. */
  levelsDb: number[];
  /** Why the last recording of `stopId` did not start, or ended by itself. */
  notice: { stopId: string; code: RecordingNotice } | null;
};

/** Records one take at a time. A finished take is stored in its draft's `takes`. */
export type RecordingSession = ReadonlyStore<RecordingState> & {
  start: (target: TakeTarget) => Promise<void>;
  pause: () => void;
  resume: () => void;
  /** Ends the recording, if any, and stores it. Also retries a take that could not be stored. */
  finish: () => Promise<void>;
  /** As `finish`, and also cancels a start that is still waiting for the microphone. */
  close: () => Promise<void>;
  clearNotice: () => void;
};

type RecordingSessionOptions = {
  recorder: RecorderService;
  files: Pick<FileStore, 'getFreeBytes'>;
  importTake: MediaImporter['importTake'];
};

export function createRecordingSession({
  recorder,
  files,
  importTake,
}: RecordingSessionOptions): RecordingSession {
  const store = createStore<RecordingState>(() => ({
    phase: 'idle',
    durationSec: 0,
    levelsDb: [],
    notice: null,
  }));
  let active: {
    target: TakeTarget;
    recording: ActiveRecording;
    timer: ReturnType<typeof setInterval>;
  } | null = null;
  let unsavedTake: { target: TakeTarget; file: RecordedFile } | null = null;
  let isStartCancelled = false;

  function setIdle({ stopId }: TakeTarget, code: RecordingNotice | null): void {
    store.setState({ phase: 'idle', notice: code && { stopId, code } });
  }

  async function saveTake(
    target: TakeTarget,
    file: RecordedFile,
    notice: RecordingNotice | null,
  ): Promise<void> {
    unsavedTake = null;
    try {
      await importTake(target, file);
      setIdle(target, notice);
    } catch {
      unsavedTake = { target, file };
      setIdle(target, 'save_failed');
    }
  }

  async function stopRecording(notice: RecordingNotice | null): Promise<void> {
    if (!active) return;
    const { target, recording, timer } = active;
    active = null;
    clearInterval(timer);
    store.setState({ phase: 'saving' });
    const file = await recording.stop().catch(() => null);
    if (file) await saveTake(target, file, notice);
    else setIdle(target, 'recorder_failed');
  }

  function pollStatus(recording: ActiveRecording): void {
    const { isCapturing, durationSec, levelDb } = recording.getStatus();
    const { phase, levelsDb } = store.getState();
    if (phase === 'paused') {
      // iOS restarts a paused recorder when an interruption ends.
      if (isCapturing) recording.pause();
      return;
    }
    store.setState({ durationSec, levelsDb: [...levelsDb, levelDb].slice(-LEVEL_HISTORY_LENGTH) });
    if (durationSec >= AUTO_STOP_SEC) void stopRecording('limit_reached');
    else if (!isCapturing) void stopRecording('interrupted');
  }

  async function openRecorder(target: TakeTarget): Promise<void> {
    if (!(await recorder.requestAccess())) return setIdle(target, 'microphone_denied');
    if ((await files.getFreeBytes()) < MIN_FREE_BYTES) return setIdle(target, 'storage_full');
    const recording = await recorder.start();
    if (isStartCancelled) {
      await recording.stop();
      return setIdle(target, null);
    }
    active = {
      target,
      recording,
      timer: setInterval(() => pollStatus(recording), POLL_INTERVAL_MS),
    };
    store.setState({ phase: 'recording' });
  }

  async function finishRecording(): Promise<void> {
    if (unsavedTake) await saveTake(unsavedTake.target, unsavedTake.file, null);
    else await stopRecording(null);
  }

  return {
    ...store,
    async start(target) {
      if (unsavedTake) await finishRecording();
      if (unsavedTake) return setIdle(target, 'save_failed');
      if (store.getState().phase !== 'idle') return;
      isStartCancelled = false;
      store.setState({ phase: 'starting', durationSec: 0, levelsDb: [], notice: null });
      await openRecorder(target).catch(() => setIdle(target, 'recorder_failed'));
    },
    pause() {
      if (store.getState().phase !== 'recording') return;
      active?.recording.pause();
      store.setState({ phase: 'paused' });
    },
    resume() {
      if (store.getState().phase !== 'paused') return;
      active?.recording.resume();
      store.setState({ phase: 'recording' });
    },
    finish: finishRecording,
    close() {
      isStartCancelled = true;
      return finishRecording();
    },
    clearNotice: () => store.setState({ notice: null }),
  };
}
