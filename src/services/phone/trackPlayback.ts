import { setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { AudioListener, AudioTrack } from '../audio';
import { PLAYBACK_AUDIO_MODE } from '../audioMode';

const LOAD_TIMEOUT_MS = 15_000;

export type TrackPlayback = {
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  /** Stops listening to the player. Nothing is reported afterwards. */
  release: () => void;
};

type TrackOptions = {
  player: AudioPlayer;
  track: AudioTrack;
  listener: AudioListener;
  applyRate: () => void;
};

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

  function release(): void {
    phase = 'released';
    clearTimeout(loadTimer);
    subscription.remove();
  }

  function reportFailure(): void {
    if (phase === 'released') return;
    release();
    listener.onReport({ type: 'audio_failed' });
  }

  function reportPause(): void {
    shouldPlay = false;
    listener.onReport({ type: 'audio_paused' });
  }

  /** iOS can refuse an exclusive session in the background, yet grant one that ducks other apps. */
  async function playWithSharedSession(): Promise<void> {
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, interruptionMode: 'duckOthers' });
    if (phase === 'ready' && shouldPlay) player.play();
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
    clearTimeout(loadTimer);
    applyRate();
    if (shouldPlay) startSound();
    listener.onReady();
  }

  /** An event can be older than the last command, so the player's live state confirms each change. */
  function reportPlayback(status: AudioStatus): void {
    if (status.playing && !shouldPlay && player.playing) {
      shouldPlay = true;
      applyRate();
      listener.onReport({ type: 'audio_resumed' });
    }
    if (!shouldPlay) return;
    if (status.didJustFinish) {
      shouldPlay = false;
      listener.onReport({ type: 'audio_finished' });
      return;
    }
    hasSounded ||= status.playing;
    if (pendingSeekCount === 0 && hasSounded)
      listener.onReport({ type: 'audio_position', positionSec: status.currentTime });
    const isPaused =
      !status.playing &&
      status.timeControlStatus === 'paused' &&
      status.playbackState !== 'buffering';
    if (hasSounded && isPaused && !player.playing) reportPause();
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
  const loadTimer = setTimeout(reportFailure, LOAD_TIMEOUT_MS);

  return {
    play() {
      if (shouldPlay) return;
      shouldPlay = true;
      if (phase === 'ready') startSound();
    },
    pause() {
      // A pause of our own would cancel the resume that the system makes after a call.
      if (!shouldPlay) return;
      shouldPlay = false;
      player.pause();
    },
    seek(positionSec) {
      startSec = positionSec;
      if (phase === 'ready') void seekLoadedTrack(positionSec);
    },
    release,
  };
}
