import { LIMITS } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import type { FileStore } from '@/services/files';
import { createId } from '@/services/ids';
import type { ActiveRecording, RecorderService } from '@/services/recorder';
import type { ReadonlyStore } from '@/store/readonlyStore';

import type { DraftStore } from './draftStore';
import { createDraftMedia } from './localDraft';
import { putTake, updateMedia } from './mediaEdits';

export const LEVEL_HISTORY_LENGTH = 44;
const POLL_INTERVAL_MS = 100;
/** A second early, so that polling delay and encoder padding cannot push a take past the limit. */
const AUTO_STOP_SEC = LIMITS.audioSec.max - 1;
/** The longest take, and room for its draft. */
const MIN_FREE_BYTES = 20_000_000;

type TakeTarget = { draftId: string; stopId: string };

export type RecordingNotice =
  'microphone_denied' | 'storage_full' | 'recorder_failed' | 'interrupted' | 'limit_reached';

type RecordingState = {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  durationSec: number;
  /** The latest input levels in dBFS, oldest first. */
  levelsDb: number[];
  /** Why the last recording of `stopId` did not start, or ended by itself. */
  notice: { stopId: string; code: RecordingNotice } | null;
};

/** Records one take at a time. A take joins its draft's `takes` as it starts, so that a kill cannot lose it. */
export type RecordingSession = ReadonlyStore<RecordingState> & {
  start: (target: TakeTarget) => Promise<void>;
  pause: () => void;
  resume: () => void;
  /** Ends the recording, if any. */
  finish: () => Promise<void>;
  /** As `finish`, and also cancels a start that is still waiting for the microphone. */
  close: () => Promise<void>;
  clearNotice: () => void;
};

type RecordingSessionOptions = {
  recorder: RecorderService;
  files: Pick<FileStore, 'getFreeBytes' | 'remove'>;
  drafts: DraftStore;
};

/** Rounds as the server does, except that a take under the minimum never rounds up to it. */
function roundTakeSec(durationSec: number): number {
  return durationSec < LIMITS.audioSec.min ? Math.floor(durationSec) : Math.round(durationSec);
}

export function createRecordingSession({
  recorder,
  files,
  drafts,
}: RecordingSessionOptions): RecordingSession {
  const store = createStore<RecordingState>(() => ({
    phase: 'idle',
    durationSec: 0,
    levelsDb: [],
    notice: null,
  }));
  let active: {
    target: TakeTarget;
    takeId: string;
    recording: ActiveRecording;
    timer: ReturnType<typeof setInterval>;
  } | null = null;
  let isStartCancelled = false;

  function setIdle({ stopId }: TakeTarget, code: RecordingNotice | null): void {
    store.setState({ phase: 'idle', notice: code && { stopId, code } });
  }

  async function stopRecording(notice: RecordingNotice | null): Promise<void> {
    if (!active) return;
    const { target, takeId, recording, timer } = active;
    active = null;
    clearInterval(timer);
    store.setState({ phase: 'saving' });
    // Stopping resets the duration.
    const audioSec = roundTakeSec(recording.getStatus().durationSec);
    try {
      await recording.stop();
    } catch {
      return setIdle(target, 'recorder_failed');
    }
    await drafts.update(target.draftId, (draft) => updateMedia(draft, takeId, { audioSec }));
    setIdle(target, notice);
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
      await files.remove(recording.path);
      return setIdle(target, null);
    }
    const take = createDraftMedia({ id: createId(), kind: 'audio', path: recording.path });
    const timer = setInterval(() => pollStatus(recording), POLL_INTERVAL_MS);
    active = { target, takeId: take.id, recording, timer };
    store.setState({ phase: 'recording' });
    await drafts.update(target.draftId, (draft) => putTake(draft, target.stopId, take));
  }

  return {
    ...store,
    async start(target) {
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
    finish: () => stopRecording(null),
    close() {
      isStartCancelled = true;
      return stopRecording(null);
    },
    clearNotice: () => store.setState({ notice: null }),
  };
}
