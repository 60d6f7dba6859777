import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakePlayers, setAudioModeAsync } from '../../../test/fakeExpoAudio';
import { createPhoneAudio } from './phoneAudio';

vi.mock('expo-audio', () => import('../../../test/fakeExpoAudio'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const METADATA = { title: 'Stop', artist: 'Walk' };

beforeEach(() => {
  vi.useFakeTimers();
  fakePlayers.length = 0;
});

function loadStory(startSec = 0) {
  const audio = createPhoneAudio();
  const reportTypes: string[] = [];
  audio.load(
    { uri: 'file:///story.m4a', startSec, metadata: METADATA },
    {
      onReady: () => {},
      onReport: ({ type }) => type !== 'audio_position' && reportTypes.push(type),
    },
  );
  return { audio, reportTypes, player: fakePlayers[0]! };
}

function playStory() {
  const story = loadStory();
  story.audio.play();
  story.player.changeStatus({ isLoaded: true });
  story.player.changeStatus({ currentTime: 1 });
  return story;
}

describe('loading', () => {
  it('pauses, replaces, seeks exactly, sets the rate and only then plays', async () => {
    const { audio, player } = loadStory(90);
    audio.play();
    player.changeStatus({ isLoaded: true });
    await vi.advanceTimersByTimeAsync(0);
    expect(player.calls).toEqual([
      'pause',
      'replace',
      'seekTo 90,0,0',
      'setPlaybackRate 1,high',
      'play',
    ]);
  });

  it("ignores the previous track's late events", () => {
    const { audio, player, reportTypes } = loadStory();
    audio.play();
    player.emitStatus({ isLoaded: true, didJustFinish: true });
    expect({ playing: player.playing, reportTypes }).toEqual({ playing: false, reportTypes: [] });
  });

  it('reports an error once', () => {
    const { player, reportTypes } = loadStory();
    player.emitStatus({ error: 'Source error' });
    vi.advanceTimersByTime(15_000);
    expect(reportTypes).toEqual(['audio_failed']);
  });

  it('fails after 15 s without a result', () => {
    const { reportTypes } = loadStory();
    vi.advanceTimersByTime(15_000);
    expect(reportTypes).toEqual(['audio_failed']);
  });
});

describe('playing', () => {
  it("reports a call's pause and resume, and restores the rate", () => {
    const { player, reportTypes } = playStory();
    player.changeStatus({ playing: false });
    player.changeStatus({ playing: true });
    expect(reportTypes).toEqual(['audio_paused', 'audio_resumed']);
    expect(player.calls.at(-1)).toBe('setPlaybackRate 1,high');
  });

  it('does not report buffering as a pause', () => {
    const { player, reportTypes } = playStory();
    player.playing = false;
    player.emitStatus({ timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
    expect(reportTypes).toEqual([]);
  });

  it("does not report a tick that arrives after the app's own pause as a resume", () => {
    const { audio, player, reportTypes } = playStory();
    audio.pause();
    player.emitStatus({ playing: true });
    expect(reportTypes).toEqual([]);
  });

  it('retries with a shared session when iOS refuses an exclusive one', async () => {
    const { audio, player } = loadStory();
    vi.spyOn(player, 'play').mockImplementationOnce(() => {
      throw new Error('cannotInterruptOthers');
    });
    player.changeStatus({ isLoaded: true });
    audio.play();
    await vi.advanceTimersByTimeAsync(0);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ interruptionMode: 'duckOthers', shouldPlayInBackground: true }),
    );
    expect(player.playing).toBe(true);
  });
});

describe('the lock screen', () => {
  it.each([
    ['ios', [true]],
    ['android', [true, false, true]],
  ] as const)('over two tours on %s is set to %j', async (os, expected) => {
    Platform.OS = os;
    const { audio, player } = loadStory();
    await audio.activate(METADATA);
    audio.deactivate();
    await audio.activate(METADATA);
    expect(player.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive)).toEqual(
      expected,
    );
  });

  it('cannot restart a story after its tour has ended', () => {
    const { audio, player } = playStory();
    audio.deactivate();
    player.changeStatus({ playing: true });
    expect(player.playing).toBe(false);
  });
});
