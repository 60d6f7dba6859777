import {
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import type { AudioListener, AudioTrack } from '../audio';
import { PLAYBACK_AUDIO_MODE } from '../audioMode';

/** iOS reports no error for a stream that stops delivering data. */
const STALL_TIMEOUT_MS = 15_000;
const END_TOLERANCE_SEC = 0.1;

export type TrackPlayback = {
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  /** Stops listening to the player. Nothing is reported afterwards. */
  release: () => void;
  /** False after `release` or a failure. */
  isActive: () => boolean;
};

type TrackOptions = {
  player: AudioPlayer;
  track: AudioTrack;
  listener: AudioListener;
  applyRate: () => void;
};

/** Excludes buffering, and the stop at a track's end, which iOS can report before `didJustFinish`. */
function isPausedStatus(status: AudioStatus): boolean {
  const isAtEnd = status.duration > 0 && status.duration - status.currentTime < END_TOLERANCE_SEC;
  return (
    !status.playing &&
    status.timeControlStatus === 'paused' &&
    status.playbackState !== 'buffering' &&
    !isAtEnd
  );
}

/**
 * Loads `track` into `player` in the order that expo-audio needs (pause, replace, wait for
 * `isLoaded`, seek, set the rate, play), and turns its status events into reports.
 */
export function loadTrack({ player, track, listener, applyRate }: TrackOptions): TrackPlayback {
  let phase: 'loading' | 'positioning' | 'ready' | 'released' = 'loading';
  let startSec = track.startSec;
  let shouldPlay = false;
  let hasSounded = false;
  let pendingSeekCount = 0;
  let isSessionShared = false;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    if (shouldPlay) stallTimer = setTimeout(handleStallTimeout, STALL_TIMEOUT_MS);
  }

  function handleStallTimeout(): void {
    if (phase === 'ready' && player.playing) restartStallTimer();
    else reportFailure();
  }

  /** A shared session keeps other apps ducked and has no lock-screen controls. */
  function endSharedSession(): void {
    isSessionShared = false;
    // An interruption halves the volume in a shared session.
    player.volume = 1;
    void Promise.allSettled([setIsAudioActiveAsync(false), setAudioModeAsync(PLAYBACK_AUDIO_MODE)]);
  }

  function setShouldPlay(value: boolean): void {
    shouldPlay = value;
    restartStallTimer();
    if (!shouldPlay && isSessionShared) endSharedSession();
  }

  function releaseTrack(): void {
    phase = 'released';
    subscription.remove();
    if (shouldPlay) player.pause();
    setShouldPlay(false);
  }

  function reportFailure(): void {
    if (phase === 'released') return;
    releaseTrack();
    listener.onReport({ type: 'audio_failed' });
  }

  function reportPause(): void {
    setShouldPlay(false);
    listener.onReport({ type: 'audio_paused' });
  }

  /** iOS can refuse an exclusive session in the background, yet grant one that ducks other apps. */
  async function playWithSharedSession(): Promise<void> {
    isSessionShared = true;
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, interruptionMode: 'duckOthers' });
    if (shouldPlay) player.play();
  }

  function startSound(): void {
    hasSounded = false;
    try {
      player.play();
    } catch {
      playWithSharedSession().catch(reportPause);
    }
  }

  async function prepareLoadedTrack(): Promise<void> {
    phase = 'positioning';
    let positionedSec = 0;
    while (phase === 'positioning' && positionedSec !== startSec) {
      positionedSec = startSec;
      await player.seekTo(positionedSec, 0, 0);
    }
    if (phase !== 'positioning') return;
    phase = 'ready';
    applyRate();
    if (shouldPlay) startSound();
    listener.onReady();
  }

  /** An event can be older than the last command, so the player's live state confirms each change. */
  function reportPlayback(status: AudioStatus): void {
    if (status.playing && !shouldPlay && player.playing) {
      setShouldPlay(true);
      applyRate();
      listener.onReport({ type: 'audio_resumed' });
    }
    if (status.didJustFinish && (shouldPlay || hasSounded)) {
      hasSounded = false;
      setShouldPlay(false);
      listener.onReport({ type: 'audio_finished' });
      return;
    }
    if (!shouldPlay) return;
    if (status.playing) {
      hasSounded = true;
      restartStallTimer();
    }
    if (pendingSeekCount === 0 && hasSounded)
      listener.onReport({ type: 'audio_position', positionSec: status.currentTime });
    if (hasSounded && isPausedStatus(status) && !player.playing) reportPause();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) reportFailure();
    else if (phase === 'loading' && player.isLoaded) prepareLoadedTrack().catch(reportFailure);
    else if (phase === 'ready') reportPlayback(status);
  }

  async function seekLoadedTrack(positionSec: number): Promise<void> {
    pendingSeekCount += 1;
    await player.seekTo(positionSec, 0, 0).catch(reportFailure);
    pendingSeekCount -= 1;
  }

  player.pause();
  player.replace({ uri: track.uri });
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    play() {
      if (shouldPlay) return;
      setShouldPlay(true);
      if (phase === 'ready') startSound();
    },
    pause() {
      // A pause of our own would cancel the resume that the system makes after a call.
      if (!shouldPlay) return;
      player.pause();
      setShouldPlay(false);
    },
    seek(positionSec) {
      startSec = positionSec;
      if (phase === 'ready') void seekLoadedTrack(positionSec);
    },
    release: releaseTrack,
    isActive: () => phase !== 'released',
  };
}
